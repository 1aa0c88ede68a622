import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_URL, PREVIEW_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';

export default defineConfig({
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIRECTORY ?? '.output/playwright',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--mute-audio'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts' },
  ],
  webServer: process.env.PREVIEW_URL
    ? []
    : [
        {
          command: 'poetry -C server run python ../dev/server/main.py',
          url: `${API_URL}/health`,
          env: SERVER_ENVIRONMENT,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
        },
        {
          command: 'tsx scripts/serve-preview.ts',
          url: PREVIEW_URL,
          timeout: 900_000,
        },
      ],
});
