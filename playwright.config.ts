import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_URL,
  DATABASE_URL,
  METRO_PORT,
  SCRATCH_NAME,
} from './e2e/support/environment';
import { buildLaunchOptions } from './e2e/support/microphone';

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 5_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/warm-bundle.ts',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Compressing the bundle for each page would cost Metro more than sending it over loopback.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: buildLaunchOptions('tea-falling-tone'),
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'benchmarks', testMatch: '*.benchmark.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts' },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm run dev:server',
      url: `${API_URL}/info`,
      env: {
        PORT: API_PORT,
        DATABASE_URL,
        RESET_DATABASE: 'true',
        FILE_DIRECTORY: `.data/${SCRATCH_NAME}`,
      },
    },
    {
      ...serverOptions,
      command: 'npm run dev:app -- --max-workers 1',
      url: `${APP_URL}/status`,
      env: { PORT: API_PORT, METRO_PORT, BROWSER: 'none' },
    },
  ],
});
