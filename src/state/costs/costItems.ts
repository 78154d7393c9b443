import { useMemo } from 'react';

import { type CostItem, listCostItems } from '../../utils/costs/costItems';
import type { Flight } from '../../utils/logbook/records';
import { useToday } from '../clock';
import type { Logbook } from '../logbook/logbook';
import { useRecords } from '../logbook/records';
import { useCharges } from '../syndicates/charges';
import { useChargeSyncQuery } from '../syndicates/syndicateSync';

/** Everything that the pilot has spent. Every cost screen reads its items from this hook. */
export function useCostItems(): CostItem[] {
  const flights = useRecords('flight');
  const expenses = useRecords('expense');
  const today = useToday();
  const charges = useCharges();
  useChargeSyncQuery();
  return useMemo(
    () => listCostItems(flights, expenses, today, charges),
    [flights, expenses, today, charges],
  );
}

/** Saves `flights` in one transaction. */
export function saveFlights(logbook: Logbook, flights: Flight[]): Promise<void> {
  return logbook.saveChanges(flights.map((record) => ({ kind: 'flight', id: record.id, record })));
}
