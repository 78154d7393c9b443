import type { Airfield } from '../../utils/airfields/types';
import { createAirfieldFinder, type FindAirfield } from '../../utils/logbook/routeEnds';
import { useAirfields } from '../airfields/guide';

// Every flight row needs the finder, so they share one per version of the guide.
const finders = new WeakMap<Airfield[], FindAirfield>();

export function useAirfieldFinder(): FindAirfield {
  const airfields = useAirfields();
  const finder = finders.get(airfields) ?? createAirfieldFinder(airfields);
  finders.set(airfields, finder);
  return finder;
}
