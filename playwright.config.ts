import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './dev/chromium';

export default defineConfig({
  globalSetup: './test/e2e/build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM,
  },
  projects: [
    { name: 'app', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'faults', testDir: 'test/faults', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'bench/app', testMatch: '*.spec.ts' },
  ],
});
