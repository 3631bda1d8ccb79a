import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: `${__dirname}/e2e/flows`,
  outputDir: `${__dirname}/test-results`,
  // Each page renders a camera and runs the detector in software.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 393, height: 852 },
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  webServer: { command: 'npm run dev', url: BASE_URL, reuseExistingServer: true, timeout: 180_000 },
});
