import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Section } from '../../components/Section';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { useDurationFormatter } from '../../state/preferences';
import { useMonthlyHours } from '../../state/totals/totals';
import { describeMonthsRange, getTwelveMonthsRange } from '../../utils/totals/periods';
import { useFlightListLink } from '../logbook/useFlightListLink';

export function MonthlyHoursSection(): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();
  const openFlightList = useFlightListLink();
  const [yearOffset, setYearOffset] = useState(0);
  const range = getTwelveMonthsRange(useToday(), yearOffset);
  const months = useMonthlyHours(yearOffset);
  const firstFlight = useRecords('flight').at(-1);
  if (!firstFlight) return null;

  return (
    <Section title={t('totals.hoursByMonth')}>
      <Card>
        <PeriodStepper
          label={describeMonthsRange(range)}
          offset={yearOffset}
          hasEarlierPeriod={firstFlight.date < range.startDate}
          onChange={setYearOffset}
        />
        <BarChart
          formatTick={(hours) => t('totals.axisHours', { hours })}
          bars={months.map(({ title, axisLabel, minutes, items }) => ({
            axisLabel,
            accessibilityLabel: `${title} ${formatHours(minutes)}`,
            segments: [{ value: minutes / 60, color: 'chartBar' }],
            onPress: () => openFlightList(title, items),
          }))}
        />
      </Card>
    </Section>
  );
}
