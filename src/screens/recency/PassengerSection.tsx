import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { type ClassRecency, getPassengerStatus, type TimeOfDay } from '../../utils/recency/recency';
import { describePassengerStatus } from '../../utils/recency/recencyLabels';
import { useFlightListLink } from '../logbook/useFlightListLink';

const ICONS = { day: 'white-balance-sunny', night: 'weather-night' } as const;

function PassengerRow({
  recency,
  timeOfDay,
}: {
  recency: ClassRecency;
  timeOfDay: TimeOfDay;
}): ReactNode {
  const { t } = useTranslation();
  const openFlightList = useFlightListLink();
  const isCurrent = getPassengerStatus(recency, timeOfDay).kind === 'current';
  const { flights } = recency.ninetyDays;
  return (
    <ListRow
      icon={ICONS[timeOfDay]}
      tone={isCurrent ? 'success' : 'danger'}
      title={t(`recency.passengers.${isCurrent ? 'current' : 'notCurrent'}.${timeOfDay}`)}
      caption={describePassengerStatus(recency, timeOfDay)}
      onPress={
        flights.length > 0
          ? () => openFlightList(t('recency.passengers.listTitle'), flights)
          : undefined
      }
    />
  );
}

export function PassengerSection({ recency }: { recency: ClassRecency }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('recency.passengers.title')}>
      <ListCard>
        <PassengerRow recency={recency} timeOfDay="day" />
        <PassengerRow recency={recency} timeOfDay="night" />
      </ListCard>
    </Section>
  );
}
