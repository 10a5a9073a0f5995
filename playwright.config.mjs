import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium.mjs';

const port = Number(process.env.E2E_PORT ?? 4391);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    locale: 'en-US',
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.mjs' },
    { name: 'screens', testDir: 'e2e', testMatch: 'capture.mjs' },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.mjs',
      timeout: 1_800_000,
    },
  ],
  webServer: {
    command: `npm run preview -- --port ${port} --strictPort`,
    url: baseURL,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 2000 },
  },
});
