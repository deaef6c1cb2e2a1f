import { getDestination } from '@/core/geo/greatCircle';

import { KTLX } from './support/App';
import { expect, test } from './support/fixtures';
import { waitForFrame } from './support/radar';

const SHORT_LOOP = { state: { settings: { frames: 2 } } };

test('the vertical profile loads on request and sends no position', async ({ app, page }) => {
  await app.launch(SHORT_LOOP);
  await waitForFrame(app);
  await app.longPressMap(getDestination(KTLX, 315, 30_000));
  await page.getByTestId('inspector').waitFor();
  expect(app.getRequests('/scan/profile')).toEqual([]);
  await app.pressButton('Load vertical profile');
  await expect(page.getByTestId('vertical-profile')).toContainText('0.5°', { timeout: 30_000 });
  const { searchParams } = new URL(app.getRequests('/scan/profile')[0]!.url());
  expect([...searchParams.keys()]).toEqual(['site', 'product', 'time']);
});

test('the locked provider opens Store and is never requested', async ({ app, page }) => {
  await app.launch({ ...SHORT_LOOP, path: '/settings' });
  await app.pressButton(/Iowa State/);
  await expect(page).toHaveURL(/store\?tier=2/);
  expect(app.requests.filter((request) => request.url().includes('iowa'))).toEqual([]);
});

test('a site without data offers the radar with the lowest beam', async ({ app, page }) => {
  await page.route('**/scan?site=KTLX*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await app.launch(SHORT_LOOP);
  await app.pressButton('Use TOKC');
  await waitForFrame(app);
  await expect(page.getByTestId('map-summary')).toHaveAccessibleName(/^TOKC, .*Reflectivity.* scanned /);
});
