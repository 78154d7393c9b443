import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { CrosswindGauge } from './CrosswindGauge';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../components/theme/colors';
import { useTheme } from '../../../components/theme/theme';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useUnits } from '../../../state/preferences';
import type { Runway } from '../../../utils/airfields/types';
import { joinDetails } from '../../../utils/format/text';
import { joinMeasurement } from '../../../utils/format/units';
import { formatWindCode } from '../../../utils/weather/labels';
import { findStrongestWind, findWorstCrosswind } from '../../../utils/weather/runwayWind';
import type { Wind } from '../../../utils/weather/types';
import { classifySky, type Sky } from '../../../utils/weather/weatherCodes';
import { WindArrowShape } from '../WindArrowShape';

const SKY_ICONS: Record<Sky, { icon: IconName; color?: ColorName }> = {
  clear: { icon: 'weather-sunny', color: 'warning' },
  partlyCloudy: { icon: 'weather-partly-cloudy' },
  overcast: { icon: 'weather-cloudy' },
  fog: { icon: 'weather-fog' },
  drizzle: { icon: 'weather-rainy', color: 'link' },
  rain: { icon: 'weather-pouring', color: 'link' },
  freezingRain: { icon: 'weather-snowy-rainy', color: 'danger' },
  snow: { icon: 'weather-snowy', color: 'link' },
  showers: { icon: 'weather-partly-rainy', color: 'link' },
  thunderstorms: { icon: 'weather-lightning', color: 'danger' },
  unknown: { icon: 'help' },
};

function WindArrow({ directionDeg }: { directionDeg: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={15} height={15} viewBox="-23 -23 46 46">
      <WindArrowShape transform={`rotate(${directionDeg}) scale(1.3 1)`} fill={colors.text} />
    </Svg>
  );
}

interface OutlookRowProps {
  title: string;
  weatherCode: number | null;
  temperature: string;
  /** The row shows the strongest of these, and their worst crosswind. */
  winds: Wind[];
  runways: Runway[];
  /** A stale forecast names no runway. */
  isStale: boolean;
}

/** One hour or one day of the forecast. */
export function OutlookRow({
  title,
  weatherCode,
  temperature,
  winds,
  runways,
  isStale,
}: OutlookRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const isNarrow = useIsNarrowScreen();
  const sky = classifySky(weatherCode);
  const skyName = t(`weather.sky.${sky}`);
  const wind = findStrongestWind(winds);
  const runwayWind = findWorstCrosswind(runways, winds);
  return (
    <Row accessible gap={10} style={styles.row}>
      <IconTile {...SKY_ICONS[sky]} />
      <Column flex={1}>
        <Row isWrapping gap={0} align="baseline" style={{ columnGap: 6 }}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{joinDetails(!isNarrow && skyName, temperature)}</Text>
        </Row>
        {isNarrow && <Text variant="caption">{skyName}</Text>}
        <Row gap={5}>
          {wind && wind.directionDeg !== null && wind.speedKt > 0 && (
            <WindArrow directionDeg={wind.directionDeg} />
          )}
          <Text>
            {wind ? joinMeasurement(formatWindCode(wind, units)) : t('weather.wind.unknown')}
          </Text>
        </Row>
      </Column>
      {runwayWind && !isStale && <CrosswindGauge runwayWind={runwayWind} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 11 } });
