import { deleteAccount, signOut } from './accountActions';
import { buildFlight } from '../../../test/builders';
import { createSignedInPhone, restartPhone, signInPhone } from '../../../test/phones';
import { startServer } from '../../../test/server/startServer';

let server;
let phone;

beforeEach(async () => {
  server = startServer();
  phone = await createSignedInPhone();
  await phone.logbook.saveRecord('flight', buildFlight());
});

function requestProfile() {
  return phone.api.GET('/account').catch(() => undefined);
}

async function expireSession() {
  server.accounts.expireAccessTokens();
  server.accounts.expireRefreshTokens();
  await requestProfile();
}

async function countStoredFlights() {
  return (await restartPhone(phone)).logbook.getRecords('flight').length;
}

test('simultaneous requests share one token refresh', async () => {
  server.accounts.expireAccessTokens();

  await Promise.all([phone.api.GET('/account'), phone.api.GET('/account')]);

  expect(server.requestLog.filter((entry) => entry === 'POST /auth/refresh')).toHaveLength(1);
});

test('being offline does not end the session', async () => {
  server.setOffline(true);

  await requestProfile();

  expect(phone.session.getCredentials()).not.toBeNull();
});

test('an expired refresh token ends the session', async () => {
  await expireSession();

  expect(phone.session.getCredentials()).toBeNull();
});

test('the profile outlasts an expired session and a restart', async () => {
  await expireSession();

  const { credentials } = (await restartPhone(phone)).session.store.getState();

  expect(credentials).toMatchObject({ isExpired: true, profile: { email: 'pilot@example.com' } });
});

test('the logbook outlasts an expired session and a new sign-in', async () => {
  await expireSession();

  await signInPhone(phone);

  expect(await countStoredFlights()).toBe(1);
});

test("another account's logbook never joins at sign-in", async () => {
  await expireSession();

  await signInPhone(phone, 'other@example.com');

  expect(await countStoredFlights()).toBe(0);
});

test('deleting the account elsewhere clears this phone', async () => {
  await deleteAccount(await createSignedInPhone());

  await requestProfile();

  expect(await countStoredFlights()).toBe(0);
});

test('signing out clears the phone, even offline', async () => {
  server.setOffline(true);

  await signOut(phone);

  expect(await countStoredFlights()).toBe(0);
});
