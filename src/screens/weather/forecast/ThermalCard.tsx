import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { ChartLabel, HeightChart, type HourColumn } from './HeightChart';
import { Card } from '../../../components/Card';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/theme';
import { fonts } from '../../../components/theme/typography';
import { formatNumber } from '../../../utils/format/numbers';
import { formatClockTime } from '../../../utils/time/clockTimes';
import { summariseThermals } from '../../../utils/weather/dayForecast';
import type { ForecastHour } from '../../../utils/weather/types';

// Leaves room for the row of labels above the tallest bar.
const AXIS_HEADROOM = 1.25;

function ThermalColumn({ hour: { thermal }, width, hasLabel, getY }: HourColumn): ReactNode {
  const { colors } = useTheme();
  const y = getY(thermal?.heightFt ?? 0);
  return (
    <>
      <Rect
        x={width * 0.18}
        y={y}
        width={width * 0.64}
        height={getY(0) - y}
        rx={3}
        fill={colors.chartBar}
      />
      {hasLabel && (
        <ChartLabel
          x={width / 2}
          y={getY(Infinity) + 13}
          fill={colors.text}
          fontFamily={fonts.semiBold}
        >
          {thermal ? formatNumber(thermal.strengthKt, 1) : '?'}
        </ChartLabel>
      )}
    </>
  );
}

export function ThermalCard({ hours }: { hours: ForecastHour[] }): ReactNode {
  const { t } = useTranslation();
  const summary = summariseThermals(hours);
  if (!summary?.maxHeightFt) {
    return (
      <Card>
        <Text color="textSecondary">
          {t(`weather.today.${summary ? 'noThermals' : 'noThermalData'}`)}
        </Text>
      </Card>
    );
  }
  const axisMaxFt = Math.ceil((summary.maxHeightFt * AXIS_HEADROOM) / 1000) * 1000;
  return (
    <Card>
      <StatRow>
        <Stat
          label={t('weather.today.strongest')}
          value={formatNumber(summary.strengthKt, 1)}
          unit="kt"
        />
        <Stat
          label={t('weather.today.bestTime')}
          value={formatClockTime(summary.strongestAt, 'uk')}
        />
        <Stat
          label={t('weather.today.highest')}
          value={formatNumber(summary.maxHeightFt)}
          unit={t('weather.feetAboveGround')}
        />
      </StatRow>
      <HeightChart
        description={t('weather.today.thermalChart')}
        hours={hours}
        plotHeight={96}
        ticksFt={[0, axisMaxFt / 2, axisMaxFt]}
        renderColumn={(column) => <ThermalColumn {...column} />}
      />
      <Text variant="caption">{t('weather.today.thermalCaption')}</Text>
    </Card>
  );
}
