import { saveImport, undoImport } from './savedImport';
import { buildFlight } from '../../../test/builders';
import { createGuestPhone, restartPhone } from '../../../test/phones';
import { planImport } from '../../utils/logbookImport/importPlan';

function importFlights(phone, flightCount, onProgress = jest.fn()) {
  const flights = Array.from({ length: flightCount }, () => buildFlight());
  const plan = planImport(flights, { flights: [], fleet: [] });
  return saveImport(phone, { plan, fileName: 'logbook.csv' }, onProgress);
}

test('an import reports its progress', async () => {
  const onProgress = jest.fn();

  await importFlights(await createGuestPhone(), 400, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('an import that fails part-way saves nothing', async () => {
  const phone = await createGuestPhone();
  const connection = await phone.services.openConnection();
  const failLaterWrites = () =>
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

  await expect(importFlights(phone, 400, failLaterWrites)).rejects.toThrow('disk full');

  expect((await restartPhone(phone)).logbook.getRecords('flight')).toEqual([]);
});

test('undo removes the imported flights and aircraft', async () => {
  const phone = await createGuestPhone();

  await undoImport(phone.logbook, await importFlights(phone, 2));

  expect(phone.logbook.store.getState().records).toMatchObject({ flight: [], aircraft: [] });
});

test('undo keeps a flight logged since, and its aircraft', async () => {
  const phone = await createGuestPhone();
  const savedImport = await importFlights(phone, 2);
  await phone.logbook.saveRecord('flight', buildFlight({ remarks: 'later' }));

  await undoImport(phone.logbook, savedImport);

  expect(phone.logbook.store.getState().records).toMatchObject({
    flight: [{ remarks: 'later' }],
    aircraft: [{ registration: 'G-TEST' }],
  });
});
