import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/chromium';

const AREAS = ['delivery', 'person-to-person', 'courier-sign-up', 'account'];

export default defineConfig({
  testDir: 'test',
  projects: [
    { name: 'acceptance', testMatch: 'acceptance/**/*.spec.ts' },
    ...AREAS.map((name) => ({ name, testMatch: `journeys/${name}/**/*.spec.ts` })),
  ],
  globalSetup: './test/browser/exportPreview.ts',
  fullyParallel: true,
  // Each worker runs a server and a browser.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: process.env.SHOTS === 'all' ? 600_000 : 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
