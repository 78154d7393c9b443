import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HEADLINE_TOTAL_NAMES, useTotalFigures } from './useTotalFigures';
import { Divider, SummaryCard } from '../../components/Card';
import { Row } from '../../components/layout';
import { Stat, StatRow } from '../../components/Stat';
import { useTheme } from '../../components/theme/theme';
import { Touchable } from '../../components/Touchable';
import { useMonthlyHours, useTotals } from '../../state/totals/totals';

const SPARKLINE_HEIGHT = 50;

function MonthlySparkline(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const months = useMonthlyHours(0);
  const maxMinutes = Math.max(1, ...months.map((month) => month.minutes));
  return (
    <Touchable
      aria-label={t('totals.hoursByMonth')}
      onPress={() => navigation.navigate('Logbook', { view: 'totals' })}
      style={styles.sparkline}
    >
      {months.map(({ title, minutes }, index) => (
        <View
          key={title}
          style={[
            styles.bar,
            {
              height: (minutes / maxMinutes) * SPARKLINE_HEIGHT,
              backgroundColor: index === months.length - 1 ? colors.accent : colors.chartBarMuted,
            },
          ]}
        />
      ))}
    </Touchable>
  );
}

export function TotalsCard(): ReactNode {
  const getFigure = useTotalFigures(useTotals());
  return (
    <SummaryCard gap={10}>
      <Row gap={16} align="flex-end" justify="space-between">
        <View>
          <Stat size="display" {...getFigure('totalMinutes')} />
        </View>
        <MonthlySparkline />
      </Row>
      <Divider />
      <StatRow>
        {HEADLINE_TOTAL_NAMES.map((name) => (
          <Stat key={name} {...getFigure(name)} />
        ))}
      </StatRow>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  sparkline: {
    flex: 1,
    maxWidth: 140,
    height: SPARKLINE_HEIGHT,
    marginBottom: 8,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: { width: '5.8%', minHeight: 3, borderRadius: 2.5 },
});
