import { getCheckWarning } from './nextCheck';

test.each([
  [null, null, undefined],
  ['18.40', '2027-06-01', undefined],
  ['4.20', null, 'Next check due in 4.2 h.'],
  ['-0.30', null, 'The check is overdue by 0.3 h.'],
  ['18.40', '2027-01-08', 'Next check due on 8 Jan 2027.'],
  ['4.20', '2027-01-07', 'The check was due on 7 Jan 2027.'],
])('%s hours left and due date %s warn: %s', (hoursToCheck, checkDueDate, expectedMessage) => {
  expect(getCheckWarning({ hoursToCheck, checkDueDate }, '2027-01-08')?.message).toBe(
    expectedMessage,
  );
});
