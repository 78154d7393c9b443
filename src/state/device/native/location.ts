import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Fix } from '../../../utils/geo/fixes';
import { t } from '../../../utils/i18n';
import type { LocationService, LocationStatus } from '../location';

export const LOCATION_TASK_NAME = 'locationUpdates';

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** iOS reports an unknown speed or heading as a negative number. */
function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function convertToFix({ coords, timestamp }: Location.LocationObject): Fix {
  // An unknown altitude is exactly 0 on Android, and has a negative accuracy on iOS.
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    timestampMs: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    altitudeM: hasAltitude ? coords.altitude : null,
    speedMps: discardNegative(coords.speed),
    trackDeg: discardNegative(coords.heading),
    accuracyM: coords.accuracy,
  };
}

async function getStatus(): Promise<LocationStatus> {
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status !== 'granted') return status;
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'full' : 'foregroundOnly';
}

async function requestUpgrade(status: LocationStatus): Promise<void> {
  if (status === 'undetermined') {
    await Location.requestForegroundPermissionsAsync();
  } else if (
    status === 'foregroundOnly' &&
    (await Location.getBackgroundPermissionsAsync()).canAskAgain
  ) {
    await Location.requestBackgroundPermissionsAsync();
  } else if (status === 'switchedOff' && Platform.OS === 'android') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}

export const nativeLocation: LocationService = {
  getAccess: async () => (await Location.getForegroundPermissionsAsync()).status,
  getStatus,
  requestForegroundAccess: async () => (await Location.requestForegroundPermissionsAsync()).status,
  requestUpgrade,
  // Dismissing Android's dialog resumes the app, which would ask for a fix and show it again.
  getCurrentFix: async () =>
    convertToFix(await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })),
  watchFixes: (listener) =>
    Location.watchPositionAsync(UPDATE_OPTIONS, (location) => listener(convertToFix(location))),
  startUpdates: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Airborne,
      // iOS would pause during a long hold, and would not resume in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('flightLogger.notification.title'),
        notificationBody: t('flightLogger.notification.body'),
        killServiceOnDestroy: false,
      },
    }),
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
