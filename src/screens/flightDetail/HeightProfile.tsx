import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { ChartFrame } from '../../components/charts/ChartFrame';
import { Text } from '../../components/Text';
import { NAVY } from '../../components/theme/colors';
import { useTheme } from '../../components/theme/theme';
import { formatAltitude, joinMeasurement } from '../../utils/format/units';
import type { TrackPoint } from '../../utils/logbook/records';

const HEIGHT = 68;
const INSET = 5;
// Keeps GPS noise on a low flight from filling the chart.
const MIN_RANGE_FT = 500;

type ProfilePoint = TrackPoint & { altitudeFt: number };

/** GPS altitude against time, with a dot at each landing. */
export function HeightProfile({ track }: { track: TrackPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const points = track.filter((point): point is ProfilePoint => point.altitudeFt !== null);
  const startMs = points[0]?.timestampMs ?? 0;
  const durationMs = (points.at(-1)?.timestampMs ?? 0) - startMs;
  if (durationMs <= 0) return null;

  const minFt = points.reduce((lowest, point) => Math.min(lowest, point.altitudeFt), Infinity);
  const maxFt = points.reduce((highest, point) => Math.max(highest, point.altitudeFt), -Infinity);
  const rangeFt = Math.max(maxFt - minFt, MIN_RANGE_FT);
  const altitude = joinMeasurement(formatAltitude(Math.round(maxFt / 50) * 50));

  function renderProfile(width: number): ReactNode {
    const getX = (point: ProfilePoint): number =>
      INSET + ((point.timestampMs - startMs) / durationMs) * (width - 2 * INSET);
    const getY = (point: ProfilePoint): number =>
      HEIGHT - INSET - ((point.altitudeFt - minFt) / rangeFt) * (HEIGHT - 2 * INSET);
    const line = `M${points.map((point) => `${getX(point).toFixed(1)} ${getY(point).toFixed(1)}`).join('L')}`;
    return (
      <>
        <Path d={`${line}V${HEIGHT}H${INSET}Z`} fill={colors.track} fillOpacity={0.12} />
        <Path d={line} fill="none" stroke={colors.track} strokeWidth={2} strokeLinejoin="round" />
        {points
          .filter((point) => point.isLanding)
          .map((point) => (
            <Circle
              key={point.timestampMs}
              cx={getX(point)}
              cy={getY(point)}
              r={4}
              fill={colors.accent}
              stroke={NAVY}
              strokeWidth={1.5}
            />
          ))}
      </>
    );
  }

  return (
    <View>
      <Text variant="caption" align="right">
        {t('logbook.detail.maxAltitude', { altitude })}
      </Text>
      <ChartFrame description={t('logbook.detail.profile', { altitude })} height={HEIGHT}>
        {renderProfile}
      </ChartFrame>
    </View>
  );
}
