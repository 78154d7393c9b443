import * as Location from 'expo-location';

import type { Fix } from '../../../utils/geo/fixes';
import type { LocationService } from '../location';

export function convertToFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    timestampMs: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    altitudeM: coords.altitude,
    speedMps: coords.speed,
    trackDeg: coords.heading,
    accuracyM: coords.accuracy,
  };
}

export const nativeLocation: LocationService = {
  getAccess: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestForegroundAccess: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getCurrentFix: async () => convertToFix(await Location.getCurrentPositionAsync()),
};
