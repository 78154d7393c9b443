import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { AppMark } from '../../components/illustrations/AppMark';
import { Column } from '../../components/layout';
import { openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { PlanningAidNotice } from '../../components/PlanningAidNotice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

const DATA_SOURCES = [
  { key: 'ourAirports', name: 'OurAirports', url: 'https://ourairports.com' },
  { key: 'openAip', name: 'openAIP', url: 'https://www.openaip.net' },
  { key: 'openMeteo', name: 'Open-Meteo', url: 'https://open-meteo.com' },
  { key: 'aviationWeather', name: 'Aviation Weather Center', url: 'https://aviationweather.gov' },
  { key: 'openStreetMap', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'fuelFinder', name: 'Fuel Finder', url: 'https://www.fuel-finder.service.gov.uk' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <Column gap={4} align="center" style={{ paddingVertical: 12 }}>
        <AppMark size={72} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text color="textSecondary">{t('settings.about.free')}</Text>
        <Text variant="caption">
          {t('settings.about.version', {
            version: Constants.expoConfig?.version ?? t('common.unknown'),
          })}
        </Text>
      </Column>
      <PlanningAidNotice />
      <Section title={t('settings.about.credits')}>
        <ListCard>
          {DATA_SOURCES.map(({ key, name, url }) => (
            <ListRow
              key={key}
              title={name}
              caption={t(`settings.about.${key}`)}
              onPress={() => openLink(url)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
