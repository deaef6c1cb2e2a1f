import type { GridKind } from '@/core/grids/kinds';
import type { ProductId } from '@/core/grids/products';

import { type App, KTLX, NORMAN } from './support/App';
import { expandChips } from './support/chips';
import { expect } from './support/fixtures';
import { getGridChip, launchWithGrids, showGrids, waitForGrid } from './support/gridLayers';
import { defineScene } from './support/scenes';
import { expandSheet } from './support/sheets';

const PLAINS = { camera: { lat: 34.5, lon: -98, zoom: 5.2 } };
const REGION = { camera: { ...KTLX, lat: 34.9, zoom: 6.8 } };
const STORM = { camera: { lat: 35.2, lon: -97.45, zoom: 8.8 } };

const FILLS: [GridKind, ProductId, typeof PLAINS][] = [
  ['satellite', 'infrared', REGION],
  ['satellite', 'visible', REGION],
  ['satellite', 'water-vapor', PLAINS],
  ['mosaic', 'composite-reflectivity', { camera: { lat: 29, lon: -97, zoom: 4.4 } }],
  ['mosaic', 'precipitation-24h', REGION],
  ['analysis', 'temperature', PLAINS],
  ['analysis', 'dewpoint', PLAINS],
  ['analysis', 'cape', PLAINS],
  ['analysis', 'helicity-1km', PLAINS],
  ['model', 'simulated-reflectivity', REGION],
];

for (const [kind, productId, options] of FILLS) {
  defineScene(`grid-${kind}-${productId}`, (app) => showGrids(app, { [kind]: productId }, options));
}

defineScene('grid-model-isolines', (app) =>
  showGrids(app, { model: 'pressure' }, { ...PLAINS, isolineKinds: ['model'], modelId: 'gfs' }),
);
defineScene('grid-contour-hail', (app) => showGrids(app, { contour: 'hail-swath-1h' }, STORM));
defineScene('grid-contour-rotation', (app) => showGrids(app, { contour: 'rotation-track-1h' }, STORM));

const THREE_LAYERS = { satellite: 'visible', analysis: 'dewpoint', contour: 'hail-size' } as const;

defineScene('grid-three-layers-light-map', (app) =>
  showGrids(app, THREE_LAYERS, {
    ...REGION,
    isolineKinds: ['analysis'],
    state: { settings: { mapStyle: 'light' } },
  }),
);

defineScene('grid-inspector', async (app) => {
  await showGrids(app, THREE_LAYERS, { isolineKinds: ['analysis'] });
  await app.longPressMap(NORMAN);
  await expect(app.page.getByTestId('layer-readout-analysis')).toContainText('°F');
});

async function openOptions(app: App, kind: GridKind, productId: ProductId) {
  await launchWithGrids(app, { [kind]: productId }, REGION);
  await waitForGrid(app, kind);
  await getGridChip(app, kind).click();
  await app.page.getByRole('radiogroup', { name: 'Product' }).waitFor();
}

defineScene('grid-options-satellite', (app) => openOptions(app, 'satellite', 'infrared'));
defineScene('grid-options-mosaic', (app) => openOptions(app, 'mosaic', 'precipitation-rate'));
defineScene('grid-options-analysis', (app) => openOptions(app, 'analysis', 'shear-6km'));
defineScene('grid-options-model', (app) => openOptions(app, 'model', 'cape'));

defineScene('grid-options-model-runs', async (app) => {
  await openOptions(app, 'model', 'cape');
  await expandSheet(app);
  await app.page.getByRole('switch', { name: 'Wind barbs' }).scrollIntoViewIfNeeded();
});

defineScene('grid-options-contour', async (app) => {
  await openOptions(app, 'contour', 'hail-swath-24h');
  await expandSheet(app);
  await app.page.getByRole('radio', { name: 'Archive' }).click();
});

const FAILURES = [
  ['gap', 404, 'not_found', 'No data for this time'],
  ['out-of-coverage', 404, 'out_of_coverage', 'Not available in this area'],
  ['offline', null, undefined, 'Offline'],
  ['error', 502, 'invalid_upstream_data', 'Unavailable'],
  ['loading', 503, 'still_loading', 'Loading'],
] as const;

for (const [name, status, code, text] of FAILURES) {
  defineScene(`grid-state-${name}`, async (app) => {
    await app.failRequests('/layer/mosaic', status, code);
    if (status) await app.page.route('**/layer/mosaic/options', (route) => route.continue());
    await launchWithGrids(app, { mosaic: 'composite-reflectivity' });
    await expect(getGridChip(app, 'mosaic')).toContainText(text);
    await getGridChip(app, 'mosaic').click();
  });
}

defineScene('grid-state-locked', (app) => app.launch({ path: '/layers/satellite' }));

defineScene('grid-chips-expanded', async (app) => {
  await showGrids(app, THREE_LAYERS, { isolineKinds: ['analysis'] });
  await expandChips(app);
});
