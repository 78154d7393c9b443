import type { Airfield, Facility, Runway } from '../airfields/types';
import type { Schemas } from '../api/types';

/** Any of the fields that an edit or a correction can change. */
export type AirfieldDetails = Schemas['AirfieldDetails'];
export type DetailName = keyof AirfieldDetails;

export const SURFACES = [
  'grass',
  'asphalt',
  'concrete',
  'gravel',
  'sand',
  'mixed',
] as const satisfies Runway['surface'][];

export const FUELS = ['avgas', 'ul91', 'mogas', 'jetA1'] as const satisfies Airfield['fuels'];

export const FACILITIES = [
  'cafe',
  'toilets',
  'wifi',
  'hangarage',
  'maintenance',
  'training',
  'lighting',
  'customs',
  'camping',
  'accommodation',
  'carHire',
  'bikeHire',
] as const satisfies Facility[];

const COMPARED_ENTRY_KEYS: (keyof Schemas['RunwayInput'] | keyof Schemas['FrequencyInput'])[] = [
  'designator',
  'trueHeadingDeg',
  'lengthM',
  'widthM',
  'surface',
  'isClosed',
  'circuitDirection',
  'circuitHeightFt',
  'label',
  'mhz',
];

function serialiseList(entries: unknown[]): string {
  return entries
    .map((entry) => JSON.stringify(entry, COMPARED_ENTRY_KEYS))
    .sort()
    .join();
}

/** Lists are equal in any order. `latitude` and `longitude` each stand for the whole position. */
function hasSameValue(name: DetailName, first: AirfieldDetails, second: AirfieldDetails): boolean {
  if (name === 'latitude' || name === 'longitude') {
    return first.latitude === second.latitude && first.longitude === second.longitude;
  }
  const [firstValue, secondValue] = [first[name], second[name]];
  return Array.isArray(firstValue) && Array.isArray(secondValue)
    ? serialiseList(firstValue) === serialiseList(secondValue)
    : firstValue === secondValue;
}

/** Whether a field of `changes` currently has neither its previous value nor its new one. */
export function hasConflict(
  changes: AirfieldDetails,
  previousValues: AirfieldDetails,
  currentValues: AirfieldDetails,
): boolean {
  return (Object.keys(changes) as DetailName[]).some(
    (name) =>
      !hasSameValue(name, currentValues, previousValues) &&
      !hasSameValue(name, currentValues, changes),
  );
}

/** The values of `airfield` that `changes` replaces. The server refuses the edit if its own differ. */
export function pickPreviousValues(airfield: Airfield, changes: AirfieldDetails): AirfieldDetails {
  const frequencies = airfield.frequencies.map(({ label, mhz }) => ({ label, mhz }));
  return Object.fromEntries(
    Object.entries({ ...airfield, frequencies }).filter(([name]) => name in changes),
  );
}

/** The fields of `edited` that differ from `original`. */
export function pickChanges(original: AirfieldDetails, edited: AirfieldDetails): AirfieldDetails {
  return Object.fromEntries(
    Object.entries(edited).filter(([name]) => !hasSameValue(name as DetailName, original, edited)),
  );
}
