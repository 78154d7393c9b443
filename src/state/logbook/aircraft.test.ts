import { listFlightCorrections } from './aircraft';
import { buildAircraft, buildFlight } from '../../../test/builders';
import { createGuestPhone } from '../../../test/phones';

/** The corrected flights after `aircraftChanges` are made to a C152 of class SEP. */
async function listCorrectedFlights(flightValues, aircraftChanges) {
  const { logbook } = await createGuestPhone();
  const aircraft = buildAircraft();
  await logbook.saveRecord('aircraft', aircraft);
  await logbook.saveRecord('flight', buildFlight(flightValues));
  return listFlightCorrections(logbook, { ...aircraft, ...aircraftChanges }).map(
    ({ record }) => record,
  );
}

test('a new rate changes no past flight', async () => {
  expect(
    await listCorrectedFlights({ hourlyRateGbp: '150.00' }, { hourlyRateGbp: '175.00' }),
  ).toEqual([]);
});

test.each(['sep', null])(
  'a corrected class reaches a flight of class %s',
  async (aircraftClass) => {
    expect(await listCorrectedFlights({ aircraftClass }, { aircraftClass: 'tmg' })).toMatchObject([
      { aircraftClass: 'tmg' },
    ]);
  },
);

test.each(['simulator', 'sepSea'])(
  'a flight logged as %s keeps that class',
  async (aircraftClass) => {
    expect(await listCorrectedFlights({ aircraftClass }, { aircraftClass: 'tmg' })).toEqual([]);
  },
);

test('a flight logged with another type keeps that type', async () => {
  expect(await listCorrectedFlights({ aircraftType: 'C150' }, { aircraftType: 'F152' })).toEqual(
    [],
  );
});
