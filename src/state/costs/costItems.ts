import { useMemo } from 'react';

import { type CostItem, listCostItems } from '../../utils/costs/costItems';
import type { Flight } from '../../utils/logbook/records';
import { useToday } from '../clock';
import type { Logbook } from '../logbook/logbook';
import { useRecords } from '../logbook/records';

/** Everything that the pilot has spent. Every cost screen reads its items from this hook. */
export function useCostItems(): CostItem[] {
  const flights = useRecords('flight');
  const expenses = useRecords('expense');
  const today = useToday();
  return useMemo(() => listCostItems(flights, expenses, today), [flights, expenses, today]);
}

/** Sets the aircraft line of every one of `flights`, in one transaction. */
export function saveAircraftCosts(
  logbook: Logbook,
  flights: Flight[],
  aircraftCostGbp: string | null,
): Promise<void> {
  return logbook.saveChanges(
    flights.map((flight) => ({
      kind: 'flight',
      id: flight.id,
      record: { ...flight, aircraftCostGbp },
    })),
  );
}
