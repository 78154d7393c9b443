import AsyncStorage from '@react-native-async-storage/async-storage';

import { queueCharge } from './charges';
import { logEntries } from './flights';
import { useSyndicateStore } from './syndicateStore';
import { getUnsentCharges, syncCharges } from './syndicateSync';
import { buildFlight } from '../../../test/builders';
import { createSignedInPhone } from '../../../test/phones';
import { startServer } from '../../../test/server/startServer';
import { buildCharge, buildSyndicate } from '../../../test/syndicates';
import { signOut } from '../account/accountActions';
import { hydratePersistedStores } from '../persistedStore';

async function createPhoneWithLoggedEntry(charge = buildCharge()) {
  const server = startServer();
  server.syndicateData.syndicates.push(buildSyndicate());
  const phone = await createSignedInPhone();
  await logEntries(phone.logbook, [buildFlight({ id: 'entry' })], charge);
  return { server, phone };
}

function runAfterNextResponse(server, action) {
  server.interceptRequest = async (sendRequest) => {
    server.setOffline(false);
    const response = await sendRequest();
    await action();
    return response;
  };
}

test('a flight logged without signal is sent when signal returns', async () => {
  const { server, phone } = await createPhoneWithLoggedEntry();
  server.setOffline(true);
  await expect(syncCharges(phone)).rejects.toMatchObject({ code: 'offline' });

  server.setOffline(false);
  await syncCharges(phone);

  expect(useSyndicateStore.getState()).toMatchObject({
    charges: [{ costGbp: '140.00' }],
    queuedCharges: [],
  });
});

test('a flight whose entry was deleted is not sent', async () => {
  const { server, phone } = await createPhoneWithLoggedEntry();

  await phone.logbook.deleteRecord('flight', 'entry');
  await syncCharges(phone);

  expect(server.syndicateData.charges).toEqual([]);
});

test('a refused flight does not hold up the next', async () => {
  const { phone } = await createPhoneWithLoggedEntry({ ...buildCharge(), syndicateId: 'left' });
  await logEntries(phone.logbook, [buildFlight()], buildCharge({ id: 'next' }));

  await syncCharges(phone);

  expect(useSyndicateStore.getState()).toMatchObject({
    charges: [{ id: 'next' }],
    rejectedIds: ['charge'],
  });
});

test('an edit made during the request stays queued', async () => {
  const { server, phone } = await createPhoneWithLoggedEntry();
  runAfterNextResponse(server, () => queueCharge(buildCharge({ meterEnd: '101.30' })));

  await syncCharges(phone);

  expect(getUnsentCharges(phone)).toMatchObject([{ meterEnd: '101.30' }]);
});

test('a response that arrives after sign-out is not stored', async () => {
  const { server, phone } = await createPhoneWithLoggedEntry();
  runAfterNextResponse(server, () => signOut(phone));

  await syncCharges(phone).catch(() => undefined);

  expect(useSyndicateStore.getState().charges).toEqual([]);
});

test('a syndicate stored without former rates opens with none', async () => {
  const state = { syndicates: [buildSyndicate({ formerRates: undefined })] };
  await AsyncStorage.setItem('syndicates', JSON.stringify({ state, version: 0 }));

  await hydratePersistedStores();

  expect(useSyndicateStore.getState().syndicates).toEqual([buildSyndicate({ formerRates: [] })]);
});

test('a storage failure fails the save', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await expect(queueCharge(buildCharge())).rejects.toThrow('Disk full');
});
