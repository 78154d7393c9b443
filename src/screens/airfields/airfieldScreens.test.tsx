import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStrip, OXFORD, POPHAM, SANDOWN } from '../../../test/airfields';
import { buildFlight } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { VALID_CODE } from '../../../test/server/accountRoutes';
import { addAirfieldRoutes } from '../../../test/server/airfieldRoutes';
import { startServer } from '../../../test/server/startServer';
import { createTestServices } from '../../../test/services';

const SEARCH_LABEL = 'Airfield name or ICAO code';
const DETAILED_POPHAM = {
  ...POPHAM,
  overheadJoin: 'allowed',
  phone: '01632 960100',
  facilities: ['cafe'],
  runways: [
    ...buildStrip('08/26', { circuitDirection: 'left' }),
    ...buildStrip('03/21', { circuitDirection: 'right', isClosed: true }),
  ],
  frequencies: [
    { label: 'Popham Radio', mhz: '129.805', confirmedOn: '2027-01-02' },
    { label: 'SafetyCom', mhz: '135.480', confirmedOn: null },
  ],
};

async function openMap({ homeId = null, ...options } = {}) {
  const server = startServer();
  const myAirfields = addAirfieldRoutes(server, [DETAILED_POPHAM, SANDOWN, OXFORD], { homeId });
  return { ...(await renderApp({ server, ...options })), myAirfields };
}

async function openPopham(options = {}) {
  const app = await openMap(options);
  await pressButton('Popham');
  await pressButton('Details');
  return app;
}

async function completeSignIn() {
  await fillField('Email address', 'amy@example.com');
  await pressButton('Email me a code');
  await fillField('Six-digit code', VALID_CODE);
}

test('a filter chip hides the pins that are not known to match', async () => {
  await openMap();
  await screen.findByRole('button', { name: 'Sandown' });

  await pressControl('checkbox', 'Café');

  expect(screen.getByRole('button', { name: /Popham|Sandown|Oxford/ })).toHaveAccessibleName(
    'Popham',
  );
});

test('Show on map clears a filter that would hide the airfield', async () => {
  await openMap();
  await pressControl('checkbox', 'Café');
  await pressButton(SEARCH_LABEL);
  fireEvent.changeText(await screen.findByPlaceholderText(SEARCH_LABEL), 'sandown');
  await pressButton(/^Sandown/);

  await pressButton('Show on map');

  expect(await screen.findByRole('checkbox', { name: 'Café' })).not.toBeChecked();
});

test('a typed name outlasts a visit to another search tab', async () => {
  await openMap();
  await pressButton(SEARCH_LABEL);
  fireEvent.changeText(await screen.findByPlaceholderText(SEARCH_LABEL), 'sandown');

  await pressControl('tab', 'Range');
  await pressControl('tab', 'Name');

  expect(await screen.findByDisplayValue('sandown')).toBeOnTheScreen();
});

test('a refused position offers Settings', async () => {
  await openMap();

  await pressButton('My position');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('range search lists what is within range of home, with distance and bearing', async () => {
  await openMap({ isSignedIn: true, homeId: POPHAM.id });
  await pressButton(SEARCH_LABEL);
  await pressControl('tab', 'Range');

  fireEvent(await screen.findByLabelText('Range'), 'valueChange', 35);

  expect(await screen.findByRole('button', { name: /°T/ })).toHaveTextContent(
    /^Sandown.*33 nm176°T$/,
  );
});

test('an airfield at the phone’s position has no bearing', async () => {
  const services = createTestServices();
  services.location.getAccess.mockResolvedValue('granted');
  services.location.getCurrentFix.mockResolvedValue({ latitude: 51.1939, longitude: -1.2347 });
  await openMap({ services });
  await pressButton(SEARCH_LABEL);

  await pressControl('tab', 'Range');

  expect(await screen.findByRole('button', { name: /EGHP/ })).toHaveTextContent(/0\.0 nm$/);
});

test('each frequency says whether the airfield confirmed it', async () => {
  await openPopham();

  expect(await screen.findByText('Confirmed by the airfield, 2 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Not confirmed by the airfield')).toBeOnTheScreen();
});

test('a summer sunset is shown in UK time', async () => {
  await openPopham({ now: '2027-06-21T12:00:00Z' });

  expect(await screen.findByLabelText('Sunset 21:24')).toBeOnTheScreen();
});

test('Call dials the airfield', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openPopham();

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:01632960100');
});

test('only real arrivals count as visits', async () => {
  const flights = [
    { arrival: 'EGHP' },
    { arrival: 'EGHN' },
    { arrival: 'EGHP', aircraftClass: 'simulator' },
  ];
  await openPopham({ records: { flight: flights.map(buildFlight) } });

  expect(await screen.findByText('1 visit')).toBeOnTheScreen();
});

test('a circuit without a height says so', async () => {
  await openPopham();

  expect(await screen.findByRole('button', { name: /^Runway 26/ })).toHaveTextContent(
    /Left handHeight unknown$/,
  );
});

test('the join opens on the tapped runway and marks it closed', async () => {
  await openPopham();

  await pressButton(/^03\/21/);

  expect(await screen.findByText('Runway 03 is closed')).toBeOnTheScreen();
});

test('a guest’s favourite is added once they have signed in', async () => {
  const { myAirfields } = await openPopham();

  await pressButton('Add to favourites');
  await completeSignIn();

  await waitFor(() => expect(myAirfields.favouriteIds).toEqual([POPHAM.id]));
});

test('a home that a guest set and removed leaves the account’s home alone', async () => {
  const { myAirfields } = await openPopham({ homeId: OXFORD.id });
  await pressButton('Set as home');
  await pressButton('Remove as home');

  await pressButton('Add to favourites');
  await completeSignIn();

  await waitFor(() => expect(myAirfields.favouriteIds).toEqual([POPHAM.id]));
  expect(myAirfields.homeId).toBe(OXFORD.id);
});

test('a home set offline reaches the server at the next sync', async () => {
  const { server, runtime, myAirfields } = await openPopham({ isSignedIn: true });
  server.setOffline(true);
  await pressButton('Set as home');
  await act(() => jest.advanceTimersByTimeAsync(100));

  server.setOffline(false);
  await act(() => runtime.queryClient.invalidateQueries());

  expect(myAirfields.homeId).toBe(POPHAM.id);
});

test('an earlier position leaves the map when the phone cannot get a fix', async () => {
  const services = createTestServices();
  services.location.getAccess.mockResolvedValue('granted');
  services.location.getCurrentFix.mockResolvedValueOnce({ latitude: 51, longitude: -1 });
  await openMap({ services });
  await screen.findByRole('img', { name: 'My position' });

  await pressButton('My position');

  await waitFor(() => expect(screen.queryByRole('img', { name: 'My position' })).toBeNull());
});
