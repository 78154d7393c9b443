/** Unsaved flights that open the form already filled in. */

import { createFlight } from './flights';
import type { Aircraft, Capacity, Flight } from './records';
import { isMeterBasis } from '../costs/flightCost';

export interface LogbookHistory {
  /** Newest first. */
  flights: Flight[];
  /** Most recently flown first. */
  fleet: Aircraft[];
}

type FlightIdentity = Pick<Flight, 'id' | 'date'>;

/** What a flight copies from its aircraft. The meter starts where its last flight ended. */
export function getAircraftDefaults(
  aircraft: Aircraft,
  flights: Flight[],
): Omit<Aircraft, 'id'> & Pick<Flight, 'meterStart'> {
  const { registration, aircraftType, aircraftClass, hourlyRateGbp, rateBasis } = aircraft;
  const lastFlight = flights.find((flight) => flight.registration === registration);
  const meterStart = isMeterBasis(rateBasis) ? (lastFlight?.meterEnd ?? null) : null;
  return { registration, aircraftType, aircraftClass, hourlyRateGbp, rateBasis, meterStart };
}

/** A training flight has the last instructor and instruction rate; any other has neither. */
export function getCapacityDefaults(
  capacity: Capacity,
  flights: Flight[],
): Pick<Flight, 'capacity' | 'captain' | 'instructionRateGbp'> {
  const lastLesson =
    capacity === 'put' ? flights.find((flight) => flight.capacity === 'put') : undefined;
  return {
    capacity,
    captain: lastLesson?.captain ?? '',
    instructionRateGbp: lastLesson?.instructionRateGbp ?? null,
  };
}

/** A passed test is followed by P1, and being a passenger carries over only within its day. */
function predictCapacity(date: string, flights: Flight[]): Capacity {
  const lastFlight = flights.find(
    (flight) => flight.capacity !== 'passenger' || flight.date === date,
  );
  return !lastFlight || lastFlight.capacity === 'p1s' ? 'p1' : lastFlight.capacity;
}

/** Continues from the last flight: same aircraft and capacity, departing where it arrived. */
export function createNextFlight(
  identity: FlightIdentity,
  { flights, fleet }: LogbookHistory,
): Flight {
  const [lastFlight] = flights;
  const [aircraft] = fleet;
  return createFlight({
    ...identity,
    ...(aircraft && getAircraftDefaults(aircraft, flights)),
    ...getCapacityDefaults(predictCapacity(identity.date, flights), flights),
    departure: lastFlight?.arrival ?? '',
    departureAirfieldId: lastFlight?.arrivalAirfieldId ?? null,
    dayTakeoffCount: 1,
    dayLandingCount: 1,
  });
}

/** The route, aircraft and capacity of `source`, at the aircraft's current rate. */
export function createRepeatFlight(
  identity: FlightIdentity,
  source: Flight,
  { flights, fleet }: LogbookHistory,
): Flight {
  const {
    registration,
    aircraftType,
    aircraftClass,
    departure,
    departureAirfieldId,
    arrival,
    arrivalAirfieldId,
  } = source;
  const matchingFleet = fleet.filter((aircraft) => aircraft.registration === registration);
  return {
    ...createNextFlight(identity, { flights, fleet: matchingFleet }),
    ...getCapacityDefaults(source.capacity, flights),
    registration,
    aircraftType,
    aircraftClass,
    departure,
    departureAirfieldId,
    arrival,
    arrivalAirfieldId,
  };
}

export function reverseRoute(flight: Flight): Flight {
  return {
    ...flight,
    departure: flight.arrival,
    departureAirfieldId: flight.arrivalAirfieldId,
    arrival: flight.departure,
    arrivalAirfieldId: flight.departureAirfieldId,
  };
}
