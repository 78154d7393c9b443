import { convertToExpense, expenseFormSchema, getExpenseFormValues } from './expenseForm';
import { buildExpense } from '../../../test/pilotRecords';

const JUNE_CHANGE = { fromDate: '2026-06-01', amountGbp: '100.00' };
const DUES = buildExpense({
  date: '2026-01-01',
  recurrence: 'monthly',
  amountChanges: [JUNE_CHANGE],
});

function editDues(values) {
  return convertToExpense(
    DUES.id,
    expenseFormSchema.parse({ ...getExpenseFormValues(DUES, '2027-01-08'), ...values }),
  );
}

test('an unedited form gives back its expense', () => {
  expect(editDues({})).toEqual(DUES);
});

test('a new amount applies from today by default', () => {
  expect(editDues({ amountGbp: '110' })).toMatchObject({
    amountGbp: '95.00',
    amountChanges: [JUNE_CHANGE, { fromDate: '2027-01-08', amountGbp: '110.00' }],
  });
});

test('a backdated amount replaces later changes', () => {
  expect(editDues({ amountGbp: '110', amountFromDate: '2026-03-01' }).amountChanges).toEqual([
    { fromDate: '2026-03-01', amountGbp: '110.00' },
  ]);
});

test('an amount from the first payment corrects every payment', () => {
  expect(editDues({ amountGbp: '110', amountFromDate: '2026-01-01' })).toMatchObject({
    amountGbp: '110.00',
    amountChanges: [],
  });
});

test('a one-off keeps no end date or amount changes', () => {
  expect(editDues({ recurrence: 'once', endDate: '2020-01-01' })).toMatchObject({
    endDate: null,
    amountChanges: [],
  });
});

test('an end before the first payment is refused', () => {
  expect(() => editDues({ endDate: '2025-12-31' })).toThrow('That’s before the first payment');
});

test.each(['', '-5', 'ten'])('an amount of "%s" is refused', (amountGbp) => {
  expect(() => editDues({ amountGbp })).toThrow('Enter an amount');
});
