import { compareStrings } from '../collections';
import { t } from '../i18n';
import type { Expense } from '../logbook/records';
import { addMonths, formatDate } from '../time/plainDates';

export const EXPENSE_CATEGORIES = [
  'dues',
  'fuel',
  'hangarage',
  'insurance',
  'maintenance',
  'kit',
  'medicalAndLicence',
  'other',
] as const satisfies Expense['category'][];

export const RECURRENCES = ['once', 'monthly', 'yearly'] as const satisfies Expense['recurrence'][];

const INTERVAL_MONTHS = { monthly: 1, yearly: 12 };

export type AmountHistory = Pick<Expense, 'amountGbp' | 'amountChanges'>;

interface Payment {
  date: string;
  amountGbp: string;
}

/** `amountChanges` are stored oldest first. */
export function getAmountOnDate({ amountGbp, amountChanges }: AmountHistory, date: string): string {
  return getLatestAmount({
    amountGbp,
    amountChanges: amountChanges.filter((change) => change.fromDate <= date),
  });
}

export function getLatestAmount({ amountGbp, amountChanges }: AmountHistory): string {
  return amountChanges.at(-1)?.amountGbp ?? amountGbp;
}

/** The payments of `expense` that are due on or before `today`, oldest first. */
export function listPayments(expense: Expense, today: string): Payment[] {
  const { date: firstDate, endDate, recurrence, amountGbp } = expense;
  if (recurrence === 'once') return firstDate <= today ? [{ date: firstDate, amountGbp }] : [];

  const lastDate = endDate !== null && endDate < today ? endDate : today;
  const payments: Payment[] = [];
  let date = firstDate;
  while (date <= lastDate) {
    payments.push({ date, amountGbp: getAmountOnDate(expense, date) });
    // Counting from `firstDate` returns to the 31st after a shorter month.
    date = addMonths(firstDate, payments.length * INTERVAL_MONTHS[recurrence]);
  }
  return payments;
}

export function getExpenseTitle({ description, category }: Expense): string {
  return description || t(`costs.categories.${category}`);
}

/** `Monthly from 1 Jan 2026`, `Yearly until 1 May 2027`, or the date of a one-off. */
export function describeSchedule({ date, endDate, recurrence }: Expense, today: string): string {
  if (recurrence === 'once') {
    return date > today ? t('costs.schedule.due', { date: formatDate(date) }) : formatDate(date);
  }
  return t(endDate ? 'costs.schedule.until' : 'costs.schedule.from', {
    recurrence: t(`costs.recurrences.${recurrence}`),
    date: formatDate(endDate ?? date),
  });
}

/** The expenses that still repeat come first, and each part is newest first. */
export function sortExpenses(expenses: Expense[], today: string): Expense[] {
  const isRepeating = ({ recurrence, endDate }: Expense): boolean =>
    recurrence !== 'once' && (endDate ?? today) >= today;
  return [...expenses].sort(
    (first, second) =>
      Number(isRepeating(second)) - Number(isRepeating(first)) ||
      compareStrings(second.date, first.date),
  );
}
