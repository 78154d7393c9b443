import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';

import { resetPersistedStores } from '../src/state/persistedStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders nothing without a native layout pass.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// @react-navigation/stack triggers this deprecation warning on import.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...details);
};

beforeEach(async () => {
  resetPersistedStores('device');
  resetPersistedStores('account');
  await AsyncStorage.clear();
});
