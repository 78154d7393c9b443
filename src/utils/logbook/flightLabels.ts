import { joinDetails, UNKNOWN_VALUE } from '../format/text';
import { t } from '../i18n';
import { countLandings } from './flights';
import type { Flight } from './records';
import { type FindAirfield, getArrival, getDeparture, getRouteEndName } from './routeEnds';

/** `Popham → Sandown`, `Popham circuits` or `Popham local`. */
export function describeRoute(flight: Flight, findAirfield: FindAirfield): string {
  const from = getRouteEndName(getDeparture(flight), findAirfield);
  const to = getRouteEndName(getArrival(flight), findAirfield);
  if (!from && !to)
    return t(
      flight.aircraftClass === 'simulator' ? 'aircraft.classes.simulator' : 'logbook.noRoute',
    );
  if (from === to)
    return t(countLandings(flight) > 1 ? 'logbook.circuits' : 'logbook.local', { airfield: from });
  return t('logbook.route', { from: from || UNKNOWN_VALUE, to: to || UNKNOWN_VALUE });
}

/** `G-ABCD · PA-28 · P1` */
export function describeAircraftAndRole(flight: Flight): string {
  return joinDetails(
    flight.registration,
    flight.aircraftType,
    t(`logbook.capacities.${flight.capacity}`),
  );
}
