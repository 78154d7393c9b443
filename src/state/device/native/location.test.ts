import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking } from 'react-native';

import { convertToFix, nativeLocation } from './location';
import { defineLocationTask } from './locationTask';
import { createGuestPhone } from '../../../../test/phones';
import { startRecording } from '../../flightLogger/recordingActions';
import { selectFixes } from '../../flightLogger/recordingTables';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
}));

function buildLocation(coords = {}) {
  return {
    timestamp: 1000.4,
    coords: {
      latitude: 51,
      longitude: -1,
      altitude: 168,
      altitudeAccuracy: 3,
      speed: 40,
      heading: 260,
      accuracy: 4,
      ...coords,
    },
  };
}

test.each([
  ['switchedOff', { isEnabled: false }],
  ['denied', { foreground: { status: 'denied' } }],
  ['undetermined', { foreground: { status: 'denied', canAskAgain: true } }],
  ['approximate', { foreground: { ios: { accuracy: 'reduced' } } }],
  ['approximate', { foreground: { android: { accuracy: 'coarse' } } }],
  ['foregroundOnly', {}],
  ['full', { hasBackground: true }],
])(
  'the status is %s for %j',
  async (expected, { isEnabled = true, foreground, hasBackground = false }) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...foreground });
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: hasBackground });

    expect(await nativeLocation.getStatus()).toBe(expected);
  },
);

describe('a request for background access', () => {
  beforeEach(() => {
    Linking.openSettings.mockClear();
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ canAskAgain: true });
  });

  test('opens Settings if the system shows no prompt', async () => {
    Location.requestBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

    await nativeLocation.requestUpgrade('foregroundOnly');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('accepts a refusal at the prompt', async () => {
    Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      const [, reportAppState] = AppState.addEventListener.mock.lastCall;
      reportAppState('inactive');
      return { granted: false };
    });

    await nativeLocation.requestUpgrade('foregroundOnly');

    expect(Linking.openSettings).not.toHaveBeenCalled();
  });
});

test('updates are configured to continue with the screen locked', async () => {
  await nativeLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test('the values that iOS marks as invalid become null', () => {
  expect(
    convertToFix(buildLocation({ altitudeAccuracy: -1, speed: -1, heading: -1 })),
  ).toMatchObject({
    altitudeM: null,
    speedMps: null,
    trackDeg: null,
  });
});

test('the task stores fixes in a new process with no React tree', async () => {
  const phone = await createGuestPhone();
  await startRecording(phone, { mode: 'gps', registration: 'G-TEST' });
  defineLocationTask(phone.services);
  const [[, runTask]] = defineTask.mock.calls;

  await runTask({ data: { locations: [buildLocation()] }, error: null });

  expect(await selectFixes(phone.database)).toEqual([
    {
      timestampMs: 1000,
      latitude: 51,
      longitude: -1,
      altitudeM: 168,
      speedMps: 40,
      trackDeg: 260,
      accuracyM: 4,
    },
  ]);
});
