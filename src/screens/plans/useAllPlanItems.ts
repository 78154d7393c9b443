import type { PlanItem } from './planItem';
import { usePlanItems as useEventItems } from '../events/usePlanItems';
import { usePlanItems as useFlyOutItems } from '../flyOuts/usePlanItems';
import { usePlanItems as usePprItems } from '../ppr/usePlanItems';
import { usePlanItems as useBookingItems } from '../syndicates/usePlanItems';

/** The items of every area, soonest first. */
export function useAllPlanItems(): PlanItem[] {
  const items = [...usePprItems(), ...useBookingItems(), ...useFlyOutItems(), ...useEventItems()];
  return items.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}
