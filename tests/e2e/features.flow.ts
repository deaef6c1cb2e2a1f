import type { FeatureLayerId } from '@/state/features/windowQuery';

import { type App, NORMAN, WITHOUT_TRACKS } from './support/App';
import {
  findStation,
  findStorm,
  findStrike,
  getChip,
  LAYER_PATHS,
  launchWithLayers,
  STORM_AREA,
  waitForData,
} from './support/featureLayers';
import { expect, test } from './support/fixtures';
import { waitForLoop } from './support/radar';

async function switchOnAndChoose(app: App, title: string, choice: string) {
  await app.pressButton('Layers');
  await app.page.getByRole('switch', { name: title }).click();
  await app.pressButton(new RegExp(`^${title}`));
  await app.page.getByRole('radio', { name: choice }).click();
  await expect(app.page.getByText('Data: Simulated')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.page.getByRole('button', { name: 'Close' })).toHaveCount(0);
}

async function expectGapAfterRestart(app: App, id: FeatureLayerId) {
  await app.failRequests(LAYER_PATHS[id], 404, 'not_found');
  await app.page.reload();
  await expect(getChip(app, id)).toContainText('No data for this time');
}

async function closeSheet(app: App) {
  await app.pressButton('Close');
  await expect(app.page.getByText('Data: Simulated')).toBeHidden();
}

test('acceptance check 3: at tier 0, the Lightning layer opens Store and requests no lightning', async ({
  app,
  page,
}) => {
  await launchWithLayers(app, ['lightning'], { tier: 0 });
  await app.pressButton('Layers');
  await app.pressButton(/^Lightning.*Tier 1/);
  await expect(page).toHaveURL(/\/store\?tier=1/);
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  expect(app.getRequests('/lightning')).toEqual([]);
});

test('lightning: toggle, options, tap, inspector and gap', async ({ app, page }) => {
  await app.launch({ tier: 1, position: null, camera: { ...STORM_AREA, zoom: 9.5 }, state: WITHOUT_TRACKS });
  await switchOnAndChoose(app, 'Lightning', '30 min');
  const strike = await findStrike(app);
  await app.tapMap(strike);
  await expect(page.getByText('Peak current not measured')).toBeVisible();
  await closeSheet(app);
  await app.longPressMap(strike);
  await expect(page.getByTestId('layer-readout-lightning')).toContainText(
    /Within 10 mi, last 30 min\d+ strikes/,
  );
  await expectGapAfterRestart(app, 'lightning');
});

test('observations: toggle, options, tap, inspector and gap', async ({ app, page }) => {
  await app.launch({ tier: 2, position: null, camera: { ...NORMAN, zoom: 9.5 }, state: WITHOUT_TRACKS });
  await switchOnAndChoose(app, 'Observations', 'Dewpoint');
  const station = await findStation(app);
  await app.tapMap(station);
  await expect(page.getByTestId('raw-metar')).toHaveText(station.raw);
  await closeSheet(app);
  await app.longPressMap(station);
  const temperatureF = Math.round(station.temperatureC! * 1.8 + 32);
  await expect(page.getByTestId('layer-readout-observation')).toContainText(
    new RegExp(`${station.stationId}.*${temperatureF}/`),
  );
  await expectGapAfterRestart(app, 'observation');
});

test('probability: toggle, options, tap, inspector and gap', async ({ app, page }) => {
  await app.launch({ tier: 2, position: null, camera: { ...STORM_AREA, zoom: 9 }, state: WITHOUT_TRACKS });
  await switchOnAndChoose(app, 'Probability of severe', 'Tornado');
  await expect(getChip(app, 'probability')).toContainText('Tornado probability');
  const storm = await findStorm(app);
  await app.tapMap(storm);
  await expect(page.getByTestId('hazard-Hail')).toContainText(`${storm.hailPercent}%`);
  await expect(page.getByRole('img', { name: /Trend over 30 minutes/ })).toBeVisible();
  await closeSheet(app);
  await app.longPressMap(storm);
  await expect(page.getByTestId('layer-readout-probability')).toContainText(`${storm.tornadoPercent}%`);
  await expectGapAfterRestart(app, 'probability');
});

test('a failing layer leaves the others working', async ({ app }) => {
  await app.failRequests(LAYER_PATHS.probability, 502, 'invalid_upstream_data');
  await launchWithLayers(app, ['probability', 'lightning']);
  await expect(getChip(app, 'probability')).toContainText('Unavailable');
  await waitForData(app, 'lightning');
});

test('the layers follow the radar loop without a request', async ({ app }) => {
  await launchWithLayers(app, ['probability'], { position: null });
  await waitForLoop(app);
  await findStorm(app);
  const requestCount = app.getRequests(LAYER_PATHS.probability).length;
  await app.pressButton('Play');
  await expect
    .poll(() => getChip(app, 'probability').textContent(), { intervals: [100] })
    .toMatch(/\d\d min ago/);
  expect(app.getRequests(LAYER_PATHS.probability)).toHaveLength(requestCount);
});
