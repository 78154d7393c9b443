import { getShortName } from '../airfields/names';
import { listAirfieldsInRange } from '../airfields/range';
import type { Airfield } from '../airfields/types';
import type { Coordinates } from '../geo/coordinates';

const SAME_SITE_RANGE_NM = 1.5;
// Farm names repeat across the country, so an equal name counts only within this range.
const SAME_NAME_RANGE_NM = 15;

/** `id` is present if the candidate is already in the guide, as a private airfield. */
export type AirfieldCandidate = Coordinates & { id?: string; name: string; icao?: string | null };

/** The airfields that `candidate` may duplicate, by position, name or ICAO code. */
export function findNearDuplicates(
  airfields: Airfield[],
  candidate: AirfieldCandidate,
): Airfield[] {
  const name = getShortName({ name: candidate.name.trim() }).toLowerCase();
  const icao = candidate.icao?.trim().toUpperCase();
  return [
    ...new Set([
      ...listAirfieldsInRange(airfields, candidate, SAME_SITE_RANGE_NM),
      ...listAirfieldsInRange(airfields, candidate, SAME_NAME_RANGE_NM).filter(
        (airfield) => getShortName(airfield).toLowerCase() === name,
      ),
      ...airfields.filter((airfield) => airfield.icao === icao),
    ]),
  ].filter(({ id }) => id !== candidate.id);
}
