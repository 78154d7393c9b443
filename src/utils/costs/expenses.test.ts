import { listPayments, sortExpenses } from './expenses';
import { buildExpense } from '../../../test/pilotRecords';

function listDates(values, today) {
  return listPayments(buildExpense(values), today).map((payment) => payment.date);
}

test('£95 monthly from 31 January is charged once in February and again on 31 March', () => {
  expect(
    listPayments(buildExpense({ date: '2026-01-31', recurrence: 'monthly' }), '2026-03-31'),
  ).toEqual([
    { date: '2026-01-31', amountGbp: '95.00' },
    { date: '2026-02-28', amountGbp: '95.00' },
    { date: '2026-03-31', amountGbp: '95.00' },
  ]);
});

test('a yearly expense from 29 February is charged every year', () => {
  expect(listDates({ date: '2024-02-29', recurrence: 'yearly' }, '2026-03-01')).toEqual([
    '2024-02-29',
    '2025-02-28',
    '2026-02-28',
  ]);
});

test('a payment on the end date is the last', () => {
  expect(
    listDates({ date: '2026-01-01', endDate: '2026-02-01', recurrence: 'monthly' }, '2027-01-08'),
  ).toEqual(['2026-01-01', '2026-02-01']);
});

test.each(['once', 'monthly'])(
  'a future expense that is paid %s has no payment yet',
  (recurrence) => {
    expect(listDates({ date: '2027-01-09', recurrence }, '2027-01-08')).toEqual([]);
  },
);

test('a changed amount applies from its date', () => {
  const expense = buildExpense({
    date: '2026-01-01',
    recurrence: 'monthly',
    amountChanges: [{ fromDate: '2026-03-01', amountGbp: '105.00' }],
  });

  expect(listPayments(expense, '2026-04-01').map((payment) => payment.amountGbp)).toEqual([
    '95.00',
    '95.00',
    '105.00',
    '105.00',
  ]);
});

test('expenses that still repeat are listed first', () => {
  const oneOff = buildExpense({ date: '2026-12-01' });
  const ended = buildExpense({ date: '2026-01-01', recurrence: 'monthly', endDate: '2026-06-01' });
  const repeating = buildExpense({ date: '2020-01-01', recurrence: 'yearly' });

  expect(sortExpenses([ended, oneOff, repeating], '2027-01-08')).toEqual([
    repeating,
    oneOff,
    ended,
  ]);
});
