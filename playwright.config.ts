import { defineConfig } from '@playwright/test';
import { PHONE, FAKE_CAMERA } from './e2e/support/phone';
import { chromiumOptions } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(FAKE_CAMERA),
  },
});
