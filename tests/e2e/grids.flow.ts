import type { GridKind } from '@/core/grids/kinds';

import { type App, NORMAN } from './support/App';
import { expect, test } from './support/fixtures';
import { getGridChip, launchWithGrids, waitForGrid, waitForGridRequests } from './support/gridLayers';
import { getSlider, waitForLoop } from './support/radar';

async function switchOnAndChoose(app: App, title: string, choices: string[]) {
  await launchWithGrids(app, {});
  await app.pressButton('Layers');
  await app.page.getByRole('switch', { name: title }).click();
  await app.pressButton(new RegExp(`^${title}`));
  for (const name of choices) await app.page.getByRole('radio', { name, exact: true }).click();
  await expect(app.page.getByText(/^Data: Simulated/)).toBeVisible();
}

async function closeOptions(app: App, kind: GridKind) {
  await app.pressButton('Close');
  await expect(app.page.getByText(/^Data: Simulated/)).toHaveCount(0);
  await waitForGrid(app, kind);
}

async function expectValueThenGap(app: App, kind: GridKind, valuePattern: RegExp) {
  const readout = app.page.getByTestId(`layer-readout-${kind}`);
  await app.longPressMap(NORMAN);
  await expect(readout).toContainText(valuePattern);
  await app.failRequests(`/layer/${kind}`, 404, 'not_found');
  await app.page.context().setOffline(true);
  await app.page.context().setOffline(false);
  await expect(readout).toContainText('No data for this time');
}

test('satellite: toggle, options, inspector and gap', async ({ app }) => {
  await switchOnAndChoose(app, 'Satellite', ['Water vapor']);
  await closeOptions(app, 'satellite');
  await expect(getGridChip(app, 'satellite')).toContainText('Water vapor · GOES-East');
  await expectValueThenGap(app, 'satellite', /−\d+ °F/);
});

test('mosaic: toggle, options, inspector and gap', async ({ app }) => {
  await switchOnAndChoose(app, 'Radar mosaic', ['Lowest altitude']);
  await closeOptions(app, 'mosaic');
  await expectValueThenGap(app, 'mosaic', /Lowest altitude · MRMS.*(\d dBZ|No echo)/s);
});

test('analysis: toggle, options, inspector and gap', async ({ app }) => {
  await switchOnAndChoose(app, 'Analysis', ['CAPE', 'Isolines']);
  await closeOptions(app, 'analysis');
  await expect(getGridChip(app, 'analysis')).toContainText('CAPE · RAP analysis');
  await expectValueThenGap(app, 'analysis', /\d J\/kg/);
});

test('model: toggle, options, forecast hour, inspector and gap', async ({ app, page }) => {
  await switchOnAndChoose(app, 'Forecast models', ['GFS', 'Pressure', 'Wed 06Z']);
  await closeOptions(app, 'model');
  await expect(getGridChip(app, 'model')).toContainText('Pressure · GFS 06Z +15 h');
  await page.getByRole('slider', { name: 'Forecast hour' }).click();
  await expect(getGridChip(app, 'model')).toContainText(/\+1\d\d h.*Valid /);
  await waitForGridRequests(app);
  await expectValueThenGap(app, 'model', /\d hPa/);
});

test('contour: toggle, options, archive, inspector and gap', async ({ app, page }) => {
  await switchOnAndChoose(app, 'Hail and rotation', ['1 h hail swath', 'Archive']);
  await page.getByLabel('Date', { exact: true }).fill('2026-04-25');
  await closeOptions(app, 'contour');
  await expect(getGridChip(app, 'contour')).toContainText(/Apr 25, 2026.*Archive: Apr 25/);
  await expectValueThenGap(app, 'contour', /\d in|No hail/);
});

test('a locked grid layer opens Store and makes no request', async ({ app, page }) => {
  await launchWithGrids(app, { satellite: 'infrared' }, { tier: 1 });
  await app.pressButton('Layers');
  await app.pressButton(/^Satellite.*Tier 2/);
  await expect(page).toHaveURL(/\/store\?tier=2/);
  expect(app.getRequests('/layer/')).toEqual([]);
});

test('the mosaic follows the radar loop without a tile request', async ({ app }) => {
  await launchWithGrids(app, { mosaic: 'composite-reflectivity' }, { state: { settings: { frames: 3 } } });
  await waitForLoop(app, 3);
  await waitForGrid(app, 'mosaic');
  await waitForGridRequests(app);
  const liveText = await getGridChip(app, 'mosaic').textContent();
  await app.failRequests('/layer/mosaic/', null);
  await getSlider(app).tap({ position: { x: 2, y: 20 } });
  await expect(getGridChip(app, 'mosaic')).not.toHaveText(liveText!);
  await waitForGrid(app, 'mosaic');
});
