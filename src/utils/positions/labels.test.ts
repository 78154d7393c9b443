import { listLabelledIds } from './labels';
import { SANDOWN } from '../../../test/airfields';
import { computeDestination } from '../geo/coordinates';

// At this zoom a nautical mile is about 19 points.
const ZOOM = 10;

function buildPin(id, distanceNm) {
  return { id, label: id, position: computeDestination(SANDOWN, 0, distanceNm) };
}

function listLabels(fleet, selectedId = null) {
  return listLabelledIds(fleet, { destination: buildPin('Sandown', 0), selectedId, zoom: ZOOM });
}

test('pins that are far apart are all labelled', () => {
  expect(listLabels([buildPin('G-NEAR', 5), buildPin('G-AWAY', 10)])).toEqual([
    'G-NEAR',
    'G-AWAY',
    'Sandown',
  ]);
});

test('an aircraft near the destination hides its label', () => {
  expect(listLabels([buildPin('G-NEAR', 2)])).toEqual(['G-NEAR']);
});

test('the selected one of two close aircraft is labelled', () => {
  expect(listLabels([buildPin('G-LEAD', 10), buildPin('G-WING', 12)], 'G-WING')).toEqual([
    'G-WING',
    'Sandown',
  ]);
});
