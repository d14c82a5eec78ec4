/** These ship their source, or ES modules. */
const UNTRANSPILED = ['@?react-native', '@react-navigation', '@notifee', '@shopify/flash-list'];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  setupFiles: ['./test/setup/libraries.ts'],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 120_000,
};
