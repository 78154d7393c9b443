import { computeProgress } from './progress';
import { SANDOWN } from '../../../test/airfields';
import { buildPosition } from '../../../test/flyOuts';

const AT_SANDOWN = { latitude: SANDOWN.latitude, longitude: SANDOWN.longitude };

function computeAtNoon(values = {}) {
  return computeProgress(buildPosition(values), SANDOWN, Date.parse('2027-01-08T12:00:00Z'));
}

test('30 nm at 90 kt gives an ETA 20 minutes after the fix', () => {
  expect(computeAtNoon().etaMs).toBeCloseTo(Date.parse('2027-01-08T12:19:30Z'));
});

test.each([
  ['11:55:00', false],
  ['11:54:59', true],
])('at noon, a fix from %s has isStale %s', (time, expected) => {
  expect(computeAtNoon({ recordedAt: `2027-01-08T${time}Z` }).isStale).toBe(expected);
});

test('a position expires after 15 minutes', () => {
  expect(computeAtNoon({ recordedAt: '2027-01-08T11:45:00Z' })).toBeNull();
});

test.each([
  { speedKt: 0 },
  { speedKt: 29 },
  { speedKt: null },
  { recordedAt: '2027-01-08T11:50:00Z' },
])('there is no ETA with %j', (values) => {
  expect(computeAtNoon(values).etaMs).toBeNull();
});

test.each([
  ['arrived', { ...AT_SANDOWN, speedKt: 8 }],
  ['enRoute', { ...AT_SANDOWN, speedKt: 80 }],
  ['enRoute', { ...AT_SANDOWN, speedKt: null }],
  ['onGround', { speedKt: 8 }],
])('the phase is %s with %j', (expected, values) => {
  expect(computeAtNoon(values).phase).toBe(expected);
});
