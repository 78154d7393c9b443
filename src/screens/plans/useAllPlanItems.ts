import type { PlanItem } from './planItem';
import { useEventPlanItems } from '../events/useEventPlanItems';
import { useFlyOutPlanItems } from '../flyOuts/useFlyOutPlanItems';
import { useBookOutPlanItems } from '../ppr/useBookOutPlanItems';
import { usePprPlanItems } from '../ppr/usePprPlanItems';
import { useBookingPlanItems } from '../syndicates/useBookingPlanItems';

/** The items of every area, soonest first. */
export function useAllPlanItems(): PlanItem[] {
  const items = [
    ...usePprPlanItems(),
    ...useBookOutPlanItems(),
    ...useBookingPlanItems(),
    ...useFlyOutPlanItems(),
    ...useEventPlanItems(),
  ];
  return items.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}
