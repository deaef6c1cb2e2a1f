import { getDestination } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';

import { KTLX } from './support/App';
import { getSlider, waitForFrame, waitForLoop } from './support/radar';
import { defineScene } from './support/scenes';

/** North of the simulated warnings, so that no banner covers the map. */
const EDMOND = { lat: 35.65, lon: -97.48 };

defineScene('radar', async (app) => {
  await app.launch({ position: EDMOND });
  await waitForLoop(app);
});

defineScene('radar-light-map', async (app) => {
  await app.launch({ position: EDMOND, state: { settings: { mapStyle: 'light' } } });
  await waitForLoop(app);
});

defineScene('radar-whole-country', async (app) => {
  await app.launch({ camera: { lat: 33, lon: -96, zoom: 3.2 } });
  await waitForFrame(app);
});

defineScene('radar-collapsed-past-frame', async (app) => {
  await app.launch({ tier: 1, state: { settings: { frames: 30 }, radar: { productCode: 'VEL' } } });
  await waitForLoop(app, 30);
  await app.pressButton('Hide controls');
  await getSlider(app).tap();
});

defineScene('radar-loading', async (app) => {
  await app.page.route('**/scan/data/*', () => {});
  await app.launch();
});

defineScene('radar-loop-with-gap', async (app) => {
  let downloadCount = 0;
  await app.page.route('**/scan/data/*', (route) => (downloadCount++ < 5 ? route.continue() : undefined));
  await app.page.route('**/scans?*', async (route) => {
    const response = await route.fetch();
    const scans: unknown[] = await response.json();
    await route.fulfill({ response, json: scans.filter((_, index) => index !== 2 && index !== 3) });
  });
  await app.launch();
  await waitForLoop(app, 5);
});

defineScene('radar-offline-stale', async (app) => {
  await app.launch();
  await waitForLoop(app);
  await app.failRequests('/', null);
  await app.page.clock.setSystemTime(Date.now() + 25 * MINUTE_MS);
  await app.page.reload();
  await waitForLoop(app);
});

defineScene('radar-no-recent-data', async (app) => {
  await app.failRequests('/scan', 404);
  await app.launch();
});

defineScene('radar-missing-product', async (app) => {
  await app.failRequests('/scan', 422);
  await app.launch({ state: { radar: { productCode: 'ZDR', previousProductCode: 'SW' } } });
});

defineScene('products', async (app) => {
  await app.launch();
  await waitForFrame(app);
  await app.pressButton(/^Product:/);
  await app.page.getByRole('radiogroup').waitFor();
});

defineScene('products-offline', async (app) => {
  await app.failRequests('/', null);
  await app.launch({ path: '/products' });
});

defineScene('inspector-offline', async (app) => {
  await app.launch({ state: { settings: { mapStyle: 'light' } } });
  await waitForFrame(app);
  await app.failRequests('/', null);
  await app.longPressMap(getDestination(KTLX, 20, 70_000));
});

defineScene('products-loading', async (app) => {
  await app.page.route(`${app.api.url}/products?*`, () => {});
  await app.launch({ position: EDMOND, path: '/products' });
  await app.page.getByText('Loading tilts…').waitFor();
});

defineScene('inspector-profile-unavailable', async (app) => {
  await app.failRequests('/scan/profile', 502);
  await app.launch({ position: EDMOND });
  await waitForFrame(app);
  await app.longPressMap(getDestination(KTLX, 205, 30_000));
  await app.pressButton('Load vertical profile');
  await app.page.getByText('The other tilts are unavailable').waitFor();
});
