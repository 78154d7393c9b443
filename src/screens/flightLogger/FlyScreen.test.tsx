import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { planTaxi } from '../../../dev/services/replay/sampleFlight';
import { buildAircraft } from '../../../test/builders';
import { signInPhone } from '../../../test/phones';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { startServer } from '../../../test/server/startServer';
import { createTestServices } from '../../../test/services';
import { buildSyndicate } from '../../../test/syndicates';
import {
  buildTrack,
  DAY_OUT,
  FARM_STRIP,
  OUTBOUND_FLIGHT,
  planDeparture,
  planLocalFlight,
  planTouchAndGo,
} from '../../../test/tracks';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function openFlyTab(locationStatus, server = startServer()) {
  const services = createTestServices();
  services.location.getStatus.mockResolvedValue(locationStatus);
  return renderApp({ tab: 'Fly', server, services, records: { aircraft: [buildAircraft()] } });
}

async function recordFlight(segments, server = startServer()) {
  const { runtime } = await openFlyTab('full', server);
  await screen.findByText('Finding GPS');
  await pressButton('Start flight');
  await screen.findByText('Recording · G-TEST');
  await act(() => runtime.locationSubscription.deliverFixes(buildTrack(segments)));
  return runtime;
}

async function saveFlight() {
  await pressButton('Save to logbook');
  await screen.findByRole('heading', { name: 'Logbook' });
}

test('location is explained before it is requested', async () => {
  const { services } = await openFlyTab('undetermined');

  await screen.findByText(/Chocks uses your location/);

  expect(services.location.requestUpgrade).not.toHaveBeenCalled();
});

test.each([
  ['denied', 'Location isn’t allowed', 'Open Settings'],
  ['switchedOff', 'Location is switched off', 'Open Settings'],
  ['approximate', 'Precise location is off', 'Open Settings'],
  ['foregroundOnly', 'Allow location all the time', 'Allow'],
])('%s location has a way forward', async (status, title, actionLabel) => {
  const { services } = await openFlyTab(status);
  await screen.findByText(title);
  services.location.getStatus.mockResolvedValue('full');

  await pressButton(actionLabel);
  await screen.findByText('Finding GPS');

  expect(services.location.requestUpgrade).toHaveBeenCalledWith(status);
});

test('block times can be stamped without GPS', async () => {
  await openFlyTab('denied');
  await pressButton('Off blocks now');
  await screen.findByText('Off blocks 12:00 Z');

  jest.setSystemTime(new Date('2027-01-08T12:50:00Z'));
  await pressButton('On blocks now');

  expect(await screen.findByText('Flight time 0:50')).toBeOnTheScreen();
});

test('two taps save a recorded flight', async () => {
  const { logbook } = await recordFlight(OUTBOUND_FLIGHT);

  await pressButton('End flight');
  await saveFlight();

  expect(logbook.getRecords('flight')).toMatchObject([
    {
      date: '2026-08-10',
      registration: 'G-TEST',
      departure: 'EGHP',
      arrival: 'EGHN',
      blockMinutes: 31,
      dayLandingCount: 1,
      aircraftCostGbp: '77.50',
      trackId: expect.any(String),
    },
  ]);
});

test('a recorded flight in a shared aircraft reaches the syndicate', async () => {
  const server = startServer();
  server.syndicateData.syndicates.push(buildSyndicate());
  const runtime = await recordFlight(OUTBOUND_FLIGHT, server);
  await act(() => signInPhone(runtime));

  await pressButton('End flight');
  await fillField('Tacho end', '100.4');
  await saveFlight();

  await waitFor(() => expect(server.syndicateData.charges).toMatchObject([{ costGbp: '60.00' }]));
});

test('a day out is saved as one entry a leg', async () => {
  const { logbook } = await recordFlight(DAY_OUT);

  await pressButton('End flight');
  await pressButton('Save to logbook');
  await screen.findByText('Leg 2 of 2');
  await saveFlight();

  expect(logbook.getRecords('flight').map(({ arrival }) => arrival)).toEqual(['EGHP', 'EGHN']);
});

test('the answer about an uncertain contact sets the landings', async () => {
  const { logbook } = await recordFlight(planLocalFlight(planTouchAndGo(FARM_STRIP)));
  await pressButton('End flight');

  await pressControl('tab', 'Didn’t land');
  await saveFlight();

  expect(logbook.getRecords('flight')[0].dayLandingCount).toBe(1);
});

test('a recording without a take-off says so', async () => {
  await recordFlight(planTaxi(120));

  await pressButton('End flight');

  expect(await screen.findByText('No take-off recorded')).toBeOnTheScreen();
});

test('an undetected flight is saved with its movement times and track', async () => {
  const { logbook } = await recordFlight([{ durationS: 60 }, ...planTaxi(300), { durationS: 600 }]);
  await pressButton('End flight');

  await pressButton('Log it anyway');
  await saveFlight();

  expect(logbook.getRecords('flight')).toMatchObject([
    {
      departure: 'EGHP',
      arrival: 'EGHP',
      offBlocksAt: '2026-08-10T10:01:00Z',
      takeoffAt: null,
      landingAt: null,
      onBlocksAt: '2026-08-10T10:05:00Z',
      trackId: expect.any(String),
    },
  ]);
});

test('closing the review keeps the recording', async () => {
  await recordFlight(OUTBOUND_FLIGHT);
  await pressButton('End flight');
  await screen.findByText('Save to logbook');

  await pressButton('Close');

  expect(await screen.findByText('Flight not saved yet')).toBeOnTheScreen();
});

test('ending in the air asks first', async () => {
  await recordFlight(planDeparture());

  await pressButton('End flight');

  expect(await screen.findByText('End the flight in the air?')).toBeOnTheScreen();
});

test('discarding asks first', async () => {
  await recordFlight(planDeparture());

  await pressButton('Flight options');
  await pressButton('Discard recording');

  expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen();
});

test('a loss of GPS is shown', async () => {
  await recordFlight(planDeparture());

  await act(() => jest.advanceTimersByTimeAsync(17_000));

  expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
});

test('a loss of GPS restarts the location updates', async () => {
  const { services } = await recordFlight(planDeparture());

  await act(() => jest.advanceTimersByTimeAsync(17_000));

  await waitFor(() => expect(services.location.startUpdates).toHaveBeenCalledTimes(2));
});

test('the screen stays awake only on request', async () => {
  await recordFlight([]);
  await pressButton('Flight options');
  expect(useKeepAwake).not.toHaveBeenCalled();

  fireEvent(await screen.findByLabelText('Keep the screen on'), 'valueChange', true);

  expect(useKeepAwake).toHaveBeenCalled();
});
