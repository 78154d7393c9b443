import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { ChartLabel, HeightChart, type HourColumn } from './HeightChart';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/theme';
import { formatAltitude, joinMeasurement } from '../../../utils/format/units';
import { formatClockTime } from '../../../utils/time/clockTimes';
import {
  CLOUD_AMOUNTS,
  type CloudAmount,
  findLowestCeiling,
  listCloudBands,
  listRemainingHours,
} from '../../../utils/weather/dayForecast';
import type { ForecastHour } from '../../../utils/weather/types';

const TICKS_FT = [0, 1000, 2000, 3000, 5000, 10_000];
const OPACITIES: Record<CloudAmount, number> = {
  few: 0.16,
  scattered: 0.38,
  broken: 0.68,
  overcast: 1,
};

function CloudColumn({ hour, width, getY }: HourColumn): ReactNode {
  const { colors } = useTheme();
  if (hour.cloudLevels.length === 0) {
    return (
      <ChartLabel x={width / 2} y={getY(0) - 8}>
        ?
      </ChartLabel>
    );
  }
  return (
    <>
      <Rect
        x={1}
        y={getY(Infinity)}
        width={width - 2}
        height={getY(0) - getY(Infinity)}
        rx={4}
        fill={colors.link}
        opacity={0.07}
      />
      {listCloudBands(hour).map(({ amount, baseFt, topFt }) => (
        <Rect
          key={baseFt}
          x={1}
          y={getY(topFt)}
          width={width - 2}
          height={Math.max(0, getY(baseFt) - getY(topFt) - 1.5)}
          rx={4}
          fill={colors.textSecondary}
          opacity={OPACITIES[amount]}
        />
      ))}
    </>
  );
}

function CloudLegend(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row isWrapping gap={4} justify="space-between">
      {CLOUD_AMOUNTS.map(({ name }) => (
        <Row key={name} gap={4}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: colors.textSecondary, opacity: OPACITIES[name] },
            ]}
          />
          <Text variant="caption">{t(`weather.today.covers.${name}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function CloudCard({ hours, nowMs }: { hours: ForecastHour[]; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  if (hours.every(({ cloudLevels }) => cloudLevels.length === 0)) {
    return (
      <Card>
        <Text color="textSecondary">{t('weather.today.noCloudData')}</Text>
      </Card>
    );
  }
  const ceiling = findLowestCeiling(listRemainingHours(hours, nowMs));
  const summary = ceiling
    ? t('weather.today.lowestCeiling', {
        height: joinMeasurement(formatAltitude(ceiling.heightFt)),
        time: formatClockTime(ceiling.startsAt, 'uk'),
      })
    : t('weather.today.noCeiling');
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">{summary}</Text>
        <Text variant="caption">{t('weather.today.axes')}</Text>
      </Column>
      <HeightChart
        description={t('weather.today.cloudChart')}
        hours={hours}
        plotHeight={168}
        ticksFt={TICKS_FT}
        scaleExponent={0.65}
        renderColumn={(column) => <CloudColumn {...column} />}
      />
      <CloudLegend />
    </Card>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
