// Reminders go by the local hour. Tests that are about time zones set their own.
process.env.TZ = 'UTC';

/** These ship their source, or ES modules. */
const UNTRANSPILED = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  '@exodus',
];

const project = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: [`<rootDir>/${tests}/*.test.{ts,tsx}`],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  setupFiles: [
    './test/setup/libraries.ts',
    './test/native/install.ts',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/setup/reports.ts'],
});

module.exports = {
  // The screens also run on each library's Android code.
  projects: [project('ios', 'test/**'), project('android', 'test/screens')],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 120_000,
};
