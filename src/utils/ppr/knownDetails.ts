/** Form values that the pilot has already entered elsewhere. */

import type { MovementFormValues } from './formSchemas';
import { isActive } from './pprStates';
import type { Ppr } from './types';
import { getShortName } from '../airfields/names';
import type { Airfield } from '../airfields/types';
import type { Booking } from '../syndicates/types';
import { formatClockTime } from '../time/clockTimes';
import { countDaysBetween } from '../time/plainDates';
import { getUkDate } from '../time/ukTime';

function createFlightValues(ppr: Ppr, destination: string): Partial<MovementFormValues> {
  const { registration, aircraftType, personsOnBoard } = ppr;
  return { registration, aircraftType, personsOnBoard, destination };
}

/**
 * A departure from `airfieldId` leads to today's next visit, or else back to the origin of the
 * visit to `airfieldId`. `upcomingPprs` must be in ETA order.
 */
export function suggestBookOutValues(
  upcomingPprs: Ppr[],
  airfieldId: string,
  nowMs: number,
): Partial<MovementFormValues> {
  const visits = upcomingPprs.filter(
    (ppr) => isActive(ppr) && getUkDate(ppr.eta) <= getUkDate(nowMs),
  );
  const currentIndex = visits.findIndex((ppr) => ppr.airfield.id === airfieldId);
  const currentVisit = visits[currentIndex];
  const nextVisit = visits.slice(currentIndex + 1).find((ppr) => Date.parse(ppr.eta) > nowMs);
  if (nextVisit) return createFlightValues(nextVisit, getShortName(nextVisit.airfield));
  return currentVisit ? createFlightValues(currentVisit, currentVisit.origin) : {};
}

/** The flight of `ppr`. Its times, contact and notes apply only while its ETA is still ahead. */
export function suggestRepeatValues(ppr: Ppr, nowMs: number): Partial<MovementFormValues> {
  const { registration, aircraftType, personsOnBoard, origin, eta, etd } = ppr;
  const flight = { registration, aircraftType, personsOnBoard, origin };
  if (Date.parse(eta) <= nowMs) return flight;
  return {
    ...flight,
    pilotName: ppr.pilotName,
    phone: ppr.phone,
    notes: ppr.notes,
    date: getUkDate(eta),
    arrivalTime: formatClockTime(eta, 'uk'),
    departureTime: etd ? formatClockTime(etd, 'uk') : '',
    nightCount: countDaysBetween(getUkDate(eta), getUkDate(etd ?? eta)),
  };
}

/** The first of `bookings` whose note has the name or the ICAO code of `airfield`. */
export function findBookingTo(bookings: Booking[], airfield: Airfield): Booking | undefined {
  const names = [getShortName(airfield).toUpperCase(), airfield.icao];
  return bookings.find(({ note }) =>
    names.some((name) => name && note.toUpperCase().includes(name)),
  );
}
