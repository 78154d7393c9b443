import { getShortName } from '../airfields/names';
import type { Airfield } from '../airfields/types';
import { groupBy } from '../collections';
import type { Flight } from './records';

/** A flight's departure or arrival: any text, linked to the guide when it was picked from it. */
export interface RouteEnd {
  text: string;
  airfieldId: string | null;
}

export type FindAirfield = (end: RouteEnd) => Airfield | undefined;

export function getDeparture(flight: Flight): RouteEnd {
  return { text: flight.departure, airfieldId: flight.departureAirfieldId };
}

export function getArrival(flight: Flight): RouteEnd {
  return { text: flight.arrival, airfieldId: flight.arrivalAirfieldId };
}

export function createRouteEnd(airfield: Airfield): RouteEnd {
  return { text: airfield.icao ?? getShortName(airfield), airfieldId: airfield.id };
}

/** Matches by ID, or else by an ICAO code or a name that only one airfield has. */
export function createAirfieldFinder(airfields: Airfield[]): FindAirfield {
  const airfieldsById = new Map(airfields.map((airfield) => [airfield.id, airfield]));
  const airfieldsByCode = groupBy(airfields, (airfield) => airfield.icao);
  const airfieldsByName = groupBy(airfields, (airfield) => getShortName(airfield).toUpperCase());
  return ({ text, airfieldId }) => {
    const key = text.toUpperCase();
    const matches = airfieldsByCode.get(key) ?? airfieldsByName.get(key);
    return airfieldsById.get(airfieldId ?? '') ?? (matches?.length === 1 ? matches[0] : undefined);
  };
}

export function getRouteEndName(end: RouteEnd, findAirfield: FindAirfield): string {
  const airfield = findAirfield(end);
  return airfield ? getShortName(airfield) : end.text;
}
