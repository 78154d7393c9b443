import { listReminders } from './reminders';
import { buildMedical, buildRating } from '../../../test/pilotRecords';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

test('reminders are due at 09:00 UK time', () => {
  const reminders = listReminders([buildRating({ expiryDate: '2027-04-30' })], NOW_MS);

  expect(reminders.map(({ dueAt, title }) => [dueAt.toISOString(), title])).toEqual([
    ['2027-01-30T09:00:00.000Z', 'SEP (land) rating expires in 90 days'],
    ['2027-03-31T08:00:00.000Z', 'SEP (land) rating expires in 30 days'],
    ['2027-04-23T08:00:00.000Z', 'SEP (land) rating expires in 7 days'],
    ['2027-04-30T08:00:00.000Z', 'SEP (land) rating expires today'],
  ]);
});

test.each([{ isReminderEnabled: false }, { expiryDate: null }, { expiryDate: '2027-01-08' }])(
  'a document with %j has no reminders',
  (values) => {
    expect(listReminders([buildMedical(values)], NOW_MS)).toEqual([]);
  },
);

test('reminders stay within the limit of iOS', () => {
  expect(
    listReminders(
      Array.from({ length: 20 }, () => buildMedical()),
      NOW_MS,
    ),
  ).toHaveLength(60);
});
