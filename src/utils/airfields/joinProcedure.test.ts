import { getJoinProcedure, getJoinTitle, listJoinSteps } from './joinProcedure';
import { buildAirfield, buildRunway } from '../../../test/airfields';

function getProcedure(overheadJoin, circuitDirection, selectedDirection?) {
  return getJoinProcedure(
    buildAirfield({ overheadJoin, overheadHeightFt: 2000 }),
    buildRunway('26', { circuitDirection, circuitHeightFt: 800 }),
    selectedDirection,
  );
}

test.each([
  ['allowed', 'right', ['Overhead join', 2000, 800]],
  ['prohibited', 'right', ['Circuit', null, 800]],
  [null, 'right', ['Generic overhead join', null, null]],
  ['allowed', null, ['Generic overhead join', null, null]],
  ['prohibited', null, ['Generic circuit', null, null]],
])('join %s with direction %s has title and heights %j', (overheadJoin, direction, expected) => {
  const procedure = getProcedure(overheadJoin, direction);

  expect([getJoinTitle(procedure), procedure.overheadHeightFt, procedure.circuitHeightFt]).toEqual(
    expected,
  );
});

test('an unknown circuit direction has no default', () => {
  expect(getProcedure('allowed', null).direction).toBeNull();
});

test('a generic pattern starts with the published circuit direction', () => {
  expect(getProcedure(null, 'right').direction).toBe('right');
});

test('the steps of a right-hand join give its turn and both heights', () => {
  expect(listJoinSteps(getProcedure('allowed', 'right'))).toEqual([
    'Cross the landing threshold at 2,000\u00a0ft\u00a0QFE',
    'Descend on the dead side, turning right',
    'Cross the upwind end at 800\u00a0ft\u00a0QFE',
    'Join downwind',
  ]);
});

test('the pilot chooses the hand of a generic pattern', () => {
  expect(getProcedure('allowed', null, 'right').direction).toBe('right');
});

test('a published procedure ignores the chosen hand', () => {
  expect(getProcedure('allowed', 'left', 'right').direction).toBe('left');
});
