import { getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { fromMercator } from '@/core/geo/mercator';

import { type App, KTLX, NORMAN } from './support/App';
import { expect, test } from './support/fixtures';

const KINX = { lat: 36.1751, lon: -95.5642 };
const KFDR = { lat: 34.3622, lon: -98.9767 };
const SEATTLE = { lat: 47.6, lon: -122.3 };
const BANGOR = { lat: 44.8, lon: -68.8 };

const getRequestedSites = (app: App) =>
  app.getRequests('/scan').map((request) => new URL(request.url()).searchParams.get('site'));

async function waitForCameraNear(app: App, position: LatLon, maxDistanceM: number) {
  await expect(async () => {
    expect(getDistanceM(fromMercator(await app.getCamera()), position)).toBeLessThan(maxDistanceM);
  }).toPass();
}

test('acceptance check 1: a new install with location shows the nearest radar and its scan time', async ({
  app,
  page,
}) => {
  await app.launch({ site: null, position: NORMAN });
  await expect(page.getByTestId('site-header')).toContainText(/KTLX.*\d:\d\d/, { timeout: 10_000 });
  await expect(page.getByRole('button', { name: /Reflectivity/ })).toBeVisible();
  await waitForCameraNear(app, KTLX, 150_000);
  expect(app.requests.map((request) => request.url()).join()).not.toMatch(/35\.22|97\.43/);
});

test('a new install without location shows the whole US and a hint', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch({ site: null, position: null });
  await expect(page.getByText('Pick a radar')).toBeVisible();
  await expect(async () => {
    expect((await app.getScreenPoint(SEATTLE)).x).toBeGreaterThan(0);
    expect((await app.getScreenPoint(BANGOR)).x).toBeLessThan(320);
  }).toPass();
  expect(getRequestedSites(app)).toEqual([]);
});

test('choosing a search result returns to the map at that radar', async ({ app, page }) => {
  await app.launch({ site: null, position: null });
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('tulsa');
  await app.pressButton(/^KINX/);
  await expect(page.getByRole('searchbox')).toBeHidden();
  await waitForCameraNear(app, KINX, 150_000);
  await expect.poll(() => getRequestedSites(app)).toContain('KINX');
});

test('a tap on a neighbouring site switches the radar', async ({ app }) => {
  await app.launch({ camera: { lat: 34.6, lon: -98.5, zoom: 7 } });
  await expect.poll(() => getRequestedSites(app)).toContain('KTLX');
  await app.tapMap(KFDR);
  await expect.poll(() => getRequestedSites(app)).toContain('KFDR');
});

test('the locate button moves the map to the user', async ({ app }) => {
  await app.launch({ camera: { ...KINX, zoom: 10 } });
  await app.pressButton('Show my location');
  await waitForCameraNear(app, NORMAN, 20_000);
});
