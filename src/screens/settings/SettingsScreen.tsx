import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { SelectRow } from '../../components/forms/SelectRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { THEME_PREFERENCES, usePreferences } from '../../state/preferences';
import { DURATION_FORMATS } from '../../utils/format/durations';
import { unitsSchema } from '../../utils/format/units';
import { AlertSettingsSection } from '../alerts/AlertSettingsSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { theme, durationFormat, units } = usePreferences();
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.appearance')}>
        <SegmentedControl
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => usePreferences.setState({ theme: value })}
        />
      </Section>
      <Section title={t('settings.logbookHours')}>
        <SegmentedControl
          options={DURATION_FORMATS.map((value) => ({
            value,
            label: t(`settings.durationFormats.${value}`),
          }))}
          value={durationFormat}
          onChange={(value) => usePreferences.setState({ durationFormat: value })}
        />
      </Section>
      <Section title={t('settings.unitsTitle')}>
        <ListCard>
          {unitsSchema.keyof().options.map((quantity) => (
            <SelectRow
              key={quantity}
              title={t(`settings.quantities.${quantity}`)}
              options={unitsSchema.shape[quantity].options.map((value) => ({
                value,
                label: t(`settings.units.${value}`),
              }))}
              value={units[quantity]}
              onChange={(unit) =>
                usePreferences.setState({ units: { ...units, [quantity]: unit } })
              }
            />
          ))}
        </ListCard>
      </Section>
      <AlertSettingsSection />
    </Screen>
  );
}
