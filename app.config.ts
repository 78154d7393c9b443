import type { ExpoConfig } from 'expo/config';

const NAVY = '#0E1A2B';
const APPLICATION_ID = 'uk.chocks.app';

const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
if (isReleaseBuild && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('A release build requires an https:// address in EXPO_PUBLIC_API_URL.');
}
if (process.env.EAS_BUILD_PLATFORM === 'android' && !process.env.GOOGLE_MAPS_ANDROID_API_KEY) {
  throw new Error('An Android build requires GOOGLE_MAPS_ANDROID_API_KEY.');
}

const config: ExpoConfig = {
  name: 'Chocks',
  slug: 'chocks',
  scheme: 'chocks',
  version: '1.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // expo-task-manager delivers fixes through persisted jobs, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template and expo-file-system add these. Files pass through the system's own pickers.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-sqlite',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Chocks uses the photo you choose for your airfield’s page.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: NAVY },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Chocks uses your location to record your flights, find nearby airfields and share your position when you choose to.',
        locationAlwaysAndWhenInUsePermission:
          'Chocks can then carry on recording a flight or sharing your position, once you have turned that on, even if your phone closes the app.',
        locationAlwaysPermission: false,
        // expo-location links Core Motion, so the App Store rejects a build without this text.
        motionUsagePermission: 'Chocks does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
  ],
};

export default config;
