import { getDestination } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';

import { KTLX } from './support/App';
import { expect, test } from './support/fixtures';
import { createDrag, getSlider, readNumber, waitForFrame, waitForLoop } from './support/radar';

const KTLX_ANTENNA_ELEVATION_M = 390;
const DANGER_COLOR = 'rgb(255, 107, 107)';
const SHORT_LOOP = { state: { settings: { frames: 3, units: 'metric' } } };

test('acceptance check 5: a long press 50 km from the radar shows that range and the beam height', async ({
  app,
}) => {
  await app.launch(SHORT_LOOP);
  await waitForFrame(app);
  await app.longPressMap(getDestination(KTLX, 315, 50_000));
  const [rangeM, radiusM, tilt] = [50_000, (4 / 3) * 6_371_000, (0.5 * Math.PI) / 180];
  const expectedHeightM =
    Math.sqrt(rangeM ** 2 + radiusM ** 2 + 2 * rangeM * radiusM * Math.sin(tilt)) -
    radiusM +
    KTLX_ANTENNA_ELEVATION_M;
  expect(Math.abs((await readNumber(app, 'stat-Range')) - 50)).toBeLessThan(0.6);
  expect(Math.abs((await readNumber(app, 'stat-Beam height')) - expectedHeightM)).toBeLessThan(10);
});

test('acceptance check 12: the age of data older than 15 minutes turns red', async ({ app, page }) => {
  await app.launch(SHORT_LOOP);
  await waitForFrame(app);
  await expect(page.getByTestId('data-age')).not.toHaveCSS('color', DANGER_COLOR);
  await page.clock.setSystemTime(Date.now() + 16 * MINUTE_MS);
  await expect(page.getByTestId('data-age')).toHaveCSS('color', DANGER_COLOR);
});

test('the Inspector follows the finger, then moves the point out from under its panel', async ({
  app,
  page,
}) => {
  await app.launch(SHORT_LOOP);
  await waitForFrame(app);
  const [start, end] = [getDestination(KTLX, 0, 30_000), getDestination(KTLX, 180, 90_000)];
  await app.touch(createDrag(await app.getScreenPoint(start), await app.getScreenPoint(end)), 700);
  await expect(page.getByTestId('stat-Bearing')).toContainText('180°');
  const getClearance = async () =>
    (await page.getByTestId('inspector').boundingBox())!.y - (await app.getScreenPoint(end)).y;
  await expect.poll(getClearance).toBeGreaterThan(20);
});

test('scrubbing shows a past frame, and Live returns to the newest', async ({ app }) => {
  await app.launch(SHORT_LOOP);
  await waitForLoop(app, 3);
  const { x, y, width, height } = (await getSlider(app).boundingBox())!;
  await app.touch(createDrag({ x: x + width - 10, y: y + height / 2 }, { x: x + 5, y: y + height / 2 }));
  await expect(getSlider(app)).toHaveAttribute('aria-valuenow', '1');
  await app.pressButton('Go to live');
  await expect(getSlider(app)).toHaveAttribute('aria-valuenow', '3');
});

test('the Product Picker changes the tilt and the product', async ({ app, page }) => {
  await app.launch(SHORT_LOOP);
  await app.pressButton(/^Product:/);
  await page.getByRole('radio', { name: '0.9°' }).click();
  await app.pressButton(/^Velocity/);
  await expect.poll(() => app.getRequests('/scan/data/KTLX-VEL').length).toBeGreaterThan(0);
  await expect(page.getByRole('button', { name: 'Product: Velocity' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tilt: 0.9°' })).toBeVisible();
});

test('an offline restart shows the saved loop under a banner, and recovers', async ({ app, page }) => {
  await app.launch(SHORT_LOOP);
  await waitForLoop(app, 3);
  const countSavedFrames = () =>
    page.evaluate(async () => (await (await caches.open('simulated')).keys()).length);
  await expect.poll(countSavedFrames).toBeGreaterThanOrEqual(3);
  const reconnect = await app.failRequests('/', null);
  await page.reload();
  await waitForLoop(app, 3);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await reconnect();
  await app.pressButton('Retry');
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
