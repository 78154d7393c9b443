import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../utils/collections';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Touchable } from '../Touchable';

const PLOT_HEIGHT = 112;
const LABEL_HEIGHT = 16;
const AXIS_WIDTH = 36;
const MAX_LABEL_COUNT = 12;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

interface Bar {
  axisLabel: string;
  /** Names the bar and gives its value. It is unique within the chart. */
  accessibilityLabel: string;
  /** From top to bottom. A segment at or below zero is not drawn. */
  segments: { value: number; color: ColorName }[];
  isDimmed?: boolean;
  onPress(): void;
}

/** The smallest round whole number such that two steps reach `maxValue`. */
function computeAxisStep(maxValue: number): number {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  return steps.find((step) => Number.isInteger(step) && step >= minStep) ?? 10 * magnitude;
}

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.axisLabel}>
      {children}
    </Text>
  );
}

function BarColumn({
  bar,
  axisMax,
  hasLabel,
}: {
  bar: Bar;
  axisMax: number;
  hasLabel: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={bar.accessibilityLabel}
      disabled={bar.segments.every(({ value }) => value === 0)}
      onPress={() => bar.onPress()}
      style={styles.column}
    >
      <Column gap={1.5} justify="flex-end" style={styles.stack}>
        {bar.segments
          .filter(({ value }) => value > 0)
          .map(({ value, color }) => (
            <View
              key={color}
              style={[
                styles.segment,
                {
                  height: (value / axisMax) * PLOT_HEIGHT,
                  backgroundColor: colors[bar.isDimmed ? 'chartBarMuted' : color],
                },
              ]}
            />
          ))}
      </Column>
      <View style={styles.barLabel}>{hasLabel && <AxisLabel>{bar.axisLabel}</AxisLabel>}</View>
    </Touchable>
  );
}

/** Stacked bars. They are views, not SVG, so that each is a button for touch and screen readers. */
export function BarChart({
  bars,
  formatTick,
}: {
  bars: Bar[];
  formatTick(value: number): string;
}): ReactNode {
  const { colors } = useTheme();
  const barValues = bars.map((bar) => sumBy(bar.segments, ({ value }) => Math.max(0, value)));
  const step = computeAxisStep(Math.max(0, ...barValues));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  return (
    <View>
      <Column aria-hidden justify="space-between" style={styles.grid}>
        {[2 * step, step, 0].map((tick) => (
          <Row key={tick} gap={0}>
            <View style={styles.tick}>
              <AxisLabel>{formatTick(tick)}</AxisLabel>
            </View>
            <View style={[styles.gridLine, { backgroundColor: colors.border }]} />
          </Row>
        ))}
      </Column>
      <Row gap={0} style={styles.bars}>
        {bars.map((bar, index) => (
          <BarColumn
            key={bar.accessibilityLabel}
            bar={bar}
            axisMax={2 * step}
            hasLabel={(bars.length - 1 - index) % labelInterval === 0}
          />
        ))}
      </Row>
    </View>
  );
}

export function LegendItem({ label, color }: { label: string; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={6}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', left: 0, right: 0, height: PLOT_HEIGHT + LABEL_HEIGHT },
  tick: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1 },
  axisLabel: { fontSize: 11, lineHeight: LABEL_HEIGHT },
  bars: { marginLeft: AXIS_WIDTH, marginTop: LABEL_HEIGHT / 2 },
  column: { flex: 1, alignItems: 'center', gap: 5 },
  stack: { height: PLOT_HEIGHT, width: '68%', maxWidth: 40 },
  segment: { minHeight: 2, borderRadius: 3.5 },
  barLabel: { width: 28, height: LABEL_HEIGHT, alignItems: 'center' },
  swatch: { width: 9, height: 9, borderRadius: 3 },
});
