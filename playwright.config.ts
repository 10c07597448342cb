import { getChromiumOptions } from '@carryfolio/dev/automation/chromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
