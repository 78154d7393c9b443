import { screen } from '@testing-library/react-native';

import { buildFlight } from '../../../test/builders';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openDeletion() {
  const app = await renderApp({
    tab: 'Account',
    isSignedIn: true,
    records: { flight: [buildFlight()] },
  });
  await pressButton('Delete account');
  return app;
}

test('the export is offered before the deletion', async () => {
  await openDeletion();

  await pressButton(/Export your logbook first/);

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});

test('a deletion that fails keeps the logbook', async () => {
  const { server, runtime } = await openDeletion();
  server.setOffline(true);

  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await screen.findByRole('alert');

  expect(runtime.logbook.getRecords('flight')).toHaveLength(1);
});

test('a deletion removes exported files from the cache', async () => {
  const { services } = await openDeletion();

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(services.files.deleteCachedFiles).toHaveBeenCalled();
});
