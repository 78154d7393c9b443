import type { ReactNode } from 'react';
import { G, Line, Text as SvgText, type TextProps } from 'react-native-svg';

import { ChartFrame } from '../../../components/charts/ChartFrame';
import { useTheme } from '../../../components/theme/theme';
import { fonts } from '../../../components/theme/typography';
import { formatNumber } from '../../../utils/format/numbers';
import { formatClockTime } from '../../../utils/time/clockTimes';
import type { ForecastHour } from '../../../utils/weather/types';

const AXIS_WIDTH = 42;
const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 20;
const MIN_LABEL_WIDTH = 22;

export function ChartLabel(props: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      textAnchor="middle"
      fontFamily={fonts.regular}
      fontSize={11}
      fill={colors.textSecondary}
      {...props}
    />
  );
}

/** The geometry of one hour. Its left edge is at x = 0. */
export interface HourColumn {
  hour: ForecastHour;
  width: number;
  hasLabel: boolean;
  getY(heightFt: number): number;
}

interface HeightChartProps {
  description: string;
  hours: ForecastHour[];
  plotHeight: number;
  ticksFt: number[];
  /** A value under 1 gives the lower heights more of the plot. */
  scaleExponent?: number;
  renderColumn(column: HourColumn): ReactNode;
}

/** Axes of hour and height above ground. */
export function HeightChart({
  description,
  hours,
  plotHeight,
  ticksFt,
  scaleExponent = 1,
  renderColumn,
}: HeightChartProps): ReactNode {
  const { colors } = useTheme();
  const maxHeightFt = Math.max(...ticksFt);

  function getY(heightFt: number): number {
    return TOP_MARGIN + plotHeight * (1 - Math.min(1, heightFt / maxHeightFt) ** scaleExponent);
  }

  function renderHours(width: number): ReactNode {
    return hours.map((hour, index) => {
      const hasLabel = index % Math.ceil(MIN_LABEL_WIDTH / width) === 0;
      return (
        <G key={hour.startsAt} transform={`translate(${AXIS_WIDTH + index * width} 0)`}>
          {renderColumn({ hour, width, hasLabel, getY })}
          {hasLabel && (
            <ChartLabel x={width / 2} y={getY(0) + 16}>
              {formatClockTime(hour.startsAt, 'uk').slice(0, 2)}
            </ChartLabel>
          )}
        </G>
      );
    });
  }

  return (
    <ChartFrame description={description} height={TOP_MARGIN + plotHeight + BOTTOM_MARGIN}>
      {(chartWidth) => (
        <>
          {ticksFt.map((tickFt) => (
            <G key={tickFt} transform={`translate(0 ${getY(tickFt)})`}>
              <Line x1={AXIS_WIDTH} x2={chartWidth} stroke={colors.border} />
              <ChartLabel x={AXIS_WIDTH - 6} y={4} textAnchor="end">
                {formatNumber(tickFt)}
              </ChartLabel>
            </G>
          ))}
          {renderHours((chartWidth - AXIS_WIDTH) / hours.length)}
        </>
      )}
    </ChartFrame>
  );
}
