import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDurationFormatter } from '../../state/preferences';
import type { Flight } from '../../utils/logbook/records';

const CONDITION_NAMES = ['night', 'ifr', 'instrument'] as const;

export function FlightFactsCard({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();

  function formatCounts(dayCount: number, nightCount: number): string {
    return nightCount === 0
      ? String(dayCount)
      : t('logbook.detail.dayAndNight', { dayCount, nightCount });
  }

  return (
    <ListCard>
      {flight.remarks !== '' && (
        <Column style={{ paddingVertical: 12 }}>
          <Text variant="caption">{t('flightForm.remarks')}</Text>
          <Text selectable>{flight.remarks}</Text>
        </Column>
      )}
      {flight.captain !== '' && <ListRow title={t('flightForm.captain')} value={flight.captain} />}
      {flight.trainingMark && (
        <ListRow
          title={t('flightForm.trainingMark')}
          value={t(`logbook.trainingMarks.${flight.trainingMark}`)}
        />
      )}
      <ListRow
        title={t('flightForm.takeoffs')}
        value={formatCounts(flight.dayTakeoffCount, flight.nightTakeoffCount)}
      />
      <ListRow
        title={t('flightForm.landings')}
        value={formatCounts(flight.dayLandingCount, flight.nightLandingCount)}
      />
      {CONDITION_NAMES.filter((name) => flight[`${name}Minutes`] > 0).map((name) => (
        <ListRow
          key={name}
          title={t(`flightForm.${name}`)}
          value={formatHours(flight[`${name}Minutes`])}
        />
      ))}
    </ListCard>
  );
}
