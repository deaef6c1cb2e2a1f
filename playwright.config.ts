import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

// The headless shell has no browser interface to start for each test, which saves a fifth of the CPU time.
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium-headless-shell || command -v chromium', { encoding: 'utf8' }).trim();

// A page that lives for seconds spends more on optimising Skia's WebAssembly than it gains.
const shortLivedPages = { launchOptions: { executablePath, args: ['--js-flags=--liftoff-only'] } };

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: '.cache/playwright',
  reporter: 'list',
  workers: 1,
  forbidOnly: true,
  // Gestures depend on event timing. A flow that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '**/*.flow.ts', use: shortLivedPages },
    {
      name: 'screenshots',
      testMatch: '**/*.scenes.ts',
      timeout: 300_000,
      use: { ...shortLivedPages, deviceScaleFactor: Number(process.env.SCALE ?? 1) },
    },
    { name: 'benchmarks', testMatch: '**/*.bench.ts', timeout: 300_000 },
  ],
});
