/** Writes the preview map's land outline: Natural Earth's land masses around the UK. */

import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { writeFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';

const world: Topology = require('world-atlas/land-10m.json');

const DISTANT_POINT_STRIDE = 25;
const DECIMAL_PLACE_COUNT = 3;

function isNearUk([longitude = 0, latitude = 0]: Position): boolean {
  return longitude > -14 && longitude < 5 && latitude > 47 && latitude < 63;
}

/** Leaflet projects every point at each zoom, and the mainland's outline reaches the Pacific. */
function simplifyOutline(outline: Position[]): Position[] {
  return outline
    .filter((point, index) => isNearUk(point) || index % DISTANT_POINT_STRIDE === 0)
    .map((point) => point.map((degrees) => Number(degrees.toFixed(DECIMAL_PLACE_COUNT))));
}

const polygons = (feature(world, 'land') as unknown as FeatureCollection<MultiPolygon>).features
  .flatMap((landFeature) => landFeature.geometry.coordinates)
  .filter(([outline]) => outline?.some(isNearUk))
  .map((outlines) => outlines.map(simplifyOutline));

writeFileSync('dev/services/map/coastline.json', `${JSON.stringify(polygons)}\n`);
