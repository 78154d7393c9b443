import { describeValidity, listUnexpiredNotices } from './notices';

const NOW_MS = Date.parse('2027-07-08T12:00:00Z');

test('a stored notice disappears when it expires', () => {
  const notice = { validFrom: '2027-07-01T00:00:00Z', validUntil: '2027-07-08T12:00:00Z' };

  expect(listUnexpiredNotices([notice], NOW_MS)).toEqual([]);
});

test.each([
  ['2027-07-01T00:00:00Z', '2027-07-11T23:00:00Z', 'until 11 Jul'],
  ['2027-07-01T00:00:00Z', '2027-07-08T15:30:00Z', 'until 8 Jul 16:30 UK time'],
  ['2027-07-09T23:00:00Z', null, 'from 10 Jul until further notice'],
])('validity from %s to %s reads %j', (validFrom, validUntil, expected) => {
  expect(describeValidity({ validFrom, validUntil }, NOW_MS)).toBe(expected);
});
