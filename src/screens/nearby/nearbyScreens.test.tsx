import { dehydrate, hydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStrip, POPHAM } from '../../../test/airfields';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { HttpError } from '../../../test/server/inMemoryServer';
import { startServer } from '../../../test/server/startServer';
import { queryPersistOptions } from '../../state/api/queryPersistence';

const FORECOURT = {
  id: '1',
  name: 'CROSSWAYS',
  address: null,
  latitude: 51.2,
  longitude: -1.25,
  prices: [{ grade: 'E5', pencePerLitre: '163.9000', updatedAt: null, isPlausible: true }],
};
const PUB = {
  id: 'node/1',
  kind: 'pub',
  name: 'The Plough',
  latitude: 51.2,
  longitude: -1.25,
  openingHours: null,
  phone: '01632 960001',
};
const NO_FILTERS = {
  surface: null,
  maxDistanceNm: null,
  minRunwayLengthM: null,
  maxRunwayLengthM: null,
  facilities: [],
  fuels: [],
  requiresAnyFuel: false,
};

async function pressPophamAction(action) {
  await pressButton('Popham');
  await pressButton('Details');
  await pressButton(action);
}

async function openFoodSearch() {
  await pressPophamAction('Nearby');
  await pressControl('tab', 'Food');
}

/** Copies the persisted queries directly, since the persister's throttle outlives fake timers. */
async function restartOffline({ server, runtime }) {
  const persistedState = dehydrate(runtime.queryClient, queryPersistOptions.dehydrateOptions);
  screen.unmount();
  server.setOffline(true);
  const restartedApp = await renderApp({ server, now: '2027-01-08T15:00:00Z' });
  hydrate(restartedApp.runtime.queryClient, persistedState);
}

function addPub(server) {
  server.addRoute('get', '/hospitality', () => ({
    isSample: false,
    airfields: [{ airfieldId: POPHAM.id, venueCount: 1, venues: [PUB] }],
  }));
}

async function submitDescription(server) {
  await renderApp({ server });
  await screen.findByRole('button', { name: 'Popham' });
  await pressButton('Describe an airfield');
  await fillField('Describe an airfield', 'grass');
  await pressButton('Search');
}

function addInterpretation(server, filters) {
  server.addRoute('post', '/airfield-search/interpretation', () => ({
    filters: { ...NO_FILTERS, ...filters },
    ignoredWords: [],
  }));
}

test.each([
  ['Directions', 'https://maps.apple.com/?daddr=51.2,-1.25&saddr=51.1939,-1.2347'],
  ['Call 01632 960001', 'tel:01632960001'],
])('"%s" on a venue opens %s', async (action, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const server = startServer();
  addPub(server);
  await renderApp({ server });
  await pressPophamAction('Food');

  await pressButton(/The Plough/);
  await pressButton(action);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('aviation fuel is still listed when road prices are unavailable', async () => {
  const server = startServer({ airfields: [{ ...POPHAM, fuels: ['avgas', 'ul91'] }] });
  server.addRoute('get', '/fuel-prices/{airfieldId}', () => {
    throw new HttpError(503, 'fuel_prices_unavailable');
  });

  await renderApp({ server });
  await pressPophamAction('Fuel');

  expect(await screen.findByText('Fuel prices are unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Avgas · UL91')).toBeOnTheScreen();
});

test('fuel prices outlast an offline restart', async () => {
  const server = startServer();
  server.addRoute('get', '/fuel-prices/{airfieldId}', () => ({
    isSample: false,
    checkedAt: '2027-01-08T11:58:00Z',
    forecourts: [FORECOURT],
  }));
  const app = await renderApp({ server });
  await pressPophamAction('Fuel');
  await screen.findByText('Crossways');

  await restartOffline(app);
  await pressPophamAction('Fuel');

  expect(await screen.findByText('Offline – last updated 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Crossways')).toBeOnTheScreen();
});

test('the food search outlasts an offline restart', async () => {
  const server = startServer();
  addPub(server);
  const app = await renderApp({ server });
  await openFoodSearch();
  await screen.findByText('The Plough');

  await restartOffline(app);
  await openFoodSearch();

  expect(await screen.findByText('Offline – last updated 12:00')).toBeOnTheScreen();
  expect(screen.getByText('The Plough')).toBeOnTheScreen();
});

test('a distance without a home or position asks where to start', async () => {
  const server = startServer();
  addInterpretation(server, { maxDistanceNm: 40 });

  await submitDescription(server);

  expect(await screen.findByText('From where?')).toBeOnTheScreen();
});

test('a match shows the runway that was asked for', async () => {
  const runways = [
    ...buildStrip('07/25', { surface: 'asphalt', lengthM: 970 }),
    ...buildStrip('12/30'),
  ];
  const server = startServer({ airfields: [{ ...POPHAM, runways }] });
  addInterpretation(server, { surface: 'grass' });
  server.addRoute('post', '/airfield-search/matches', () => ({ airfieldIds: [POPHAM.id] }));

  await submitDescription(server);

  expect(await screen.findByText('800 m grass')).toBeOnTheScreen();
});

test('a refused description stays in the field', async () => {
  const server = startServer();
  server.addRoute('post', '/airfield-search/interpretation', () => {
    throw new HttpError(429, 'throttled');
  });

  await submitDescription(server);

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Too many tries/);
  expect(screen.getByDisplayValue('grass')).toBeOnTheScreen();
});
