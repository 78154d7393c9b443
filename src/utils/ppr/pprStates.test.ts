import { canCancel, findNextPpr, getPprState, isUpcoming } from './pprStates';
import { buildPpr } from '../../../test/pprs';

const TODAY = '2027-01-08';

test.each([
  [{ eta: '2027-01-08T09:00:00Z' }, 'pending'],
  [{ eta: '2027-01-07T09:00:00Z' }, 'unanswered'],
  [{ status: 'declined', isWithdrawn: true }, 'withdrawn'],
  [{ status: 'confirmed', landedAt: '2027-01-08T09:00:00Z' }, 'landed'],
] as const)('a PPR with %j is shown as %s', (values, expected) => {
  expect(getPprState(buildPpr(values), TODAY)).toBe(expected);
});

test.each([
  [{ eta: '2027-01-08T00:00:00Z' }, true],
  [{ eta: '2027-01-07T23:59:00Z' }, false],
  [{ eta: '2027-01-06T10:00:00Z', etd: '2027-01-08T10:00:00Z' }, true],
  [{ status: 'declined' }, true],
  [{ status: 'cancelled' }, false],
] as const)('a PPR with %j is upcoming: %s', (values, expected) => {
  expect(isUpcoming(buildPpr(values), TODAY)).toBe(expected);
});

test.each([
  ['2027-01-09T10:34:00Z', true],
  ['2027-01-09T10:35:00Z', false],
])('at %s a PPR for 10:35 can be cancelled: %s', (now, expected) => {
  expect(canCancel(buildPpr(), Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-01-08T10:20:00Z', 'breakfast'],
  ['2027-01-08T10:40:00Z', 'lunch'],
  ['2027-01-08T18:00:00Z', 'lunch'],
])('at %s the next PPR is %s', (now, expected) => {
  const pprs = [
    buildPpr({ id: 'breakfast', eta: '2027-01-08T09:00:00Z', etd: '2027-01-08T10:00:00Z' }),
    buildPpr({ id: 'lunch', eta: '2027-01-08T12:00:00Z' }),
  ];
  expect(findNextPpr(pprs, Date.parse(now)).id).toBe(expected);
});

test('a withdrawn PPR is the next one if no other is active', () => {
  const ppr = buildPpr({ status: 'declined', isWithdrawn: true });
  expect(findNextPpr([ppr], Date.parse(TODAY))).toBe(ppr);
});
