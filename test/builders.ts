import { randomUUID } from 'node:crypto';

import { createFlight } from '../src/utils/logbook/flights';
import type { Aircraft, Flight } from '../src/utils/logbook/records';

export function buildAircraft(values: Partial<Aircraft> = {}): Aircraft {
  return {
    id: randomUUID(),
    registration: 'G-TEST',
    aircraftType: 'C152',
    aircraftClass: 'sep',
    hourlyRateGbp: '150.00',
    rateBasis: 'block',
    ...values,
  };
}

/** One hour as P1 in an SEP, with one take-off and landing by day and no cost. */
export function buildFlight(values: Partial<Flight> = {}): Flight {
  return createFlight({
    id: randomUUID(),
    date: '2026-08-10',
    registration: 'G-TEST',
    aircraftType: 'C152',
    aircraftClass: 'sep',
    departure: 'EGHP',
    arrival: 'EGHN',
    blockMinutes: 60,
    dayTakeoffCount: 1,
    dayLandingCount: 1,
    ...values,
  });
}
