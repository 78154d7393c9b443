import { createClusterIndex, listPins } from './pins';
import { buildAirfield, OXFORD, POPHAM } from '../../../test/airfields';
import { UK_BOUNDS } from '../geo/bounds';

const STRIP = buildAirfield({ name: 'Long Meadow Farm', latitude: 51.194, longitude: -1.3 });
const INDEX = createClusterIndex([STRIP, POPHAM, OXFORD]);

function listLabelsAndCounts(zoom, preferredIds = []) {
  const pins = listPins(INDEX, UK_BOUNDS, zoom, preferredIds);
  return pins.map(({ label, members }) => `${label}:${members.length}`).sort();
}

test('the overview shows a count without a name', () => {
  expect(listLabelsAndCounts(5)).toEqual([':3']);
});

test('a regional cluster is named after its best-known airfield', () => {
  expect(listLabelsAndCounts(8)).toEqual(['Oxford:1', 'Popham:2']);
});

test('a preferred airfield stands for its cluster', () => {
  expect(listLabelsAndCounts(8, [STRIP.id])).toEqual(['Long Meadow Farm:2', 'Oxford:1']);
});

test('a pin without room for its name joins its neighbour', () => {
  expect(listLabelsAndCounts(10)).toEqual(['Oxford:1', 'Popham:2']);
});

test('zooming in separates a cluster', () => {
  expect(listLabelsAndCounts(12)).toEqual(['Long Meadow Farm:1', 'Oxford:1', 'Popham:1']);
});
