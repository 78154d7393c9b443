/** Fills in a logbook entry from a recording. */

import { formatLegTimes, type Leg, listIntermediateLandings, listLandings } from './legs';
import type { Sample } from './samples';
import { findSiteAt } from './sites';
import type { Airfield } from '../airfields/types';
import type { FlightFormValues } from '../flightForm/formValues';
import { padNumber } from '../format/numbers';
import type { Coordinates } from '../geo/coordinates';
import { countLandings } from '../logbook/flights';
import { computeNightFigures, isNight } from '../logbook/night';
import type { Flight } from '../logbook/records';
import { createRouteEnd, type RouteEnd } from '../logbook/routeEnds';
import { countMinutesBetween, formatIsoInstant } from '../time/clockTimes';
import { getUtcDate, MS_PER_MINUTE } from '../time/plainDates';

function formatWholeMinute(timestampMs: number): string {
  return formatIsoInstant(Math.floor(timestampMs / MS_PER_MINUTE) * MS_PER_MINUTE);
}

function formatDegreesMinutes(angleDeg: number, digitCount: number): string {
  const minutes = Math.round(Math.abs(angleDeg) * 60);
  return padNumber(Math.floor(minutes / 60), digitCount) + padNumber(minutes % 60, 2);
}

/** As a flight plan names a place without a code: `5112N 00114W`. */
function formatPosition({ latitude, longitude }: Coordinates): string {
  const latitudeText = formatDegreesMinutes(latitude, 2) + (latitude < 0 ? 'S' : 'N');
  const longitudeText = formatDegreesMinutes(longitude, 3) + (longitude < 0 ? 'W' : 'E');
  return `${latitudeText} ${longitudeText}`;
}

function nameSite(site: Airfield | Sample | null): RouteEnd {
  if (site && 'id' in site) return createRouteEnd(site);
  return { text: site ? formatPosition(site) : '', airfieldId: null };
}

function countAtNight(events: Sample[]): number {
  return events.filter((event) => isNight(event.timestampMs, event)).length;
}

/** The first take-off and the last landing count even if they were not recorded. */
function countMovements(leg: Leg): Pick<Flight, `${'day' | 'night'}${'Takeoff' | 'Landing'}Count`> {
  const touchAndGoes = listIntermediateLandings(leg);
  const totalCount = touchAndGoes.length + 1;
  const nightTakeoffCount = countAtNight(touchAndGoes.concat(leg.takeoff ?? []));
  const nightLandingCount = countAtNight(listLandings(leg));
  return {
    nightTakeoffCount,
    nightLandingCount,
    dayTakeoffCount: totalCount - nightTakeoffCount,
    dayLandingCount: totalCount - nightLandingCount,
  };
}

/** Leaves the costs null, for the form to compute. */
export function applyLeg(draft: Flight, leg: Leg, airfields: Airfield[]): Flight {
  const from = findSiteAt(airfields, leg.takeoff) ?? leg.takeoff;
  const to =
    findSiteAt<Airfield | Sample>(from ? [...airfields, from] : airfields, leg.landing) ??
    leg.landing;
  const departure = nameSite(from);
  const arrival = nameSite(to);
  const flight = {
    ...draft,
    ...formatLegTimes(leg, formatWholeMinute),
    ...countMovements(leg),
    date: getUtcDate(leg.startMs),
    departure: departure.text,
    departureAirfieldId: departure.airfieldId,
    arrival: arrival.text,
    arrivalAirfieldId: arrival.airfieldId,
  };

  const { offBlocksAt, onBlocksAt } = flight;
  if (!from || !to || !offBlocksAt || !onBlocksAt) return flight;
  const route = { ...flight, from, to, offBlocksAt, onBlocksAt, takeoffCount: 0, landingCount: 0 };
  return {
    ...flight,
    blockMinutes: countMinutesBetween(offBlocksAt, onBlocksAt),
    nightMinutes: computeNightFigures(route).nightMinutes,
  };
}

/** The form's counts after a touch-and-go at `sample` is added to `flight` or removed from it. */
export function changeLandingCount(
  flight: Flight,
  sample: Sample,
  change: 1 | -1,
): Partial<FlightFormValues> {
  const applyChange = (count: number): number => Math.max(0, count + change);
  return {
    landingCount: applyChange(countLandings(flight)),
    ...(isNight(sample.timestampMs, sample) && {
      nightTakeoffCount: applyChange(flight.nightTakeoffCount),
      nightLandingCount: applyChange(flight.nightLandingCount),
    }),
  };
}

/** For a flight with no recorded movement, whose block times are the pilot's own two taps. */
export function applyStampedTimes(draft: Flight, startMs: number, endMs: number): Flight {
  return {
    ...draft,
    date: getUtcDate(startMs),
    offBlocksAt: formatWholeMinute(startMs),
    onBlocksAt: formatWholeMinute(endMs),
    blockMinutes: countMinutesBetween(startMs, endMs),
  };
}
