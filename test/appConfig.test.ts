import { execSync } from 'node:child_process';

let infoPlist;
let androidManifest;

beforeAll(() => {
  const output = execSync('npm run -s expo -- config --type introspect --json', {
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
});

test('iOS has the background modes for location and for alert checks', () => {
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
});

test('iOS has a purpose string for each protected API that the app links', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('to record your flights'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('or sharing'),
    NSMotionUsageDescription: expect.stringContaining('does not read your motion'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('the photo you choose'),
    // expo-dev-client removes its own entry from a release build.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('Android requests only the permissions that the app uses', () => {
  const names = androidManifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});
