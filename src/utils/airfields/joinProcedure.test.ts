import { getJoinProcedure, getJoinTitle } from './joinProcedure';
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

test('the pilot chooses the hand of a generic pattern', () => {
  expect(getProcedure('allowed', null, 'right').direction).toBe('right');
});

test('a published procedure ignores the chosen hand', () => {
  expect(getProcedure('allowed', 'left', 'right').direction).toBe('left');
});
