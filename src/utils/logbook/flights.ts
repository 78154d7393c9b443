import { compareStrings, sumBy } from '../collections';
import type { Flight } from './records';

/** Returns a flight with `values`; every other field is empty, zero or unknown. */
export function createFlight(values: Pick<Flight, 'id' | 'date'> & Partial<Flight>): Flight {
  return {
    registration: '',
    aircraftType: '',
    aircraftClass: null,
    departure: '',
    departureAirfieldId: null,
    arrival: '',
    arrivalAirfieldId: null,
    offBlocksAt: null,
    takeoffAt: null,
    landingAt: null,
    onBlocksAt: null,
    blockMinutes: 0,
    captain: '',
    capacity: 'p1',
    dayTakeoffCount: 0,
    nightTakeoffCount: 0,
    dayLandingCount: 0,
    nightLandingCount: 0,
    nightMinutes: 0,
    ifrMinutes: 0,
    instrumentMinutes: 0,
    trainingMark: null,
    remarks: '',
    rateBasis: 'block',
    hourlyRateGbp: null,
    instructionRateGbp: null,
    meterStart: null,
    meterEnd: null,
    aircraftCostGbp: null,
    fuelCostGbp: null,
    landingFeesGbp: null,
    instructionCostGbp: null,
    otherCostGbp: null,
    passengerContributionGbp: null,
    trackId: null,
    syndicateFlightId: null,
    ...values,
  };
}

export function compareNewestFirst(first: Flight, second: Flight): number {
  return (
    compareStrings(second.date, first.date) ||
    compareStrings(second.offBlocksAt ?? '', first.offBlocksAt ?? '')
  );
}

/** False for simulator sessions and flights as a passenger, which stay out of total time. */
export function countsAsFlightTime(flight: Flight): boolean {
  return flight.capacity !== 'passenger' && flight.aircraftClass !== 'simulator';
}

export function sumFlightMinutes(flights: Flight[]): number {
  return sumBy(flights, (flight) => (countsAsFlightTime(flight) ? flight.blockMinutes : 0));
}

export function countTakeoffs(flight: Flight): number {
  return flight.dayTakeoffCount + flight.nightTakeoffCount;
}

export function countLandings(flight: Flight): number {
  return flight.dayLandingCount + flight.nightLandingCount;
}
