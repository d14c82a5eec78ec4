import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // Generous, since no test here is about time.
  timeout: 600_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
