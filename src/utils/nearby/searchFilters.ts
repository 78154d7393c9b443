import { isHardRunway } from '../airfields/runways';
import type { Airfield } from '../airfields/types';
import type { Schemas } from '../api/types';
import { formatDistance, formatRunwayLength, joinMeasurement, type Units } from '../format/units';
import { t } from '../i18n';

export type SearchFilters = Schemas['SearchFilters'];

export const MAX_DESCRIPTION_LENGTH = 200;

interface FilterChip {
  label: string;
  /** The filters that remain when this chip is removed. */
  remainingFilters: SearchFilters;
}

export function listFilterChips(filters: SearchFilters, units: Units): FilterChip[] {
  const { surface, maxDistanceNm, minRunwayLengthM, maxRunwayLengthM, facilities, fuels } = filters;
  const chips: FilterChip[] = [];

  function addChip(label: string, removal: Partial<SearchFilters>): void {
    chips.push({ label, remainingFilters: { ...filters, ...removal } });
  }

  if (surface) addChip(t(`airfields.filters.${surface}Runway`), { surface: null });
  if (minRunwayLengthM) {
    const length = joinMeasurement(formatRunwayLength(minRunwayLengthM, units));
    addChip(t('nearby.describe.minLength', { length }), { minRunwayLengthM: null });
  }
  if (maxRunwayLengthM) {
    const length = joinMeasurement(formatRunwayLength(maxRunwayLengthM, units));
    addChip(t('nearby.describe.maxLength', { length }), { maxRunwayLengthM: null });
  }
  for (const facility of new Set(facilities)) {
    addChip(t(`airfields.facilities.${facility}`), {
      facilities: facilities.filter((other) => other !== facility),
    });
  }
  for (const fuel of new Set(fuels)) {
    addChip(t(`airfields.fuels.${fuel}`), { fuels: fuels.filter((other) => other !== fuel) });
  }
  if (filters.requiresAnyFuel) addChip(t('nearby.describe.anyFuel'), { requiresAnyFuel: false });
  if (maxDistanceNm) {
    const distance = joinMeasurement(formatDistance(maxDistanceNm, units));
    addChip(t('nearby.describe.maxDistance', { distance }), { maxDistanceNm: null });
  }
  return chips;
}

/** Omits the runways of `airfield` that are too long or of another surface. */
export function keepMatchingRunways(airfield: Airfield, filters: SearchFilters): Airfield {
  const runways = airfield.runways
    .filter((runway) => filters.surface !== 'grass' || runway.surface === 'grass')
    .filter((runway) => filters.surface !== 'hard' || isHardRunway(runway))
    .filter(({ lengthM }) => (lengthM ?? 0) <= (filters.maxRunwayLengthM ?? Infinity));
  return { ...airfield, runways };
}
