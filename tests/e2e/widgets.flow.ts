import { readFile } from 'node:fs/promises';

import { WORK } from '../support/savedLocations';
import { expect, test } from './support/fixtures';
import { createLocationState, installWidgets, readWidgetUpdates } from './support/savedLocations';

test('acceptance check 10: the widget of a deleted location falls back to the current location', async ({
  app,
  page,
}) => {
  const getWidget = async () => (await readWidgetUpdates(app)).at(-1)?.snapshots[0];
  await installWidgets(app, [WORK.id]);
  await app.launch({ path: '/locations', state: createLocationState([WORK], WORK.id) });
  await expect.poll(async () => (await getWidget())?.title).toBe('Work');
  await page.getByRole('img', { name: /^Widget preview: Work/ }).waitFor();

  await app.pressButton('Options for Work');
  await app.pressButton('Delete');

  await expect.poll(async () => (await getWidget())?.title).toBe('Near Norman');
  expect((await getWidget())?.entries[0]).toMatchObject({ isStale: false, notice: null });
  await expect(page.getByRole('img', { name: /^Widget preview: Near Norman, KTLX · \d/ })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('sharing the map hands over a PNG named by site, product and time', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('scan-time').waitFor();
  await app.pressButton('Tools');
  await app.pressButton(/^Share image/);
  await expect(
    page.getByRole('img', { name: /^Radar image: KTLX .*Reflectivity.*May 20, 2026/ }).first(),
  ).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton(/^Share$/)]);

  expect(download.suggestedFilename()).toMatch(/^couplet-KTLX-REF-20260520T\d{4}Z\.png$/);
  const bytes = await readFile(await download.path());
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
  expect(bytes.length, 'more than a blank image').toBeGreaterThan(100_000);
});
