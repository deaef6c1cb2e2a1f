import { type App, KTLX, type LaunchOptions } from './support/App';
import { expandChips, readChips } from './support/chips';
import { expect } from './support/fixtures';
import { defineScene } from './support/scenes';
import { findTornadoReport, getTextChip, launchWithTextLayers, waitForTextLayer } from './support/textLayers';

const PLAINS = { lat: 34, lon: -97, zoom: 4.3 };
const STORM_CAMERA = { lat: KTLX.lat + 0.25, lon: KTLX.lon, zoom: 8 };

async function showOutlook(app: App, type: string, day: number, options: LaunchOptions = {}) {
  const state = { textOptions: { outlook: { type, day } }, ...options.state };
  await launchWithTextLayers(app, ['outlook'], { camera: PLAINS, ...options, state });
  await waitForTextLayer(app, 'outlook');
}

async function openProduct(app: App, type: string) {
  await app.launch({ tier: 1, path: `/text?type=${type}` });
  await app.page.getByTestId('text-product').first().click();
  await app.page.getByRole('img', { name: /^Map of the/ }).waitFor();
}

defineScene('text-list', async (app) => {
  await app.launch({ tier: 1, path: '/text' });
  await app.page.getByTestId('text-product').first().waitFor();
});
defineScene('text-discussion', (app) => openProduct(app, 'discussion'));
defineScene('text-outlook', (app) => openProduct(app, 'outlook'));
defineScene('text-original', async (app) => {
  await openProduct(app, 'statement');
  await app.page.getByRole('radio', { name: 'Original' }).click();
});
defineScene('text-archive', async (app) => {
  await app.launch({ tier: 2, path: '/text/archive' });
  await app.page.getByLabel('Date').fill('2013-05-20');
  await app.page.getByTestId('text-product').first().waitFor();
});
defineScene('text-archive-office-required', async (app) => {
  await app.launch({ tier: 2, path: '/text/archive' });
  await app.pressButton(/^Type/);
  await app.page.getByRole('radio', { name: 'Forecast discussions' }).click();
});
defineScene('text-archive-types', async (app) => {
  await app.launch({ tier: 2, path: '/text/archive' });
  await app.pressButton(/^Type/);
});
defineScene('text-offices', (app) => app.launch({ tier: 2, path: '/text/offices' }));
defineScene('text-locked', (app) => app.launch({ path: '/text' }));
defineScene('text-unavailable', async (app) => {
  await app.failRequests('/text', 502);
  await app.launch({ tier: 1, path: '/text' });
});
defineScene('text-loading', async (app) => {
  await app.page.route(`${app.api.url}/text`, () => {});
  await app.launch({ tier: 1, path: '/text' });
});
defineScene('text-empty', async (app) => {
  const json = { products: [], unavailableSources: [] };
  await app.page.route(`${app.api.url}/text`, (route) => route.fulfill({ json }));
  await app.launch({ tier: 1, path: '/text?type=statement' });
});
defineScene('text-offline', async (app) => {
  await app.failRequests('/text', null);
  await app.launch({ tier: 2, path: '/text/offices' });
});
defineScene('text-incomplete', async (app) => {
  const json = { products: [], unavailableSources: ['Discussions', 'Canadian statements'] };
  await app.page.route(`${app.api.url}/text`, (route) => route.fulfill({ json }));
  await app.launch({ tier: 1, path: '/text' });
});

defineScene('outlook-convective', (app) => showOutlook(app, 'convective', 1));
defineScene('outlook-hatched-light', (app) =>
  showOutlook(app, 'tornado', 1, { state: { settings: { mapStyle: 'light' } } }),
);
defineScene('outlook-no-risk', async (app) => {
  await showOutlook(app, 'convective', 7);
  await getTextChip(app, 'outlook').click();
});
defineScene('outlook-detail', async (app) => {
  await showOutlook(app, 'hail', 1);
  await app.tapMap({ lat: 35.6, lon: -98 });
});
defineScene('outlook-layer-rows', async (app) => {
  await showOutlook(app, 'convective', 1);
  await app.pressButton('Layers');
});

defineScene('text-layers-map', async (app) => {
  await launchWithTextLayers(app, ['outlook', 'discussion', 'stormReport'], {
    camera: { ...KTLX, zoom: 7.3 },
  });
  await readChips(app, 3, () => waitForTextLayer(app, 'stormReport'));
});
defineScene('text-layers-archive', async (app) => {
  const path = '/radar?site=KTLX&product=REF&time=2013-05-20T20:16Z';
  const state = { settings: { frames: 2 } };
  await launchWithTextLayers(app, ['discussion', 'stormReport', 'outlook'], { tier: 2, path, state });
  await expandChips(app);
  await expect(getTextChip(app, 'stormReport')).toContainText('May 20, 2013', { timeout: 60_000 });
});
defineScene('text-layers-failures', async (app) => {
  await app.failRequests('/layer/outlook', null);
  await app.failRequests('/layer/discussion', 502);
  await app.failRequests('/layer/stormReport', 404, 'not_found');
  await launchWithTextLayers(app, ['outlook', 'discussion', 'stormReport']);
  await expect(getTextChip(app, 'discussion')).toContainText('Unavailable');
});
defineScene('discussion-detail', async (app) => {
  await launchWithTextLayers(app, ['discussion']);
  await waitForTextLayer(app, 'discussion');
  await app.tapMap({ lat: KTLX.lat + 0.1, lon: KTLX.lon - 0.2 });
});
defineScene('storm-report-detail', async (app) => {
  await launchWithTextLayers(app, ['stormReport'], { camera: STORM_CAMERA });
  await app.tapMap(await findTornadoReport(app));
});
for (const id of ['statement', 'discussion', 'stormReport'] as const) {
  defineScene(`${id}-options`, async (app) => {
    await launchWithTextLayers(app, [id]);
    await waitForTextLayer(app, id);
    await getTextChip(app, id).click();
  });
}
