import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStrip, POPHAM, SANDOWN } from '../../../test/airfields';
import { buildAircraft } from '../../../test/builders';
import { buildMedical } from '../../../test/pilotRecords';
import { buildAlert, buildPpr } from '../../../test/pprs';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { addAirfieldRoutes } from '../../../test/server/airfieldRoutes';
import { startServer } from '../../../test/server/startServer';
import { createTestServices } from '../../../test/services';
import { signOut } from '../../state/account/accountActions';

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
  const { server } = await openForm('RequestPpr');
  await fillField('Arrive', '1435');
  server.interceptRequest = (sendRequest) =>
    sendRequest().then(() => Promise.reject(new TypeError('Lost')));
  await pressButton('Send request');
  await screen.findByText('Not sent');
  server.setOffline(false);
  await pressButton('Try again');
  await screen.findByText('Waiting for Sandown');
  expect(server.pprs.size).toBe(1);
});

test('an offline book-out says "Not sent" and offers to call', async () => {
  const { server } = await openForm('BookOut');
  await fillField('Endurance', '3');
  server.setOffline(true);
  await pressButton('Send book-out');
  await screen.findByText('Not sent');
  await pressButton('Call 01632 960103');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:01632960103');
});

test('a book-out that times out is not reported as unsent', async () => {
  const { server } = await openForm('BookOut');
  await fillField('Endurance', '3');
  server.interceptRequest = () =>
    new Promise((_, reject) => setTimeout(() => reject(new Error('Aborted')), 10_001));
  await pressButton('Send book-out');
  await act(() => jest.advanceTimersByTimeAsync(11_000));
  expect(await screen.findByText('This may not have arrived')).toBeOnTheScreen();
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
