import { test as base, expect } from '@playwright/test';

import { DEFAULT_REPLAY_TIME } from '@/scripts/serverProcesses';

import { App } from './App';
import { startApiServer, startPreviewServer, type Weather } from './servers';

export const SIMULATED: Weather = { mode: 'simulated', time: '2026-05-20T21:00:00Z' };
export const MOORE_REPLAY: Weather = { mode: 'replay', time: DEFAULT_REPLAY_TIME };

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file. Files with the same value share one server. */
  weather: Weather;
  previewUrl: string;
  api: App['api'];
}

export const test = base.extend<{ app: App }, WorkerFixtures>({
  weather: [SIMULATED, { scope: 'worker', option: true }],
  previewUrl: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],
  api: [
    async ({ weather }, use) => {
      const server = await startApiServer(weather);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  app: async ({ page, previewUrl, api }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(new App(page, previewUrl, api));
    expect(pageErrors).toEqual([]);
  },
});

/** Call at the top of a file that replays the sample files. */
export function replaySamples(weather = MOORE_REPLAY) {
  test.skip(!process.env.SAMPLES_DIR, 'SAMPLES_DIR is not set');
  test.use({ weather });
}

export { expect };
