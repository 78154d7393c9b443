import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { Column, Row } from '../../../components/layout';
import { Figure } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/theme';
import { useUnits } from '../../../state/preferences';
import { formatSpeeds } from '../../../utils/weather/labels';
import type { RunwayWind } from '../../../utils/weather/runwayWind';

const GAUGE_WIDTH = 5;
const GAUGE_HEIGHT = 38;
const FULL_SCALE_KT = 20;

export function CrosswindGauge({ runwayWind }: { runwayWind: RunwayWind }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { crosswind, runway } = runwayWind;
  const { value, unit, gust } = formatSpeeds(crosswind, useUnits());
  const bars = [
    { speedKt: FULL_SCALE_KT, fill: colors.surfaceMuted },
    { speedKt: crosswind.gustKt ?? 0, fill: colors.chartBarMuted },
    { speedKt: crosswind.speedKt, fill: colors.chartBar },
  ];
  return (
    <Row>
      <Column align="flex-end">
        <Figure value={value} unit={gust ? `G${gust} ${unit}` : unit} />
        <Text variant="caption">
          {t('weather.outlook.onRunway', { designator: runway.designator })}
        </Text>
      </Column>
      <Svg aria-hidden width={GAUGE_WIDTH} height={GAUGE_HEIGHT}>
        {bars.map(({ speedKt, fill }) => {
          const height = GAUGE_HEIGHT * Math.min(1, Math.abs(speedKt) / FULL_SCALE_KT);
          return (
            <Rect
              key={fill}
              y={GAUGE_HEIGHT - height}
              width={GAUGE_WIDTH}
              height={height}
              rx={GAUGE_WIDTH / 2}
              fill={fill}
            />
          );
        })}
      </Svg>
    </Row>
  );
}
