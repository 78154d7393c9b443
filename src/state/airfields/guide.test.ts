import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { syncGuide, useAirfields } from './guide';
import { buildAirfield, OXFORD, POPHAM, SANDOWN } from '../../../test/airfields';
import { createSignedInPhone, restartPhone } from '../../../test/phones';
import { addAirfieldRoutes } from '../../../test/server/airfieldRoutes';
import { startServer } from '../../../test/server/startServer';
import { signOut } from '../account/accountActions';

const PRIVATE_STRIP = buildAirfield({ name: 'Hidden Meadow', isPrivate: true });

async function createSyncedPhone(airfields) {
  const server = startServer({ airfields });
  const phone = await createSignedInPhone();
  await syncGuide(phone);
  return { server, phone };
}

function getAirfields() {
  return renderHook(useAirfields).result.current;
}

test('changes replace and remove only the airfields that they name', async () => {
  const { server, phone } = await createSyncedPhone([POPHAM, SANDOWN, OXFORD]);
  const edited = { ...POPHAM, elevationFt: 560 };
  server.addRoute('get', '/airfields', () => ({
    version: 999,
    isComplete: false,
    airfields: [edited],
    removedIds: [SANDOWN.id],
  }));

  await syncGuide(phone);

  expect(getAirfields()).toEqual([OXFORD, edited]);
});

test('a complete guide with an older version replaces the stored one', async () => {
  const { server, phone } = await createSyncedPhone([POPHAM, SANDOWN]);
  server.addRoute('get', '/airfields', ({ params }) => ({
    version: Number(params.sinceVersion) - 1,
    isComplete: true,
    airfields: [POPHAM],
    removedIds: [],
  }));

  await syncGuide(phone);

  expect(getAirfields()).toEqual([POPHAM]);
});

test('an interrupted download leaves the stored guide whole', async () => {
  const { server, phone } = await createSyncedPhone([POPHAM, SANDOWN]);
  addAirfieldRoutes(server, [OXFORD]);
  server.interceptRequest = async (sendRequest) => {
    const response = await sendRequest();
    return new Response((await response.text()).slice(0, -20), { headers: response.headers });
  };

  await expect(syncGuide(phone)).rejects.toThrow();
  await restartPhone(phone);

  expect(getAirfields()).toEqual([POPHAM, SANDOWN]);
});

test('a private airfield outlasts a restart', async () => {
  const { phone } = await createSyncedPhone([PRIVATE_STRIP]);

  await syncGuide(await restartPhone(phone));

  expect(getAirfields()).toEqual([PRIVATE_STRIP]);
});

test('signing out removes private airfields from memory and storage', async () => {
  const { phone } = await createSyncedPhone([POPHAM, PRIVATE_STRIP]);

  await signOut(phone);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(getAirfields()).toEqual([POPHAM]);
  expect(JSON.stringify(storedEntries)).not.toContain('Hidden Meadow');
});

test('a private airfield that arrives after sign-out is discarded', async () => {
  const { server, phone } = await createSyncedPhone([POPHAM]);
  server.addRoute('get', '/airfields/private', async () => {
    await signOut(phone);
    return { digest: 'late', airfields: [PRIVATE_STRIP] };
  });

  await syncGuide(phone);

  expect(getAirfields()).toEqual([POPHAM]);
});
