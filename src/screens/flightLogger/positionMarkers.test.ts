import { listPositionMarkers } from './positionMarkers';
import { POPHAM, SANDOWN } from '../../../test/airfields';
import { computeDestination } from '../../utils/geo/coordinates';

test.each([
  ['at Popham', 0, 8, ['Sandown', 'Popham']],
  ['3 nm from Popham on a small-scale map', 3, 8, ['', 'Sandown', '']],
  ['3 nm from Popham on a large-scale map', 3, 11, ['Popham', 'Sandown', '']],
])('an aircraft %s covers no label', (_, distanceNm, zoom, expectedLabels) => {
  const fix = computeDestination(POPHAM, 0, distanceNm);

  const markers = listPositionMarkers(fix, [POPHAM, SANDOWN], zoom);

  expect(markers.map(({ content }) => content.props.label)).toEqual(expectedLabels);
});
