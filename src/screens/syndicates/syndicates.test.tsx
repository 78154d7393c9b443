import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAircraft, buildFlight } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { startServer } from '../../../test/server/startServer';
import { buildCharge, buildSyndicate } from '../../../test/syndicates';
import { queueCharge } from '../../state/syndicates/charges';
import { useSyndicateStore } from '../../state/syndicates/syndicateStore';

const TODAY = '2027-01-08';

async function renderAsMember({ tab = 'Logbook', flight = [buildFlight()], charges = [] } = {}) {
  const server = startServer();
  const data = Object.assign(server.syndicateData, { syndicates: [buildSyndicate()], charges });
  const records = { aircraft: [buildAircraft()], flight };
  const { runtime } = await renderApp({ server, tab, records, isSignedIn: true });
  return { data, logbook: runtime.logbook };
}

async function openScreen(screenName, params, server = startServer()) {
  const { services } = await renderApp({ server, isSignedIn: true });
  act(() => services.notifications.pressNotification({ target: { screen: screenName, params } }));
}

async function fillNewFlight() {
  await pressButton('Add a flight');
  await pressButton('To');
  await pressButton('Popham');
  await fillField('Off blocks', '0905');
  await fillField('On blocks', '1030');
}

async function saveFlight(label = 'Save flight') {
  await pressButton(label);
  await screen.findByText('Flight saved');
}

test('a flight in the shared aircraft is not saved without the tacho', async () => {
  const { logbook } = await renderAsMember();
  await fillNewFlight();

  await pressButton('Save flight');
  await screen.findByText('Enter a reading, like 3412.6');

  expect(logbook.getRecords('flight')).toHaveLength(1);
});

test('a gap after the last reading is pointed out', async () => {
  await renderAsMember();
  await pressButton('Add a flight');

  await fillField('Tacho start', '100.4');

  expect(await screen.findByText(/gap of 0.4 h after the last reading, 100.0/)).toBeOnTheScreen();
});

test('a second leg joins the flight that is already logged', async () => {
  const flight = [buildFlight({ date: TODAY, syndicateFlightId: 'charge' })];
  const { logbook } = await renderAsMember({ flight, charges: [buildCharge()] });
  await fillNewFlight();

  await pressButton(/^Log as/);
  await pressControl('radio', /^Part of 100.0 → 101.2/);
  await saveFlight();

  expect(logbook.getRecords('flight').map((leg) => leg.syndicateFlightId)).toEqual([
    'charge',
    'charge',
  ]);
});

test('editing a logbook-only entry does not bill it', async () => {
  const flight = [buildFlight({ date: TODAY, meterStart: '100.00', meterEnd: '101.00' })];
  const { logbook } = await renderAsMember({ flight });
  await pressButton(/Popham → Sandown/);
  await pressButton('Edit flight');
  await screen.findByText('Logbook only');

  await saveFlight();

  expect(logbook.getRecords('flight')[0].syndicateFlightId).toBeNull();
});

test('signing out warns of a flight that the syndicate has not received', async () => {
  await queueCharge({ ...buildCharge(), syndicateId: 'left' });
  await renderAsMember({ tab: 'Account', flight: [buildFlight({ syndicateFlightId: 'charge' })] });

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change hasn’t been backed up/)).toBeOnTheScreen();
});

test('the legs of a day out are logged as one syndicate flight', async () => {
  const flight = [buildFlight({ date: TODAY, fuelCostGbp: '40.00' }), buildFlight({ date: TODAY })];
  const { data, logbook } = await renderAsMember({ tab: 'Plans', flight });
  await waitFor(() => expect(useSyndicateStore.getState().syndicates).toHaveLength(1));
  await pressButton('Syndicates');
  await pressControl('tab', 'Flights');
  await pressButton('Log flight');
  await pressButton(/8 Jan 2027/);

  await fillField('Tacho end', '101.2');
  await saveFlight();

  await waitFor(() => expect(data.charges).toMatchObject([{ costGbp: '140.00' }]));
  const expectedLeg = { syndicateFlightId: data.charges[0].id, blockMinutes: 60 };
  expect(logbook.getRecords('flight')).toMatchObject([expectedLeg, expectedLeg]);
});

test('a listed flight opens without signal', async () => {
  const server = startServer();
  server.syndicateData.syndicates = [buildSyndicate()];
  const flight = { ...buildCharge(), pilot: { id: 'ben', name: 'Ben' }, billing: null };
  server.addRoute('get', '/syndicates/{syndicateId}/flights', () => ({ results: [flight] }));
  await openScreen('Syndicate', { syndicateId: 'syndicate' }, server);
  await pressControl('tab', 'Flights');
  await screen.findByText('Ben');
  server.setOffline(true);

  await pressButton(/Ben/);
  await screen.findByText(/^Offline/);

  expect(screen.getByText('Fuel added')).toBeOnTheScreen();
});

test('a correction to a date before a rate change shows the former rate', async () => {
  const formerRates = [{ hourlyRateGbp: '100.00', lastDate: '2027-01-05' }];
  const syndicate = buildSyndicate({ formerRates });
  await openScreen('SyndicateCorrection', { syndicate, charge: buildCharge() });

  await pressButton('Date 8 Jan 2027');
  await fillField('Date picker', '2027-01-05');

  expect(await screen.findByText('£80.00')).toBeOnTheScreen();
});

test('a booking keeps its length when its start date moves', async () => {
  const period = { startsAt: '2027-01-09T10:00:00Z', endsAt: '2027-01-10T16:00:00Z' };
  await openScreen('BookingForm', { syndicate: buildSyndicate(), period });

  await pressButton('From 9 Jan 2027');
  await fillField('Date picker', '2027-01-16');

  expect(await screen.findByRole('button', { name: 'Until 17 Jan 2027' })).toBeOnTheScreen();
});
