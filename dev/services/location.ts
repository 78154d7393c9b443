import type { LocationAccess, LocationService } from '../../src/state/device/location';

const POPHAM = { latitude: 51.1939, longitude: -1.2347, altitudeM: 168 };

let access: LocationAccess = 'undetermined';

export const previewLocation: LocationService = {
  getAccess: async () => access,
  requestForegroundAccess: async () => (access = 'granted'),
  getCurrentFix: async () => ({
    ...POPHAM,
    timestampMs: Date.now(),
    speedMps: 0,
    trackDeg: null,
    accuracyM: 4,
  }),
};
