import { dehydrate } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { SANDOWN } from '../../../test/airfields';
import { addFlyOutRoutes, buildFix, buildPosition } from '../../../test/flyOuts';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { startServer } from '../../../test/server/startServer';
import { createTestServices } from '../../../test/services';
import { queryPersistOptions } from '../../state/api/queryPersistence';
import { dispatchSocketEvent } from '../../state/realtime/socketEvents';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ARRIVAL = {
  id: 'arrival',
  eta: '2027-01-08T12:30:00Z',
  landedAt: null,
  aircraftType: 'C152',
  isOwn: false,
  registration: null,
  details: null,
};

async function openFlyOut({ locationStatus = 'full', ...values } = {}) {
  const server = startServer({ airfields: [{ ...SANDOWN, hasOperator: true }] });
  addFlyOutRoutes(server, values);
  const services = createTestServices();
  services.location.getStatus.mockResolvedValue(locationStatus);
  const app = await renderApp({ server, services, isSignedIn: true, tab: 'Plans' });
  await pressButton(/^Fly-Out to Sandown/);
  await screen.findByText('G-FRND');
  return app;
}

async function turnSharingOn({ runtime }) {
  fireEvent(screen.getByLabelText('Share my position'), 'valueChange', true);
  await screen.findByText('Sharing on · waiting for GPS');
  await act(() => runtime.locationSubscription.deliverFixes([buildFix()]));
}

async function openInbound(role, arrivals) {
  const app = await openFlyOut();
  app.server.addRoute('get', '/airfields/{airfieldId}/inbound', () => ({
    date: '2027-01-08',
    role,
    arrivals,
  }));
  app.server.addRoute('get', '/airfields/{airfieldId}/inbound/positions', () => []);
  await pressButton(/^Inbound today/);
  return app;
}

function listStoredData({ runtime }) {
  const { queries } = dehydrate(runtime.queryClient, queryPersistOptions.dehydrateOptions);
  return queries.map(({ state }) => state.data);
}

test('a row shows ETA, height, speed and distance to go', async () => {
  await openFlyOut();

  expect(await screen.findByRole('button', { name: 'G-FRND' })).toHaveTextContent(
    /ETA 12:19.*2,500 ft.*90 kt.*30 nm to go/,
  );
});

test('a position older than five minutes is marked as last known', async () => {
  await openFlyOut({ positions: [buildPosition({ recordedAt: '2027-01-08T11:54:00Z' })] });

  expect(await screen.findByLabelText('G-FRND, last known position')).toBeOnTheScreen();
});

test('a reconnection fetches the positions that were missed', async () => {
  const { server } = await openFlyOut();
  await screen.findByText('90 kt');
  addFlyOutRoutes(server, { positions: [buildPosition({ speedKt: 104 })] });
  act(() => dispatchSocketEvent({ type: 'ready' }));

  expect(await screen.findByText('104 kt')).toBeOnTheScreen();
});

test('without signal the group shows under its update time', async () => {
  const server = startServer({ airfields: [SANDOWN] });
  addFlyOutRoutes(server);
  await renderApp({ server, isSignedIn: true, tab: 'Plans' });
  await screen.findByText('Fly-Out to Sandown');
  server.setOffline(true);
  await pressButton(/^Fly-Out to Sandown/);
  await screen.findByText('G-FRND');

  expect(await screen.findByText('Offline – last updated 12:00')).toBeOnTheScreen();
});

test('positions are not stored on the phone', async () => {
  const app = await openFlyOut();
  await screen.findByText('90 kt');

  expect(listStoredData(app)).not.toContainEqual([buildPosition()]);
});

test('Copy puts the invite code on the clipboard', async () => {
  await openFlyOut();
  await pressButton('Invite');
  fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));
  await screen.findByText('Code copied');

  expect(setStringAsync).toHaveBeenCalledWith('ABC234');
});

test('Share offers an invitation that ends with the code', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openFlyOut();
  await pressButton('Invite');
  await pressButton('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Join my Fly-Out to Sandown on Fri 8 Jan\..* ABC234$/),
  });
});

test('sharing is not offered before the day', async () => {
  await openFlyOut({ date: '2027-01-09', positions: [] });

  expect(screen.queryByLabelText('Share my position')).toBeNull();
});

test('denied location leads to Settings', async () => {
  const { services } = await openFlyOut({ locationStatus: 'denied' });
  await pressButton('Open Settings');

  expect(services.location.requestUpgrade).toHaveBeenCalledWith('denied');
});

test('the sharing bar stays visible on a page that covers the tabs', async () => {
  const app = await openFlyOut();
  await turnSharingOn(app);
  const target = { screen: 'Weather', params: { airfieldId: SANDOWN.id } };
  act(() => app.services.notifications.pressNotification({ target }));
  await screen.findByRole('tab', { name: '7 days' });

  expect(screen.getByRole('button', { name: 'Sharing your position' })).toBeOnTheScreen();
});

test('the sharing bar leads back from another tab', async () => {
  await turnSharingOn(await openFlyOut());
  await pressControl('tab', 'Account');
  await pressButton('Sharing your position');

  expect(await screen.findByRole('heading', { name: 'Sandown' })).toBeOnTheScreen();
});

test('the sharing bar says when reports fail', async () => {
  const app = await openFlyOut();
  app.server.setOffline(true);
  await turnSharingOn(app);

  expect(screen.getByText('Sharing on · not getting through')).toBeOnTheScreen();
});

test('turning sharing off without signal says how long the position stays', async () => {
  const app = await openFlyOut();
  await turnSharingOn(app);
  app.server.setOffline(true);
  fireEvent(screen.getByLabelText('Share my position'), 'valueChange', false);

  expect(await screen.findByText(/disappears within 15 minutes/)).toBeOnTheScreen();
});

test('withdrawing the location permission removes the position', async () => {
  const app = await openFlyOut();
  await turnSharingOn(app);
  app.services.location.getStatus.mockResolvedValue('denied');
  await act(() => app.runtime.queryClient.invalidateQueries());

  await waitFor(() => expect(app.server.requestLog).toContain('DELETE /positions'));
});

test('only the organiser can cancel', async () => {
  await openFlyOut({ organiserId: 'friend' });
  await pressButton('Fly-Out options');
  await screen.findByText('Leave Fly-Out');

  expect(screen.queryByText('Cancel Fly-Out')).toBeNull();
});

test('an inbound arrival without a registration is named by its type', async () => {
  await openInbound('observer', [ARRIVAL]);

  expect(await screen.findByText('C152')).toBeOnTheScreen();
});

test('the inbound schedule is stored for use offline', async () => {
  const app = await openInbound('observer', [ARRIVAL]);
  await screen.findByText('C152');

  expect(listStoredData(app)).toContainEqual(expect.objectContaining({ arrivals: [ARRIVAL] }));
});

test('the operator opens the details of an arrival', async () => {
  const details = { pilotName: 'Amy', origin: 'Popham', personsOnBoard: 2 };
  await openInbound('operator', [{ ...ARRIVAL, registration: 'G-ABCD', details }]);
  await pressButton(/^G-ABCD/);

  expect(screen.getByText('From Popham · 2 on board')).toBeOnTheScreen();
});
