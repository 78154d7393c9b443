import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseRow } from './ExpenseRow';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { sortExpenses } from '../../utils/costs/expenses';
import type { ScreenProps } from '../navigation/types';

export function ExpenseListScreen({ navigation }: ScreenProps<'ExpenseList'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const expenses = sortExpenses(useRecords('expense'), today);
  return (
    <Screen
      title={t('costs.expenses')}
      isScrolling={false}
      actions={
        <IconButton
          variant="primary"
          icon="plus"
          label={t('costs.addExpense')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
    >
      <CardList
        items={expenses}
        getKey={(expense) => expense.id}
        renderRow={(expense) => <ExpenseRow expense={expense} today={today} />}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t('costs.noExpenses')}
            message={t('costs.addExpenseCaption')}
          />
        }
      />
    </Screen>
  );
}
