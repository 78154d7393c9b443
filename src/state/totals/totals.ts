import { useMemo } from 'react';

import { countsAsFlightTime, sumFlightMinutes } from '../../utils/logbook/flights';
import type { BroughtForward, Flight } from '../../utils/logbook/records';
import { listCountedBroughtForward } from '../../utils/totals/broughtForward';
import { type Bucket, getTwelveMonthsRange, splitByMonth } from '../../utils/totals/periods';
import { computeTotals, type Totals } from '../../utils/totals/totals';
import { listVisitedAirfields, type VisitedAirfield } from '../../utils/totals/visitedAirfields';
import { useToday } from '../clock';
import { useAirfieldFinder } from '../logbook/airfieldFinder';
import { useRecords } from '../logbook/records';

/** Every total reads its brought-forward records from this hook. */
export function useCountedBroughtForward(): BroughtForward[] {
  const records = useRecords('broughtForward');
  return useMemo(() => listCountedBroughtForward(records), [records]);
}

export function useTotals(): Totals {
  const flights = useRecords('flight');
  const broughtForward = useCountedBroughtForward();
  return useMemo(() => computeTotals(flights, broughtForward), [flights, broughtForward]);
}

/** The 12 months that end `yearOffset` years before this month, oldest first. */
export function useMonthlyHours(yearOffset: number): (Bucket<Flight> & { minutes: number })[] {
  const flights = useRecords('flight');
  const today = useToday();
  return useMemo(
    () =>
      splitByMonth(flights.filter(countsAsFlightTime), getTwelveMonthsRange(today, yearOffset)).map(
        (month) => ({
          ...month,
          minutes: sumFlightMinutes(month.items),
        }),
      ),
    [flights, today, yearOffset],
  );
}

export function useVisitedAirfields(): VisitedAirfield[] {
  const flights = useRecords('flight');
  const findAirfield = useAirfieldFinder();
  return useMemo(() => listVisitedAirfields(flights, findAirfield), [flights, findAirfield]);
}
