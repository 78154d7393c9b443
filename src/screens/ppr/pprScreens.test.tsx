import { dehydrate } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStrip, POPHAM, SANDOWN } from '../../../test/airfields';
import { buildAircraft } from '../../../test/builders';
import { buildMedical } from '../../../test/pilotRecords';
import { buildAlert, buildBookOut, buildPpr } from '../../../test/pprs';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { addAirfieldRoutes } from '../../../test/server/airfieldRoutes';
import { HttpError } from '../../../test/server/inMemoryServer';
import { addBookOutRoutes } from '../../../test/server/pprRoutes';
import { startServer } from '../../../test/server/startServer';
import { createTestServices } from '../../../test/services';
import { signOut } from '../../state/account/accountActions';
import { queryPersistOptions } from '../../state/api/queryPersistence';

const CONTACT = { name: 'Amy Johnson', phone: '07700 900123' };

/** Opens `screenName` for Sandown, as a pilot who is based at Popham and has one aircraft. */
async function openForm(screenName: string, { airfield = {}, contact = CONTACT } = {}) {
  const server = startServer();
  const sandown = { ...SANDOWN, hasOperator: true, phone: '01632 960103', ...airfield };
  addAirfieldRoutes(server, [POPHAM, sandown], { homeId: POPHAM.id });
  const aircraft = [buildAircraft({ registration: 'G-ABCD', aircraftType: 'PA-28' })];
  const app = await renderApp({ server, isSignedIn: true, records: { aircraft }, tab: 'Plans' });
  await screen.findByText('Where next?');
  await act(async () => {
    await app.runtime.api.PUT('/account', { body: contact });
    await app.runtime.queryClient.invalidateQueries();
  });
  act(() =>
    app.services.notifications.pressNotification({
      target: { screen: screenName, params: { airfieldId: SANDOWN.id } },
    }),
  );
  return app;
}

/** The server stores a request for 14:35, but the app receives no response. */
async function requestAndLoseResponse() {
  const { server } = await openForm('RequestPpr');
  await fillField('Arrive', '1435');
  server.interceptRequest = (sendRequest) =>
    sendRequest().then(() => Promise.reject(new TypeError('Lost')));
  await pressButton('Send request');
  await screen.findByText('This may not have arrived');
  server.setOffline(false);
  return server;
}

/** Opens the Operator Console of Sandown, which has one pending request. */
async function openConsole() {
  const server = startServer();
  const inbox = { count: 1, results: [buildPpr()] };
  const traffic = { date: '2027-01-08', inbound: [], outbound: [] };
  addAirfieldRoutes(server, [SANDOWN], { operatedIds: [SANDOWN.id] });
  server.addRoute('get', '/operator/airfields/{airfieldId}/ppr', () => inbox);
  server.addRoute('get', '/operator/airfields/{airfieldId}/traffic', () => traffic);
  const app = await renderApp({ server, isSignedIn: true, tab: 'Account' });
  await pressButton('1 request');
  await screen.findByLabelText('Still to land 0');
  return app;
}

