import { z } from 'zod';

import { type AmountHistory, EXPENSE_CATEGORIES, getLatestAmount, RECURRENCES } from './expenses';
import { formatAmountInput } from '../format/money';
import { optionalAmountSchema, requireValue } from '../forms/fieldSchemas';
import { t } from '../i18n';
import type { Expense } from '../logbook/records';

export const MAX_DESCRIPTION_LENGTH = 100;

export const expenseFormSchema = z
  .object({
    /** The latest amount of a repeating expense. */
    amountGbp: requireValue(optionalAmountSchema, t('common.validation.amount')),
    /** The date from which `amountGbp` applies, if it differs from the latest in `history`. */
    amountFromDate: z.string(),
    /** The saved amounts. Null unless the saved expense repeats. */
    history: z.custom<AmountHistory>().nullable(),
    category: z.enum(EXPENSE_CATEGORIES),
    description: z.string().trim(),
    recurrence: z.enum(RECURRENCES),
    date: z.string(),
    endDate: z.string().nullable(),
  })
  .refine(({ recurrence, date, endDate }) => recurrence === 'once' || (endDate ?? date) >= date, {
    path: ['endDate'],
    message: t('costs.form.endsBeforeStart'),
  });

export type ExpenseFormValues = z.input<typeof expenseFormSchema>;
export type ExpenseFormOutput = z.output<typeof expenseFormSchema>;

export function getExpenseFormValues(
  expense: Expense | undefined,
  today: string,
): ExpenseFormValues {
  const isRepeating = expense !== undefined && expense.recurrence !== 'once';
  return {
    amountGbp: expense ? formatAmountInput(getLatestAmount(expense)) : '',
    amountFromDate: today,
    history: isRepeating
      ? { amountGbp: expense.amountGbp, amountChanges: expense.amountChanges }
      : null,
    category: expense?.category ?? 'dues',
    description: expense?.description ?? '',
    recurrence: expense?.recurrence ?? 'once',
    date: expense?.date ?? today,
    endDate: expense?.endDate ?? null,
  };
}

/** A changed amount replaces the amounts from its date onwards, and leaves earlier ones alone. */
function buildAmountHistory({
  amountGbp,
  amountFromDate,
  history,
  recurrence,
  date,
}: ExpenseFormOutput): AmountHistory {
  const singleAmount = { amountGbp, amountChanges: [] };
  if (history === null || recurrence === 'once') return singleAmount;
  if (amountGbp === getLatestAmount(history)) return history;
  if (amountFromDate <= date) return singleAmount;
  const earlierChanges = history.amountChanges.filter((change) => change.fromDate < amountFromDate);
  return {
    ...history,
    amountChanges: [...earlierChanges, { fromDate: amountFromDate, amountGbp }],
  };
}

export function convertToExpense(id: string, values: ExpenseFormOutput): Expense {
  const { category, description, recurrence, date } = values;
  const endDate = recurrence === 'once' ? null : values.endDate;
  return { id, category, description, recurrence, date, endDate, ...buildAmountHistory(values) };
}
