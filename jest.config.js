const ESM_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'redux-persist',
  'immer',
  'uuid',
];

// The tests' expected clock times are London's.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/__tests__/support/resolver.js',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  maxWorkers: '100%',
  // The first render in a test file compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};
