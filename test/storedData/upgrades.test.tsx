/** Each JSON file is what a phone had stored with that release, part of it not yet sent. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import release1 from './1.0.0.json';
import { loadTrack } from '../../src/state/logbook/tracks';
import { usePreferences } from '../../src/state/preferences';
import { createRuntime } from '../../src/state/runtime';
import { getUnsentCharges } from '../../src/state/syndicates/syndicateSync';
import { renderApp } from '../renderApp';
import { startServer } from '../server/startServer';
import { createTestServices } from '../services';

describe.each([['1.0.0', release1]])('after an upgrade from %s', (_version, storedData) => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    await (await services.openConnection()).execAsync(storedData.sqlStatements.join(';'));
    await AsyncStorage.multiSet(Object.entries(storedData.asyncStorage));
    await services.secureStorage.setItem('session', storedData.session);
  });

  function renderOffline(tab = '') {
    const server = startServer();
    server.setOffline(true);
    return renderApp({ server, services, tab });
  }

  test('the user is still signed in', async () => {
    const { session } = await createRuntime(services);

    expect(session.getCredentials().profile.email).toBe('pilot@example.com');
  });

  test('the logbook has every record', async () => {
    const { logbook } = await createRuntime(services);

    expect(logbook.store.getState().records).toMatchObject({
      flight: { length: 3 },
      aircraft: [{ hourlyRateGbp: '150.00' }],
      expense: [{ amountGbp: '95.00' }],
      qualification: [{ expiryDate: '2028-03-31' }],
      broughtForward: [{ p1Minutes: 6000 }],
    });
  });

  test('an unsent track has every point', async () => {
    const phone = await createRuntime(services);

    const [trackId] = await phone.logbook.listUnsentTrackIds();

    expect(await loadTrack(phone, trackId)).toMatchObject([{ speedKt: 0 }, { speedKt: 1 }]);
  });

  test('an unsent syndicate flight is still queued', async () => {
    const phone = await createRuntime(services);

    expect(getUnsentCharges(phone)).toMatchObject([{ costGbp: '140.00' }]);
  });

  test('an unsaved recording has every fix', async () => {
    const { flightRecorder } = await createRuntime(services);

    expect(await flightRecorder.listFixes()).toHaveLength(2);
  });

  test('the settings are unchanged', async () => {
    await createRuntime(services);

    expect(usePreferences.getState()).toMatchObject({ theme: 'dark', entryClockZone: 'uk' });
  });

  test('the home airfield opens without signal', async () => {
    await renderOffline();

    expect(await screen.findByRole('heading', { name: 'Popham' })).toBeOnTheScreen();
  });

  test('the total time is unchanged', async () => {
    await renderOffline('Logbook');

    expect(await screen.findByText('153:00')).toBeOnTheScreen();
  });
});
