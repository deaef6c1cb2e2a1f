import { getDestination } from '@/core/geo/greatCircle';
import { HOUR_MS } from '@/core/time';

import { type App, KTLX } from './support/App';
import { expect } from './support/fixtures';
import { waitForFrame } from './support/radar';
import { defineScene } from './support/scenes';

/** North of the simulated warnings, so that no banner covers the map. */
const EDMOND = { lat: 35.65, lon: -97.48 };
const SHEET_ANIMATION_MS = 2000;

async function launchProduct(app: App, productCode: string, radarOptions = {}) {
  await app.launch({
    position: EDMOND,
    state: { settings: { frames: 2 }, radar: { productCode }, radarOptions },
  });
  await waitForFrame(app);
}

/** Playwright scrolls to a control that is still off the screen, which displaces an opening sheet. */
async function openSheet(app: App, buttonName: RegExp) {
  await app.pressButton(buttonName);
  await app.page.waitForTimeout(SHEET_ANIMATION_MS);
}

async function listOutages(app: App) {
  const lastDataTime = new Date(Date.now() + app.api.clockOffsetMs - 5 * HOUR_MS).toISOString();
  const json = [
    { siteId: 'KTLX', reason: 'no_recent_data', lastDataTime },
    { siteId: 'CASKR', reason: 'feed_not_licensed', lastDataTime: null },
  ];
  await app.page.route('**/sites/outages', (route) => route.fulfill({ json }));
}

defineScene('products-hydrometeor-class', (app) => launchProduct(app, 'HCA'));

defineScene('products-storm-relative', (app) => launchProduct(app, 'SRV', { isDataSaverOn: true }));

defineScene('products-storm-motion', async (app) => {
  await launchProduct(app, 'SRV');
  await openSheet(app, /Motion of the/);
  await app.page.getByRole('switch', { name: 'Set by hand' }).click();
});

defineScene('products-weak-echo-filter', async (app) => {
  await launchProduct(app, 'REF');
  await openSheet(app, /^Product:/);
  await openSheet(app, /Weak-echo filter/);
  await app.page.getByRole('radio', { name: '30' }).click();
});

defineScene('products-vertical-profile', async (app) => {
  await launchProduct(app, 'REF');
  await app.longPressMap(getDestination(KTLX, 205, 30_000));
  await app.pressButton('Load vertical profile');
  await app.page.getByTestId('vertical-profile').waitFor();
  await expect(app.page.getByText(/Loading tilt/)).toBeHidden({ timeout: 60_000 });
});

defineScene('products-site-down', async (app) => {
  await listOutages(app);
  await app.failRequests('/scan', 404);
  await app.launch({ position: EDMOND });
  await app.page.getByText('KTLX is down').waitFor();
});

defineScene('products-sites-canada', async (app) => {
  await listOutages(app);
  await app.launch({ position: { lat: 43.7, lon: -79.4 }, path: '/sites' });
  await app.page.getByText('Unavailable').first().waitFor();
});

defineScene('products-providers', async (app) => {
  await app.launch({ path: '/settings' });
  await app.page.getByText('Iowa State').scrollIntoViewIfNeeded();
});
