import { sumBy } from '../collections';
import { countLandings, countsAsFlightTime } from '../logbook/flights';
import type { AircraftClass, BroughtForward, Capacity, Flight } from '../logbook/records';

interface TotalDefinition {
  getFlightValue(flight: Flight): number;
  /** Absent for a total that is not brought forward. */
  getBroughtForwardValue?(record: BroughtForward): number;
  /** True for a total of the entries that stay out of total time. */
  isOutsideTotalTime?: boolean;
}

/** P1/S and instructor time are logged in the P1 column. */
export function isPilotInCommand({ capacity }: Flight): boolean {
  return capacity === 'p1' || capacity === 'p1s' || capacity === 'instructor';
}

export function sumBroughtForwardMinutes(
  record: Pick<BroughtForward, 'p1Minutes' | 'p2Minutes' | 'dualMinutes'>,
): number {
  return record.p1Minutes + record.p2Minutes + record.dualMinutes;
}

function getCapacityMinutes(flight: Flight, capacity: Capacity): number {
  return flight.capacity === capacity ? flight.blockMinutes : 0;
}

const TOTAL_DEFINITIONS = {
  totalMinutes: {
    getFlightValue: (flight) => flight.blockMinutes,
    getBroughtForwardValue: sumBroughtForwardMinutes,
  },
  p1Minutes: {
    getFlightValue: (flight) => (isPilotInCommand(flight) ? flight.blockMinutes : 0),
    getBroughtForwardValue: (record) => record.p1Minutes,
  },
  p1sMinutes: { getFlightValue: (flight) => getCapacityMinutes(flight, 'p1s') },
  instructorMinutes: {
    getFlightValue: (flight) => getCapacityMinutes(flight, 'instructor'),
    getBroughtForwardValue: (record) => record.instructorMinutes,
  },
  p2Minutes: {
    getFlightValue: (flight) => getCapacityMinutes(flight, 'p2'),
    getBroughtForwardValue: (record) => record.p2Minutes,
  },
  dualMinutes: {
    getFlightValue: (flight) => getCapacityMinutes(flight, 'put'),
    getBroughtForwardValue: (record) => record.dualMinutes,
  },
  nightMinutes: {
    getFlightValue: (flight) => flight.nightMinutes,
    getBroughtForwardValue: (record) => record.nightMinutes,
  },
  ifrMinutes: {
    getFlightValue: (flight) => flight.ifrMinutes,
    getBroughtForwardValue: (record) => record.ifrMinutes,
  },
  instrumentMinutes: {
    getFlightValue: (flight) => flight.instrumentMinutes,
    getBroughtForwardValue: (record) => record.instrumentMinutes,
  },
  landingCount: {
    getFlightValue: countLandings,
    getBroughtForwardValue: (record) => record.dayLandingCount + record.nightLandingCount,
  },
  dayLandingCount: {
    getFlightValue: (flight) => flight.dayLandingCount,
    getBroughtForwardValue: (record) => record.dayLandingCount,
  },
  nightLandingCount: {
    getFlightValue: (flight) => flight.nightLandingCount,
    getBroughtForwardValue: (record) => record.nightLandingCount,
  },
  simulatorMinutes: {
    getFlightValue: (flight) => (flight.capacity === 'passenger' ? 0 : flight.blockMinutes),
    isOutsideTotalTime: true,
  },
  passengerMinutes: {
    getFlightValue: (flight) => getCapacityMinutes(flight, 'passenger'),
    isOutsideTotalTime: true,
  },
} satisfies Record<string, TotalDefinition>;

export type TotalName = keyof typeof TOTAL_DEFINITIONS;

/** `totalMinutes` is the sum of `p1Minutes`, `p2Minutes` and `dualMinutes`. */
export type Totals = Record<TotalName, number>;

/** A null class, which is unknown or stands for the whole logbook, matches every class. */
export function isClassMatch(first: AircraftClass | null, second: AircraftClass | null): boolean {
  return first === null || second === null || first === second;
}

/** Whether `broughtForward` includes `flight`: a record covers its class up to its date. */
export function isBroughtForward(
  flight: Flight,
  broughtForward: Pick<BroughtForward, 'asAtDate' | 'aircraftClass'>[],
): boolean {
  return (
    countsAsFlightTime(flight) &&
    broughtForward.some(
      ({ asAtDate, aircraftClass }) =>
        flight.date <= asAtDate && isClassMatch(aircraftClass, flight.aircraftClass),
    )
  );
}

/** The flights that add to total time on top of `broughtForward`. */
export function listAddedFlights(flights: Flight[], broughtForward: BroughtForward[]): Flight[] {
  return flights.filter(
    (flight) => countsAsFlightTime(flight) && !isBroughtForward(flight, broughtForward),
  );
}

function listEntriesOutsideTotalTime(flights: Flight[]): Flight[] {
  return flights.filter((flight) => !countsAsFlightTime(flight));
}

export function computeTotals(flights: Flight[], broughtForward: BroughtForward[]): Totals {
  const addedFlights = listAddedFlights(flights, broughtForward);
  const otherEntries = listEntriesOutsideTotalTime(flights);
  const entries = Object.entries<TotalDefinition>(TOTAL_DEFINITIONS).map(
    ([name, { getFlightValue, getBroughtForwardValue, isOutsideTotalTime }]) => [
      name,
      sumBy(isOutsideTotalTime ? otherEntries : addedFlights, getFlightValue) +
        (getBroughtForwardValue ? sumBy(broughtForward, getBroughtForwardValue) : 0),
    ],
  );
  return Object.fromEntries(entries);
}

/** The flights that contribute to the total `name`. */
export function listContributingFlights(
  name: TotalName,
  flights: Flight[],
  broughtForward: BroughtForward[],
): Flight[] {
  const { getFlightValue, isOutsideTotalTime }: TotalDefinition = TOTAL_DEFINITIONS[name];
  const candidates = isOutsideTotalTime
    ? listEntriesOutsideTotalTime(flights)
    : listAddedFlights(flights, broughtForward);
  return candidates.filter((flight) => getFlightValue(flight) > 0);
}
