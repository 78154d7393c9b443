import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';

import { resolveServerUrl } from '../../../utils/api/serverUrl';
import type { DeviceServices } from '../deviceServices';
import { nativeFiles } from './files';
import { nativeLocation } from './location';
import { createNativeNotifications } from './notifications';
import { nativeSecureStorage } from './secureStorage';

export function createNativeServices(): DeviceServices {
  return {
    serverUrl: resolveServerUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      metroHost: __DEV__ ? Constants.expoConfig?.hostUri : undefined,
    }),
    async openConnection() {
      const connection = await openDatabaseAsync('chocks.db');
      await connection.execAsync('PRAGMA journal_mode = WAL');
      return connection;
    },
    secureStorage: nativeSecureStorage,
    location: nativeLocation,
    notifications: createNativeNotifications(),
    files: nativeFiles,
  };
}
