const expoPreset = require('jest-expo/jest-preset');

// Packages that publish only ES modules or untranspiled React Native code.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@hookform',
  'kdbush',
  'supercluster',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testEnvironmentOptions: { customExportConditions: ['node', 'require'] },
  // With an empty cache, the first screen test also compiles React Native.
  testTimeout: 180_000,
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};
