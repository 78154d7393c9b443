import type { ParsedLogbook } from './parseFlights';
import type { RowIssue } from './rowIssues';
import { groupBy, sumBy } from '../collections';
import { findDuplicates, getRegistrationKey } from '../logbook/duplicateFlights';
import type { LogbookHistory } from '../logbook/flightDrafts';
import { countLandings, countsAsFlightTime, sumFlightMinutes } from '../logbook/flights';
import type { Aircraft, AircraftClass, Flight } from '../logbook/records';

/** The classes that the pilot chose for new aircraft, by registration. */
export type ClassChoices = Record<string, AircraftClass>;

export type FlightIssue = RowIssue & { flight: Flight };

/** What an import adds. The records' IDs are empty until they are saved. */
export interface ImportPlan {
  /** In the order flown, as far as the file shows it. */
  newFlights: Flight[];
  newAircraft: Aircraft[];
  duplicateFlights: Flight[];
}

function listNewAircraft(flights: Flight[], fleet: Aircraft[]): Aircraft[] {
  const knownKeys = new Set(['', ...fleet.map(getRegistrationKey)]);
  return [...groupBy(flights, getRegistrationKey)]
    .filter(([key]) => !knownKeys.has(key))
    .map(([, ownFlights]) => {
      // Simulator time is sometimes logged against a real registration.
      const realFlights = ownFlights.filter((flight) => flight.aircraftClass !== 'simulator');
      const realClass = realFlights.find((flight) => flight.aircraftClass)?.aircraftClass ?? null;
      const latestRatedFlight = ownFlights.filter((flight) => flight.hourlyRateGbp).at(-1);
      return {
        id: '',
        registration: ownFlights[0]?.registration ?? '',
        aircraftType: ownFlights.find((flight) => flight.aircraftType)?.aircraftType ?? '',
        aircraftClass: realFlights.length > 0 ? realClass : 'simulator',
        hourlyRateGbp: latestRatedFlight?.hourlyRateGbp ?? null,
        rateBasis: latestRatedFlight?.rateBasis ?? 'block',
      };
    });
}

/** Gives each flight its aircraft's spelling, and its type and class where the file has none. */
function completeFlights(flights: Flight[], fleet: Aircraft[]): Flight[] {
  const aircraftByKey = new Map(fleet.map((aircraft) => [getRegistrationKey(aircraft), aircraft]));
  return flights.map((flight) => {
    const aircraft = aircraftByKey.get(getRegistrationKey(flight));
    if (!aircraft) return flight;
    return {
      ...flight,
      registration: aircraft.registration,
      aircraftType: flight.aircraftType || aircraft.aircraftType,
      aircraftClass: flight.aircraftClass ?? aircraft.aircraftClass,
    };
  });
}

export function planImport(fileFlights: Flight[], history: LogbookHistory): ImportPlan {
  const flights = [...fileFlights];
  // The logbook orders a day's flights without clock times by when they were saved.
  const isNewestFirst = (flights[0]?.date ?? '') > (flights[flights.length - 1]?.date ?? '');
  if (isNewestFirst) flights.reverse();

  const duplicates = findDuplicates(flights, history.flights);
  const newFlights = flights.filter((flight) => !duplicates.has(flight));
  const newAircraft = listNewAircraft(newFlights, history.fleet);
  return {
    newFlights: completeFlights(newFlights, [...history.fleet, ...newAircraft]),
    newAircraft,
    duplicateFlights: flights.filter((flight) => duplicates.has(flight)),
  };
}

export function isUpToDate({ newFlights, duplicateFlights }: ImportPlan): boolean {
  return newFlights.length === 0 && duplicateFlights.length > 0;
}

export function applyClassChoices(plan: ImportPlan, classChoices: ClassChoices): ImportPlan {
  const newAircraft = plan.newAircraft.map((aircraft) => ({
    ...aircraft,
    aircraftClass: aircraft.aircraftClass ?? classChoices[aircraft.registration] ?? null,
  }));
  return { ...plan, newAircraft, newFlights: completeFlights(plan.newFlights, newAircraft) };
}

/** What to check on the flights that `plan` adds. A duplicate's issues do not matter. */
export function listNewFlightIssues(logbook: ParsedLogbook, plan: ImportPlan): FlightIssue[] {
  const duplicates = new Set(plan.duplicateFlights);
  return logbook.issues.flatMap((issue) => {
    const flight = logbook.flaggedFlightsByLine.get(issue.lineNumber);
    return flight && !duplicates.has(flight) ? [{ ...issue, flight }] : [];
  });
}

/** The figures of a preview. Like the logbook's totals, they leave out simulator and passenger time. */
export function summariseFlights(flights: Flight[]): {
  flightCount: number;
  totalMinutes: number;
  landingCount: number;
} {
  return {
    flightCount: flights.length,
    totalMinutes: sumFlightMinutes(flights),
    landingCount: sumBy(flights.filter(countsAsFlightTime), countLandings),
  };
}
