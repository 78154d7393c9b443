import { listOpeningHours } from './openingHours';
import { buildDirectionsUrl } from './places';
import { POPHAM } from '../../../test/airfields';

const PUB = { latitude: 51.2, longitude: -1.25 };

test.each([
  ['Mo-Fr 09:00-17:00; Sa,Su 10:00-16:00;', ['Mon–Fri 09:00–17:00', 'Sat, Sun 10:00–16:00']],
  ['24/7; PH off', ['Always open', 'Bank holidays closed']],
  ['Summer weekends', ['Summer weekends']],
])('the opening hours "%s" are reworded', (openingHours, expected) => {
  expect(listOpeningHours(openingHours)).toEqual(expected);
});

test('directions start at the airfield', () => {
  expect(buildDirectionsUrl(POPHAM, PUB, 'google')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=51.2,-1.25&origin=51.1939,-1.2347',
  );
});

test('directions omit the position of a private airfield', () => {
  expect(buildDirectionsUrl({ ...POPHAM, isPrivate: true }, PUB, 'apple')).toBe(
    'https://maps.apple.com/?daddr=51.2,-1.25',
  );
});
