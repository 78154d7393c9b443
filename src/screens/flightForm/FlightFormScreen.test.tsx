import { act, screen } from '@testing-library/react-native';

import { buildAircraft, buildFlight } from '../../../test/builders';
import { createSignedInPhone } from '../../../test/phones';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { startServer } from '../../../test/server/startServer';

async function openForm(records = {}) {
  const app = await renderApp({
    tab: 'Logbook',
    records: { aircraft: [buildAircraft()], flight: [buildFlight()], ...records },
  });
  await pressButton('Add a flight');
  return app;
}

async function fillUsualFlight() {
  await pressButton('To');
  await pressButton('Popham');
  await fillField('Off blocks', '0905');
  await fillField('On blocks', '0955');
}

test('a new flight continues from the last aircraft and arrival', async () => {
  const { runtime } = await openForm();

  await fillUsualFlight();
  await pressButton('Save flight');
  await screen.findByText('Flight saved');

  expect(runtime.logbook.getRecords('flight')[0]).toMatchObject({
    date: '2027-01-08',
    registration: 'G-TEST',
    departure: 'EGHN',
    arrival: 'EGHP',
    blockMinutes: 50,
    aircraftCostGbp: '125.00',
  });
});

test('P/UT reveals the last instructor', async () => {
  await openForm({
    flight: [
      buildFlight(),
      buildFlight({ date: '2026-01-01', capacity: 'put', captain: 'J Smith' }),
    ],
  });

  await pressControl('tab', 'P/UT');

  expect(await screen.findByLabelText('Instructor')).toHaveDisplayValue('J Smith');
});

test('changing P/UT to P1/S keeps the name', async () => {
  await openForm({ flight: [buildFlight({ capacity: 'put', captain: 'J Smith' })] });

  await pressControl('tab', 'More');
  await pressControl('radio', /^P1\/S/);

  expect(await screen.findByLabelText('Examiner')).toHaveDisplayValue('J Smith');
});

test('a recent strip that the guide lacks is found by part of its name', async () => {
  await openForm({ flight: [buildFlight({ departure: 'Home Farm' })] });
  await pressButton('To');

  await fillField('Name, code or any place', 'home');

  expect(await screen.findByRole('button', { name: 'Home Farm' })).toBeOnTheScreen();
});

test('the tacho starts at its last reading', async () => {
  await openForm({
    aircraft: [buildAircraft({ rateBasis: 'tacho' })],
    flight: [buildFlight({ meterEnd: '3412.60' })],
  });

  expect(await screen.findByLabelText('Tacho start')).toHaveDisplayValue('3412.6');
});

test('leaving a changed form asks first', async () => {
  await openForm();

  await fillField('Off blocks', '0905');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the input', async () => {
  const { services } = await openForm();
  jest.spyOn(await services.openConnection(), 'runAsync').mockRejectedValue(new Error('Disk full'));

  await fillUsualFlight();
  await pressButton('Save flight');
  await screen.findByText(/couldn’t be saved on this phone/);

  expect(screen.getByLabelText('On blocks')).toHaveDisplayValue('09:55');
});

test('the form opens although the first download of the logbook has failed', async () => {
  const server = startServer();
  server.interceptRequest = (sendRequest, request) =>
    request.url.includes('/logbook/') ? Promise.reject(new TypeError('Offline')) : sendRequest();
  await renderApp({ server, tab: 'Logbook', isSignedIn: true });
  await screen.findByText('Your logbook hasn’t downloaded');

  await pressButton('Add a flight');

  expect(await screen.findByRole('button', { name: 'Save flight' })).toBeOnTheScreen();
});

test('a flight that another phone changes during an edit keeps both versions', async () => {
  const flight = buildFlight();
  const { runtime } = await renderApp({
    tab: 'Logbook',
    isSignedIn: true,
    records: { flight: [flight] },
  });
  await pressButton(/G-TEST · C152/);
  await pressButton('Edit flight');
  await fillField('Flight time', '1:10');

  await act(async () => {
    await runtime.logbookSync.syncLogbook();
    const otherPhone = await createSignedInPhone();
    await otherPhone.logbookSync.syncLogbook();
    await otherPhone.logbook.saveRecord('flight', { ...flight, remarks: 'Bumpy' });
    await otherPhone.logbookSync.syncLogbook();
    await runtime.logbookSync.syncLogbook();
  });
  await pressButton('Save flight');
  await screen.findByText('Flight saved');

  expect(runtime.logbook.getStoredRecord(flight.id)).toMatchObject({
    record: { blockMinutes: 70 },
    sync: { status: 'conflict', serverChange: { record: { remarks: 'Bumpy' } } },
  });
});
