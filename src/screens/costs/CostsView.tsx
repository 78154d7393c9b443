import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AircraftCostsSection, CategorySection } from './costSections';
import { CostSummaryCard } from './CostSummaryCard';
import { ExpensesSection } from './ExpensesSection';
import { FlightsWithoutCostCard } from './FlightsWithoutCostCard';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { useToday } from '../../state/clock';
import { useCostItems } from '../../state/costs/costItems';
import { useRecords } from '../../state/logbook/records';
import { type CostItem, hasCost } from '../../utils/costs/costItems';
import type { CostPeriod } from '../../utils/costs/costPeriods';
import { computeCostSummary, listFlightsWithoutCost } from '../../utils/costs/costSummary';
import { FirstPullGate } from '../logbook/FirstPullGate';

function EmptyCosts({ items }: { items: CostItem[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FirstPullGate>
      <EmptyState
        icon="currency-gbp"
        title={t('costs.emptyTitle')}
        message={t('costs.emptyMessage')}
        action={{
          icon: 'plus',
          label: t('costs.addExpense'),
          onPress: () => navigation.navigate('ExpenseForm'),
        }}
      />
      <ListCard>
        <ListRow
          icon="airplane"
          title={t('costs.setRates')}
          caption={t('costs.setRatesCaption')}
          onPress={() => navigation.navigate('AircraftList')}
        />
      </ListCard>
      <FlightsWithoutCostCard flights={listFlightsWithoutCost(items)} />
    </FirstPullGate>
  );
}

function CostReport({ items }: { items: CostItem[] }): ReactNode {
  const today = useToday();
  const [period, setPeriod] = useState<CostPeriod>({ kind: 'twelveMonths', offset: 0 });
  const summary = useMemo(() => computeCostSummary(items, period, today), [items, period, today]);
  return (
    <>
      <CostSummaryCard summary={summary} onPeriodChange={setPeriod} />
      <FlightsWithoutCostCard flights={summary.flightsWithoutCost} />
      <CategorySection summary={summary} />
      <AircraftCostsSection summary={summary} />
      <ExpensesSection />
    </>
  );
}

export function CostsView(): ReactNode {
  const items = useCostItems();
  const hasExpenses = useRecords('expense').length > 0;
  return (
    <ScrollContent>
      {hasExpenses || items.some(hasCost) ? (
        <CostReport items={items} />
      ) : (
        <EmptyCosts items={items} />
      )}
    </ScrollContent>
  );
}
