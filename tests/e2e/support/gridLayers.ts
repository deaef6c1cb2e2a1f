import type { GridKind } from '@/core/grids/kinds';
import type { ProductId } from '@/core/grids/products';

import type { App, LaunchOptions } from './App';
import { readChips } from './chips';
import { expect } from './fixtures';

const READY_PATTERN = /\d:\d\d [AP]M [A-Z]+ · |Valid /;
// Norman is then above the layers' chips, where a long press reaches the map.
const CAMERA = { lat: 34.6, lon: -97.3, zoom: 8 };
const DEFAULT_PRODUCTS: Record<GridKind, ProductId> = {
  satellite: 'infrared',
  mosaic: 'composite-reflectivity',
  analysis: 'temperature',
  model: 'simulated-reflectivity',
  contour: 'hail-size',
};

export interface GridLaunchOptions extends LaunchOptions {
  isolineKinds?: GridKind[];
  modelId?: string;
}

export const getGridChip = (app: App, kind: GridKind) => app.page.getByTestId(`layer-status-${kind}`);

/** Starts at tier 2 with a layer switched on for each entry of `products`. */
export function launchWithGrids(
  app: App,
  products: Partial<Record<GridKind, ProductId>>,
  { isolineKinds = [], modelId, ...options }: GridLaunchOptions = {},
) {
  const getField = (kind: GridKind) => ({
    display: isolineKinds.includes(kind) ? 'isolines' : 'fill',
    hasBarbs: true,
  });
  const state = {
    layers: { enabled: Object.fromEntries(Object.keys(products).map((kind) => [kind, true])) },
    gridOptions: {
      products: { ...DEFAULT_PRODUCTS, ...products },
      fields: { analysis: getField('analysis'), model: getField('model') },
      modelId: modelId ?? null,
    },
    // Each frame of a loop is one simulation on the server.
    settings: { frames: 2 },
    ...options.state,
  };
  return app.launch({ tier: 2, camera: CAMERA, ...options, state });
}

export async function waitForGrid(app: App, kind: GridKind) {
  await expect(getGridChip(app, kind)).toContainText(READY_PATTERN, { timeout: 80_000 });
  await expect(getGridChip(app, kind)).not.toContainText('Loading', { timeout: 80_000 });
}

/** Waits until the app has sent no layer request for a second, and all of them have ended. */
export async function waitForGridRequests(app: App) {
  for (let requestCount = -1; requestCount !== app.getRequests('/layer/').length;) {
    const requests = app.getRequests('/layer/');
    requestCount = requests.length;
    await Promise.all(requests.map((request) => request.response()));
    await app.page.waitForTimeout(1000);
  }
}

export async function showGrids(...[app, products, options]: Parameters<typeof launchWithGrids>) {
  await launchWithGrids(app, products, options);
  const kinds = Object.keys(products) as GridKind[];
  await readChips(app, kinds.length, async () => {
    for (const kind of kinds) await waitForGrid(app, kind);
  });
  await waitForGridRequests(app);
}
