import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/contributions';
import { pressButton, renderApp } from '../../../test/renderApp';
import { startServer } from '../../../test/server/startServer';

async function openFlyIn(values = {}) {
  const server = startServer();
  const results = [buildEvent(values)];
  server.addRoute('get', '/events', () => ({ count: 1, results }));
  await renderApp({ server, isSignedIn: true, tab: 'Plans' });
  await pressButton(/^Winter fly-in/);
}

test('a Fly-Out started from a fly-in has its airfield', async () => {
  await openFlyIn();

  await pressButton('Start a Fly-Out');

  expect(await screen.findByRole('button', { name: /Sandown EGHN$/ })).toBeOnTheScreen();
});

test('a fly-in more than 90 days ahead says when PPR opens', async () => {
  await openFlyIn({ startsAt: '2027-06-12T09:00:00Z', endsAt: '2027-06-12T15:00:00Z' });

  expect(await screen.findByRole('button', { name: 'PPR opens on 14 Mar 2027' })).toBeDisabled();
});
