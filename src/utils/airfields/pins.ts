import Supercluster from 'supercluster';

import { getShortName } from './names';
import type { Airfield } from './types';
import type { Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import {
  arePinsOverlapping,
  removeOverlappingPins,
  TILE_SIZE,
  truncateLabel,
} from '../geo/mapLabels';

const CLUSTER_RADIUS = 36;
// Below this zoom the map shows most of the country, and a cluster is drawn as a count.
const MIN_ZOOM_FOR_NAMED_CLUSTERS = 6.5;

type ClusterIndex = Supercluster<{ airfield: Airfield }, Record<never, never>>;

export interface AirfieldPin {
  /** The most prominent member. */
  airfield: Airfield;
  members: Airfield[];
  position: Coordinates;
  isCountOnly: boolean;
  label: string;
}

export function createClusterIndex(airfields: Airfield[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({ radius: CLUSTER_RADIUS, extent: TILE_SIZE });
  return index.load(
    airfields.map((airfield) => ({
      type: 'Feature',
      properties: { airfield },
      geometry: { type: 'Point', coordinates: [airfield.longitude, airfield.latitude] },
    })),
  );
}

/** Orders by `preferredIds`, then by how much the guide knows about each airfield. */
function compareProminence(first: Airfield, second: Airfield, preferredIds: string[]): number {
  const getPreferenceRank = ({ id }: Airfield): number =>
    preferredIds.includes(id) ? preferredIds.indexOf(id) : preferredIds.length;
  return (
    getPreferenceRank(first) - getPreferenceRank(second) ||
    second.facilities.length - first.facilities.length ||
    Number(second.icao !== null) - Number(first.icao !== null) ||
    second.runways.length - first.runways.length
  );
}

function createNamedPin({ airfield, members }: AirfieldPin): AirfieldPin {
  const label = truncateLabel(getShortName(airfield));
  return { airfield, members, position: airfield, isCountOnly: false, label };
}

/** One unnamed pin for each cluster, the most prominent first. */
function listClusters(
  index: ClusterIndex,
  { west, south, east, north }: Bounds,
  zoom: number,
  preferredIds: string[],
): AirfieldPin[] {
  return index
    .getClusters([west, south, east, north], zoom)
    .flatMap(({ properties, geometry }) => {
      const leaves =
        'cluster' in properties
          ? index.getLeaves(properties.cluster_id, Infinity)
          : [{ properties }];
      const members = leaves
        .map((leaf) => leaf.properties.airfield)
        .sort((first, second) => compareProminence(first, second, preferredIds));
      const [airfield] = members;
      if (!airfield) return [];
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      const position = { latitude, longitude };
      return { airfield, members, position, isCountOnly: members.length > 1, label: '' };
    })
    .sort((first, second) => compareProminence(first.airfield, second.airfield, preferredIds));
}

/** The pins within `bounds`. An airfield in `preferredIds` stands for its cluster. */
export function listPins(
  index: ClusterIndex,
  bounds: Bounds,
  zoom: number,
  preferredIds: string[],
): AirfieldPin[] {
  if (zoom < MIN_ZOOM_FOR_NAMED_CLUSTERS) {
    return listClusters(index, bounds, Math.floor(zoom), preferredIds);
  }
  // A cluster without room for its name joins the more prominent pin that is in its way.
  const pins: AirfieldPin[] = [];
  for (const cluster of listClusters(index, bounds, Math.ceil(zoom), preferredIds)) {
    const pin = createNamedPin(cluster);
    const overlappingPin = pins.find((other) => arePinsOverlapping(pin, other, zoom));
    if (overlappingPin) overlappingPin.members.push(...pin.members);
    else pins.push(pin);
  }
  return pins;
}

/** For a small map: as many pins as fit without touching, with neither names nor counts. */
export function listCompactPins(
  index: ClusterIndex,
  bounds: Bounds,
  zoom: number,
  preferredIds: string[],
): AirfieldPin[] {
  // One zoom level closer halves the spacing that a pin needs.
  const spacingZoom = zoom + 1;
  const pins = listClusters(index, bounds, Math.ceil(spacingZoom), preferredIds).map(
    ({ airfield }) => ({
      airfield,
      members: [airfield],
      position: airfield,
      isCountOnly: false,
      label: '',
    }),
  );
  return removeOverlappingPins(pins, spacingZoom);
}
