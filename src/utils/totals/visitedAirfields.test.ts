import { listVisitedAirfields } from './visitedAirfields';
import { POPHAM, SANDOWN } from '../../../test/airfields';
import { buildFlight } from '../../../test/builders';
import { createAirfieldFinder } from '../logbook/routeEnds';

function countVisits(flightValues) {
  const visits = listVisitedAirfields(
    flightValues.map(buildFlight),
    createAirfieldFinder([POPHAM, SANDOWN]),
  );
  return visits.map(({ name, flights }) => [name, flights.length]);
}

test('a local flight is one visit, whether logged by code or by name', () => {
  expect(countVisits([{ departure: 'EGHP', arrival: 'popham' }])).toEqual([['Popham', 1]]);
});

test('a strip that the guide lacks is ranked with the others', () => {
  expect(countVisits([{ arrival: 'Home Farm' }, { departure: 'home farm', arrival: '' }])).toEqual([
    ['Home Farm', 2],
    ['Popham', 1],
  ]);
});

test('a simulator session visits nowhere', () => {
  expect(countVisits([{ aircraftClass: 'simulator' }])).toEqual([]);
});