beforeEach(() => {
  jest.spyOn(console, 'info').mockImplementation();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

test('a returning pilot gives only the arrival time', async () => {
  const { server } = await openForm('RequestPpr');
  await fillField('Arrive', '1435');
  await pressButton('Send request');
  await screen.findByText('Waiting for Sandown');
  expect([...server.pprs.values()]).toMatchObject([
    {
      eta: '2027-01-08T14:35:00Z',
      registration: 'G-ABCD',
      origin: 'Popham',
      phone: '07700 900123',
    },
  ]);
});

test('a first request saves the mobile number to the profile', async () => {
  const { runtime } = await openForm('RequestPpr', { contact: { ...CONTACT, phone: '' } });
  await fillField('Arrive', '1435');
  await fillField('Mobile number', '07700 900456');
  await pressButton('Send request');
  await waitFor(() => expect(runtime.session.getCredentials().profile.phone).toBe('07700 900456'));
});

test('a retry after a lost response makes one request', async () => {
  const server = await requestAndLoseResponse();
  await pressButton('Try again');
  await screen.findByText('Waiting for Sandown');
  expect(server.pprs.size).toBe(1);
});

test('an edit after a lost response replaces the first request once', async () => {
  const server = await requestAndLoseResponse();
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await fillField('Arrive', '1500');
  await pressButton('Send request');
  const replaceButton = await screen.findByRole('button', { name: 'Replace it' });
  fireEvent.press(replaceButton);
  fireEvent.press(replaceButton);
  await screen.findByText('Waiting for Sandown');
  expect([...server.pprs.values()]).toMatchObject([
    { eta: '2027-01-08T14:35:00Z', status: 'cancelled' },
    { eta: '2027-01-08T15:00:00Z', status: 'pending' },
  ]);
});

test('a retry after the arrival time has passed returns to the form', async () => {
  await requestAndLoseResponse();
  jest.setSystemTime(new Date('2027-01-08T14:36:00Z'));
  await pressButton('Try again');
  await screen.findByText('That time has already passed');
  expect(screen.queryByText('This may not have arrived')).toBeNull();
});

test('a book-out starts with the aircraft that the pilot selected', async () => {
  const aircraft = ['G-AAAA', 'G-MMMM', 'G-ZZZZ'].map((registration) =>
    buildAircraft({ registration }),
  );
  const { services } = await renderApp({ records: { aircraft } });
  const params = { airfieldId: SANDOWN.id, aircraftId: aircraft[1].id };
  act(() => services.notifications.pressNotification({ target: { screen: 'BookOut', params } }));
  expect(await screen.findByLabelText('Registration')).toHaveDisplayValue('G-MMMM');
});

test('an offline book-out offers to call', async () => {
  const { server } = await openForm('BookOut');
  await fillField('Endurance', '3');
  server.setOffline(true);
  await pressButton('Send book-out');
  await pressButton('Call 01632 960103');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:01632960103');
});

test('a book-out that times out at the proxy may have arrived', async () => {
  const { server } = await openForm('BookOut');
  await fillField('Endurance', '3');
  server.interceptRequest = async () => new Response('Gateway timeout', { status: 504 });
  await pressButton('Send book-out');
  expect(await screen.findByText('This may not have arrived')).toBeOnTheScreen();
});

test('Undo cancels the book-out that was just sent', async () => {
  const { server } = await openForm('BookOut');
  const bookOuts = addBookOutRoutes(server);
  await fillField('Endurance', '3');
  await pressButton('Send book-out');
  await pressButton('Undo');
  await screen.findByText('Book-out cancelled');
  expect(bookOuts).toMatchObject([{ isCancelled: true }]);
});

test('a book-out can be cancelled from Plans', async () => {
  const server = startServer();
  const bookOuts = addBookOutRoutes(server, [buildBookOut()]);
  await renderApp({ server, isSignedIn: true, tab: 'Plans' });
  await pressButton(/^Book-out at Sandown/);
  await pressButton('Cancel book-out');
  await screen.findByText('Cancel this book-out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel book-out' }).at(-1));
  await screen.findByText('Cancelled');
  expect(bookOuts).toMatchObject([{ isCancelled: true }]);
});

test.each(['traffic', 'ppr'] as const)(
  'the console marks its counts as out of date when the %s refresh fails',
  async (resource) => {
    const { server } = await openConsole();
    server.addRoute('get', `/operator/airfields/{airfieldId}/${resource}`, () => {
      throw new HttpError(500, 'server_error');
    });
    act(() => server.sockets.sendEvent({ type: 'movementChanged', airfieldId: SANDOWN.id }));
    expect(await screen.findByText('Couldn’t refresh – last updated 12:00')).toBeOnTheScreen();
  },
);

test('a request in the inbox opens offline', async () => {
  const { server } = await openConsole();
  server.setOffline(true);
  await pressButton(/^PPR inbox/);
  await pressButton(/^G-ABCD/);
  expect(await screen.findByText('07700 900123')).toBeOnTheScreen();
});

