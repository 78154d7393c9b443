import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

import type { Fix } from '../../../utils/geo/fixes';
import { t } from '../../../utils/i18n';
import type { LocationAccess, LocationService, LocationStatus } from '../location';

export const LOCATION_TASK_NAME = 'locationUpdates';

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

// Android would ask for network location on each request, and give no GPS fix after a refusal.
const NO_SETTINGS_DIALOG = { mayShowUserSettingsDialog: false };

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

/** Android reports an expired "Only this time" as denied, although it will prompt again. */
function convertToAccess({ status, canAskAgain }: Location.PermissionResponse): LocationAccess {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function getStatus(): Promise<LocationStatus> {
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  const permission = await Location.getForegroundPermissionsAsync();
  const access = convertToAccess(permission);
  if (access !== 'granted') return access;
  const { ios, android } = permission;
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'full' : 'foregroundOnly';
}

/** iOS prompts once per installation and ignores later requests, which then open Settings. */
async function requestBackgroundAccess(): Promise<void> {
  let hasPrompted = false;
  const subscription = AppState.addEventListener('change', () => {
    hasPrompted = true;
  });
  try {
    const { granted } = await Location.requestBackgroundPermissionsAsync();
    if (!granted && !hasPrompted) await Linking.openSettings();
  } finally {
    subscription.remove();
  }
}

async function requestUpgrade(status: LocationStatus): Promise<void> {
  if (status === 'undetermined') {
    await Location.requestForegroundPermissionsAsync();
  } else if (
    status === 'foregroundOnly' &&
    (await Location.getBackgroundPermissionsAsync()).canAskAgain
  ) {
    await requestBackgroundAccess();
  } else if (status === 'switchedOff' && Platform.OS === 'android') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}

export const nativeLocation: LocationService = {
  getAccess: async () => convertToAccess(await Location.getForegroundPermissionsAsync()),
  getStatus,
  requestForegroundAccess: async () => (await Location.requestForegroundPermissionsAsync()).status,
  requestUpgrade,
  getCurrentFix: async () =>
    convertToFix(await Location.getCurrentPositionAsync(NO_SETTINGS_DIALOG)),
  watchFixes: (listener) =>
    Location.watchPositionAsync({ ...UPDATE_OPTIONS, ...NO_SETTINGS_DIALOG }, (location) =>
      listener(convertToFix(location)),
    ),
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
