import { CostItemsScreen } from './CostItemsScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpenseListScreen } from './ExpenseListScreen';
import type { CostFilter } from '../../utils/costs/costItems';
import type { Routes } from '../navigation/types';

export type CostsParamList = {
  /** Lists the flights and payments behind a figure. */
  CostItems: { title: string; filter: CostFilter };
  ExpenseList: undefined;
  ExpenseForm: { expenseId: string } | undefined;
};

export const costsRoutes: Routes<CostsParamList> = {
  CostItems: { component: CostItemsScreen, presentation: 'page' },
  ExpenseList: { component: ExpenseListScreen, presentation: 'page' },
  ExpenseForm: { component: ExpenseFormScreen, presentation: 'modal' },
};
