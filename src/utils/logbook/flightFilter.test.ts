import { filterFlights } from './flightFilter';
import { createAirfieldFinder } from './routeEnds';
import { POPHAM, SANDOWN } from '../../../test/airfields';
import { buildFlight } from '../../../test/builders';

const lesson = buildFlight({
  date: '2026-03-01',
  registration: 'G-ABCD',
  capacity: 'put',
  remarks: 'Steep turns',
});
const localFlight = buildFlight({ date: '2026-03-02', arrival: 'EGHP' });

test.each([
  { text: 'gabcd' },
  { text: 'sandown' },
  { text: ' TURNS steep ' },
  { period: { startDate: '2026-03-01', endDate: '2026-03-01' } },
  { registration: 'G-ABCD' },
  { capacity: 'put' },
  { airfieldName: 'Sandown' },
])('%j selects only the matching flight', (filter) => {
  expect(
    filterFlights(
      [localFlight, lesson],
      { text: '', ...filter },
      createAirfieldFinder([POPHAM, SANDOWN]),
    ),
  ).toEqual([lesson]);
});
