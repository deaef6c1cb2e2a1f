import type { FeatureLayerId } from '@/state/features/windowQuery';

import { type App, type LaunchOptions, NORMAN } from './support/App';
import { collapseChips, expandChips, readChips } from './support/chips';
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
import { expect } from './support/fixtures';
import { defineScene } from './support/scenes';

const ALL_LAYERS: FeatureLayerId[] = ['lightning', 'observation', 'probability'];
const STORM_CAMERA = { ...STORM_AREA, zoom: 8.6 };

async function showLayers(app: App, ids: FeatureLayerId[], options: LaunchOptions = {}) {
  await launchWithLayers(app, ids, { camera: STORM_CAMERA, ...options });
  await readChips(app, ids.length, async () => {
    for (const id of ids) await waitForData(app, id);
  });
}

defineScene('features-map', (app) => showLayers(app, ALL_LAYERS));

defineScene('features-map-light-metric', (app) =>
  showLayers(app, ALL_LAYERS, {
    camera: { ...NORMAN, zoom: 6.5 },
    state: { settings: { mapStyle: 'light', units: 'metric' } },
  }),
);

defineScene('features-dewpoints', (app) =>
  showLayers(app, ['observation'], {
    camera: { lat: 35.5, lon: -99, zoom: 6 },
    state: { featureOptions: { stationProduct: 'dewpoint' } },
  }),
);

for (const id of ALL_LAYERS) {
  defineScene(`${id}-options`, async (app) => {
    await showLayers(app, [id]);
    await getChip(app, id).click();
  });
}

defineScene('lightning-detail', async (app) => {
  await showLayers(app, ['lightning']);
  await app.tapMap(await findStrike(app));
});

defineScene('observation-detail', async (app) => {
  await showLayers(app, ['observation'], { camera: { ...NORMAN, zoom: 10 } });
  await app.tapMap(await findStation(app));
});

defineScene('probability-detail', async (app) => {
  await showLayers(app, ['probability']);
  await app.tapMap(await findStorm(app));
});

defineScene('features-inspector', async (app) => {
  await launchWithLayers(app, ALL_LAYERS, { camera: STORM_CAMERA });
  await expandChips(app);
  const storm = await findStorm(app);
  await collapseChips(app);
  await app.longPressMap(storm);
});

defineScene('features-offline-gap-error', async (app) => {
  await app.failRequests(LAYER_PATHS.lightning, null);
  await app.failRequests(LAYER_PATHS.observation, 404, 'not_found');
  await app.failRequests(LAYER_PATHS.probability, 502);
  await launchWithLayers(app, ALL_LAYERS);
  await expect(getChip(app, 'probability')).toContainText('Unavailable');
});

defineScene('features-loading-out-of-coverage', async (app) => {
  await app.page.route(`**${LAYER_PATHS.observation}?*`, () => {});
  await launchWithLayers(app, ALL_LAYERS, { site: 'PGUA', camera: { lat: 13.45, lon: 144.8, zoom: 8 } });
  await expandChips(app);
  await expect(getChip(app, 'probability')).toContainText('Not available in this area');
});

defineScene('features-detail-expired', (app) => launchWithLayers(app, [], { path: '/features/storm?id=1' }));

defineScene('features-locked', (app) => app.launch({ path: '/layers/lightning' }));

defineScene('lightning-options-offline', async (app) => {
  await app.failRequests(LAYER_PATHS.lightning, null);
  await launchWithLayers(app, ['lightning'], { path: '/layers/lightning' });
  await app.page.getByText('No connection').waitFor();
});
