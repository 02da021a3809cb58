import { defineConfig } from '@playwright/test';
import { chromiumOptions, phone } from './scripts/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
