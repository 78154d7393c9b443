import { listCountedBroughtForward } from './broughtForward';
import { buildBroughtForward } from '../../../test/pilotRecords';

function buildHours(aircraftClass, hours, asAtDate = '2025-12-31') {
  return buildBroughtForward({ aircraftClass, asAtDate, p1Minutes: hours * 60, dualMinutes: 0 });
}

const PER_CLASS = [buildHours('sep', 120), buildHours('tmg', 30)];

test('records of different classes all count', () => {
  expect(listCountedBroughtForward(PER_CLASS)).toEqual(PER_CLASS);
});

test('a whole-logbook record replaces the classes that it includes', () => {
  const wholeLogbook = buildHours(null, 150);

  expect(listCountedBroughtForward([...PER_CLASS, wholeLogbook])).toEqual([wholeLogbook]);
});

test('classes with more hours replace a whole-logbook record', () => {
  expect(listCountedBroughtForward([buildHours(null, 149), ...PER_CLASS])).toEqual(PER_CLASS);
});

test.each([null, 'sep'])('of two records of class %s, the later counts', (aircraftClass) => {
  const later = buildHours(aircraftClass, 160, '2026-06-30');

  expect(listCountedBroughtForward([buildHours(aircraftClass, 150), later])).toEqual([later]);
});

test('the order of two equal records does not change the choice', () => {
  const [first, second] = [buildHours(null, 150), buildHours(null, 150)];

  expect(listCountedBroughtForward([first, second])).toEqual(
    listCountedBroughtForward([second, first]),
  );
});
