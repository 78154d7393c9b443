import { useMemo } from 'react';

import type { Qualification } from '../../utils/logbook/records';
import { findLicence } from '../../utils/recency/qualifications';
import { type ClassRecency, computeRecency } from '../../utils/recency/recency';
import { useToday } from '../clock';
import { useRecords } from '../logbook/records';
import { useChargedFlights } from '../syndicates/charges';

export function useLicence(): Qualification | undefined {
  return findLicence(useRecords('qualification'));
}

/** Today's recency in each class, the most recently flown first. */
export function useRecency(): ClassRecency[] {
  const flights = useChargedFlights();
  const qualifications = useRecords('qualification');
  const today = useToday();
  return useMemo(
    () => computeRecency(flights, qualifications, today),
    [flights, qualifications, today],
  );
}