test('the inbox is stored for the next launch', async () => {
  const { runtime } = await openConsole();
  const storedCache = dehydrate(runtime.queryClient, queryPersistOptions.dehydrateOptions);
  expect(JSON.stringify(storedCache)).toContain('G-ABCD');
});

test('a confirmed PPR warns when every runway has closed', async () => {
  const runways = buildStrip('05/23', { isClosed: true });
  const server = startServer({ airfields: [{ ...SANDOWN, runways }] });
  const ppr = buildPpr({ status: 'confirmed' });
  server.pprs.set(ppr.id, ppr);
  await renderApp({ server, isSignedIn: true, tab: 'Plans' });
  await pressButton(/Sandown/);
  expect(await screen.findByText('Every runway is closed at the moment')).toBeOnTheScreen();
});

test('PPRs are stored for offline use before Plans is opened', async () => {
  const server = startServer();
  const ppr = buildPpr({ status: 'confirmed', operatorMessage: 'Use 23' });
  server.pprs.set(ppr.id, ppr);
  await renderApp({ server, isSignedIn: true });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  server.setOffline(true);
  await pressControl('tab', 'Plans');
  expect(await screen.findByText('“Use 23”')).toBeOnTheScreen();
});

test('an airfield without an operator offers its own form, filled in', async () => {
  const pprFormUrlTemplate = 'https://eghn.example/?reg={registration}&name={name}';
  await openForm('RequestPpr', { airfield: { hasOperator: false, pprFormUrlTemplate } });
  await pressButton(/^Open their PPR form/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://eghn.example/?reg=G-ABCD&name=Amy%20Johnson',
  );
});

test('a socket event shows a notification that opens its PPR', async () => {
  const { server, services } = await renderApp({ isSignedIn: true });
  const ppr = buildPpr({ status: 'confirmed', operatorMessage: 'Use 23' });
  server.pprs.set(ppr.id, ppr);
  server.alerts.list = [buildAlert({ targetId: ppr.id })];
  act(() => server.sockets.sendEvent({ type: 'alertsChanged' }));
  await waitFor(() => expect(services.notifications.shown).toHaveLength(1));

  act(() => services.notifications.pressNotification(services.notifications.shown[0]));

  expect(await screen.findByText('“Use 23”')).toBeOnTheScreen();
});

test('the expiry reminder that launched the app opens its qualification', async () => {
  const medical = buildMedical();
  const services = createTestServices();
  jest.spyOn(services.notifications, 'subscribeToPresses').mockImplementationOnce((listener) => {
    listener({ screen: 'QualificationForm', params: { qualificationId: medical.id } });
    return jest.fn();
  });
  await renderApp({ services, records: { qualification: [medical] } });
  expect(await screen.findByLabelText('Remind me')).toBeOnTheScreen();
});

test('leaving the alerts list marks its alerts as read', async () => {
  const server = startServer();
  server.alerts.list = [buildAlert()];
  await renderApp({ server, isSignedIn: true, tab: 'Plans' });
  await pressButton('Alerts, 1 new');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

test('refusing notifications offers Settings', async () => {
  const services = createTestServices();
  services.notifications.isPermitted = false;
  await renderApp({ services, isSignedIn: true, tab: 'Plans' });
  await pressButton('Alerts');
  await pressButton('Turn on');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('an alert switch is saved on the server', async () => {
  const { server } = await renderApp({ isSignedIn: true, tab: 'Account' });
  await pressButton(/^Settings/);
  fireEvent(await screen.findByLabelText('New fly-ins'), 'valueChange', false);
  await waitFor(() => expect(server.alerts.settings.events).toBe(false));
});

test('the socket has no token in its URL', async () => {
  const { server } = await renderApp({ isSignedIn: true });
  await waitFor(() =>
    expect(server.sockets.listUrls()).toEqual(['wss://chocks.test/api/v1/socket']),
  );
});

test('signing out closes the socket', async () => {
  const { server, runtime } = await renderApp({ isSignedIn: true });
  await waitFor(() => expect(server.sockets.listUrls()).toHaveLength(1));
  await act(() => signOut(runtime));
  expect(server.sockets.listUrls()).toEqual([]);
});
