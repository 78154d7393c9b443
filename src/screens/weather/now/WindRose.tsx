import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { RunwayPlanShape } from '../../../components/airfields/RunwayPlan';
import { useTheme } from '../../../components/theme/theme';
import { fonts } from '../../../components/theme/typography';
import { useUnits } from '../../../state/preferences';
import type { Runway } from '../../../utils/airfields/types';
import type { Sourced } from '../../../utils/weather/currentWeather';
import { describeWind } from '../../../utils/weather/labels';
import type { Wind } from '../../../utils/weather/types';
import { WindArrowShape } from '../WindArrowShape';

const RADIUS = 90;
const LETTER_RADIUS = 80;
const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10).filter(
  (angleDeg) => angleDeg % 90 !== 0,
);
const CARDINAL_POINTS = [
  { name: 'north', x: 0, y: -LETTER_RADIUS },
  { name: 'east', x: LETTER_RADIUS, y: 0 },
  { name: 'south', x: 0, y: LETTER_RADIUS },
  { name: 'west', x: -LETTER_RADIUS, y: 0 },
] as const;

function CompassShape(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Circle r={RADIUS} fill={colors.background} />
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={RADIUS - 3}
          y2={RADIUS - (angleDeg % 30 === 0 ? 11 : 7)}
          transform={`rotate(${angleDeg})`}
          stroke={colors.textSecondary}
          strokeOpacity={0.6}
        />
      ))}
      {CARDINAL_POINTS.map(({ name, x, y }) => (
        <SvgText
          key={name}
          x={x}
          y={y + 4}
          textAnchor="middle"
          fontFamily={fonts.semiBold}
          fontSize={11}
          fill={colors.textSecondary}
        >
          {t(`weather.compass.${name}`)}
        </SvgText>
      ))}
    </>
  );
}

function WindMarker({ wind: { value, isStale } }: { wind: Sourced<Wind> }): ReactNode {
  const { colors } = useTheme();
  if (value.directionDeg === null || value.speedKt === 0) return null;
  return (
    <WindArrowShape
      transform={`rotate(${value.directionDeg}) translate(0 ${17 - RADIUS}) scale(1 0.75)`}
      fill={isStale ? colors.surfaceMuted : colors.accent}
      stroke={isStale ? colors.textSecondary : colors.onAccent}
      strokeWidth={1.3}
    />
  );
}

interface WindRoseProps {
  runways: Runway[];
  wind: Sourced<Wind> | null;
}

export function WindRose({ runways, wind }: WindRoseProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const label = t('weather.wind.diagram', { wind: describeWind(wind?.value ?? null, units) });
  return (
    <View accessible role="img" aria-label={label} style={styles.rose}>
      <Svg width="100%" height="100%" viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        <CompassShape />
        <RunwayPlanShape runways={runways} diameter={112} />
        {wind && <WindMarker wind={wind} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ rose: { flex: 1, maxWidth: 200, aspectRatio: 1 } });
