import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydratePersistedStores } from './persistedStore';
import { usePreferences } from './preferences';

test.each([
  ['lack newer keys', '{"state":{"theme":"dark"},"version":0}', 'dark'],
  ['hold an invalid value', '{"state":{"theme":"sepia"},"version":0}', 'system'],
  ['are not JSON', '{', 'system'],
])('preferences that %s still load', async (_description, json, expectedTheme) => {
  await AsyncStorage.setItem('preferences', json);

  await hydratePersistedStores();

  expect(usePreferences.getState()).toMatchObject({ theme: expectedTheme, entryClockZone: 'utc' });
});
