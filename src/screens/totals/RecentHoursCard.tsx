import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTotalFigures } from './useTotalFigures';
import { Divider, SummaryCard } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { useDurationFormatter } from '../../state/preferences';
import { useCountedBroughtForward } from '../../state/totals/totals';
import { sumBy } from '../../utils/collections';
import { countsAsFlightTime, sumFlightMinutes } from '../../utils/logbook/flights';
import { type DateRange, getLastDaysRange, getLastMonthsRange } from '../../utils/time/dateRanges';
import { filterByRange, MONTHS_PER_YEAR } from '../../utils/totals/periods';
import { sumBroughtForwardMinutes, type Totals } from '../../utils/totals/totals';
import { useFlightListLink } from '../logbook/useFlightListLink';

const RECENT_DAY_COUNTS = [28, 90];

function PeriodStat({
  label,
  listTitle,
  range,
}: {
  label: string;
  listTitle: string;
  range: DateRange;
}): ReactNode {
  const formatHours = useDurationFormatter();
  const openFlightList = useFlightListLink();
  const flights = filterByRange(useRecords('flight'), range).filter(countsAsFlightTime);
  return (
    <Stat
      label={label}
      value={formatHours(sumFlightMinutes(flights))}
      onPress={() => openFlightList(listTitle, flights)}
    />
  );
}

export function RecentHoursCard({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatHours = useDurationFormatter();
  const getFigure = useTotalFigures(totals);
  const broughtForwardMinutes = sumBy(useCountedBroughtForward(), sumBroughtForwardMinutes);
  return (
    <SummaryCard gap={10}>
      <View>
        <Stat size="display" {...getFigure('totalMinutes')} />
        {broughtForwardMinutes > 0 && (
          <Text variant="caption">
            {t('totals.includesBroughtForward', { time: formatHours(broughtForwardMinutes) })}
          </Text>
        )}
      </View>
      <Divider />
      <StatRow>
        {RECENT_DAY_COUNTS.map((count) => (
          <PeriodStat
            key={count}
            label={t('totals.lastDays', { count })}
            listTitle={t('logbook.search.lastDays', { count })}
            range={getLastDaysRange(today, count)}
          />
        ))}
        <PeriodStat
          label={t('totals.lastYear')}
          listTitle={t('logbook.search.lastYear')}
          range={getLastMonthsRange(today, MONTHS_PER_YEAR)}
        />
      </StatRow>
    </SummaryCard>
  );
}
