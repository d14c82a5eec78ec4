// Reminders go by the local hour. Tests that are about time zones set their own.
process.env.TZ = 'UTC';

/** These ship their source, or ES modules. */
const UNTRANSPILED = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  '@exodus',
  'read-excel-file',
  'saxen',
  'worker-f',
];

const project = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: [`<rootDir>/${tests}/*.test.{ts,tsx}`],
  // Both bundlers take this library's ES modules, which are the ones that are patched.
  moduleNameMapper: {
    '^read-excel-file/universal$': '<rootDir>/node_modules/read-excel-file/universal/index.js',
  },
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
