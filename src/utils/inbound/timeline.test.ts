import { buildTimeline, isOnTime } from './timeline';
import { SANDOWN } from '../../../test/airfields';
import { buildPosition } from '../../../test/flyOuts';

// The position gives an ETA of 12:19:30.
const OPTIONS = {
  positions: [buildPosition()],
  airfield: SANDOWN,
  nowMs: Date.parse('2027-01-08T12:00:00Z'),
};

test('an aircraft that has landed is listed at its landing time', () => {
  const arrivals = [
    { id: 'due', eta: '2027-01-08T12:30:00Z', landedAt: null },
    { id: 'early', eta: '2027-01-08T13:00:00Z', landedAt: '2027-01-08T11:50:00Z' },
  ];

  expect(buildTimeline(arrivals, OPTIONS).map(({ id }) => id)).toEqual(['early', 'due']);
});

test.each([
  ['12:20', true],
  ['12:15', false],
  ['12:25', false],
])('a PPR for %s has isOnTime %s', (time, expected) => {
  const [aircraft] = buildTimeline(
    [{ id: 'friend', eta: `2027-01-08T${time}:00Z`, landedAt: null }],
    OPTIONS,
  );

  expect(isOnTime(aircraft)).toBe(expected);
});
