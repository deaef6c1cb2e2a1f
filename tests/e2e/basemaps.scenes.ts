import { type App, KTLX, type LaunchOptions } from './support/App';
import { expect } from './support/fixtures';
import { waitForFrame } from './support/radar';
import { defineScene } from './support/scenes';

const CITY = { lat: 35.42, lon: -97.5, zoom: 10 };

async function launchMap(app: App, settings: Record<string, string>, camera: LaunchOptions['camera']) {
  await app.launch({ tier: 2, camera, state: { settings } });
  await waitForFrame(app);
  // Each tile that arrives starts the next request, so the count settles only when all have loaded.
  const countRequests = () => app.getRequests('/basemap').length;
  await expect(async () => {
    const requestCount = countRequests();
    await Promise.all(app.getRequests('/basemap').map((request) => request.response()));
    await app.page.waitForTimeout(500);
    expect(countRequests()).toBe(requestCount);
  }).toPass();
}

defineScene('basemap-satellite', (app) => launchMap(app, { baseMap: 'satellite' }, CITY));

defineScene('basemap-satellite-wide', (app) =>
  launchMap(app, { baseMap: 'satellite' }, { ...KTLX, zoom: 5 }),
);

defineScene('basemap-transportation', (app) => launchMap(app, { baseMap: 'transportation' }, CITY));

defineScene('basemap-transportation-light', (app) =>
  launchMap(app, { baseMap: 'transportation', mapStyle: 'light' }, { ...KTLX, zoom: 8.6 }),
);

defineScene('basemap-outside-coverage', (app) =>
  launchMap(app, { baseMap: 'transportation' }, { lat: 52, lon: 10, zoom: 8 }),
);

defineScene('basemap-unavailable', async (app) => {
  await app.failRequests('/basemap', 502);
  await launchMap(app, { baseMap: 'satellite' }, CITY);
});

defineScene('basemap-settings-downgraded', async (app) => {
  await app.launch({ path: '/settings', tier: 1, state: { settings: { baseMap: 'satellite' } } });
  await app.page.getByText(/keeps no record/).scrollIntoViewIfNeeded();
});
