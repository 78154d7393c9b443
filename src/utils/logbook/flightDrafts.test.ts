import { createNextFlight } from './flightDrafts';
import { buildFlight } from '../../../test/builders';

const IDENTITY = { id: 'next', date: '2026-08-11' };
const EARLIER_LESSON = buildFlight({ date: '2026-01-01', capacity: 'put' });

test.each([
  ['instructor', '2026-08-10', 'instructor'],
  ['p1s', '2026-08-10', 'p1'],
  ['passenger', '2026-08-10', 'put'],
  ['passenger', '2026-08-11', 'passenger'],
])('after a flight as %s on %s, the next is as %s', (capacity, date, expected) => {
  const flights = [buildFlight({ capacity, date }), EARLIER_LESSON];

  expect(createNextFlight(IDENTITY, { flights, fleet: [] }).capacity).toBe(expected);
});
