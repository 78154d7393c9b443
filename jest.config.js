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

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];
const transformOptions = {
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};

module.exports = {
  // With an empty cache, the first screen test also compiles React Native.
  testTimeout: 180_000,
  projects: [
    // Pure functions need no React Native, whose set-up would take most of their time.
    { ...transformOptions, displayName: 'utils', roots: ['<rootDir>/src/utils'] },
    {
      ...transformOptions,
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/utils/'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      testEnvironmentOptions: { customExportConditions: ['node', 'require'] },
    },
  ],
};
