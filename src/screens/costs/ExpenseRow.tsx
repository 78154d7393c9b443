import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CATEGORY_ICONS } from './categoryIcons';
import { ListRow } from '../../components/ListRow';
import { describeSchedule, getAmountOnDate, getExpenseTitle } from '../../utils/costs/expenses';
import { formatCompactGbp } from '../../utils/format/money';
import type { Expense } from '../../utils/logbook/records';

export function ExpenseRow({ expense, today }: { expense: Expense; today: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CATEGORY_ICONS[expense.category]}
      title={getExpenseTitle(expense)}
      caption={describeSchedule(expense, today)}
      value={formatCompactGbp(getAmountOnDate(expense, today))}
      hasChevron={false}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
    />
  );
}
