import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitedAirfieldsMap } from './VisitedAirfieldsMap';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useVisitedAirfields } from '../../state/totals/totals';

export function VisitedAirfieldsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visits = useVisitedAirfields();
  const [mostVisited] = visits;
  if (!mostVisited) return null;
  return (
    <Section title={t('totals.airfields.title')}>
      <VisitedAirfieldsMap visits={visits} height={220} />
      <ListCard>
        <ListRow
          icon="map-marker-multiple-outline"
          title={t('totals.airfields.count', { count: visits.length })}
          caption={t('totals.airfields.mostVisited', { name: mostVisited.name })}
          onPress={() => navigation.navigate('VisitedAirfields')}
        />
      </ListCard>
    </Section>
  );
}
