import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  fullyParallel: true,
  // The tests mostly wait between taps, so even two cores can run this many.
  workers: 3,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
});
