import { findPeriod } from './costPeriods';

test.each([
  ['month', '2026-12-31', 1],
  ['month', '2027-12-31', 0],
  ['year', '2022-04-10', 5],
  ['twelveMonths', '2026-02-01', 0],
  ['twelveMonths', '2026-01-31', 1],
  ['allTime', '2022-04-10', 0],
])('the %s period for %s has offset %d', (kind, date, offset) => {
  expect(findPeriod(kind, date, '2027-01-08')).toEqual({ kind, offset });
});
