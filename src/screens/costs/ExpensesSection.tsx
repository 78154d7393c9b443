import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseRow } from './ExpenseRow';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { sortExpenses } from '../../utils/costs/expenses';

const MAX_ROW_COUNT = 4;

export function ExpensesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const expenses = sortExpenses(useRecords('expense'), today);
  return (
    <Section
      title={t('costs.expenses')}
      action={
        expenses.length > MAX_ROW_COUNT
          ? {
              label: t('totals.showAll', { count: expenses.length }),
              onPress: () => navigation.navigate('ExpenseList'),
            }
          : undefined
      }
    >
      <ListCard>
        {expenses.slice(0, MAX_ROW_COUNT).map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} today={today} />
        ))}
        <ListRow
          icon="plus"
          title={t('costs.addExpense')}
          caption={t('costs.addExpenseCaption')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      </ListCard>
    </Section>
  );
}
