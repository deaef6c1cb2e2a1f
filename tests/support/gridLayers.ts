import type { Tier } from '@/core/billing/entitlement';
import { toMercator } from '@/core/geo/mercator';
import type { GridKind } from '@/core/grids/kinds';
import type { ProductId } from '@/core/grids/products';
import { TILE_SIZE } from '@/core/grids/tiles';
import { MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';
import { setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';

import { createFakeServices, type FakeHandler, type FakeResponse } from './fakeServices';
import { startStore } from './startStore';

export const NOW_MS = Date.parse('2026-05-20T21:00:00Z');
export const CENTER = { lat: 35.3, lon: -97.3 };
export const VIEWPORT = { ...toMercator(CENTER), zoom: 7, width: 390, height: 844 };
/** The value of a code is half of the code. */
export const VALUE_TABLE = Array.from({ length: 256 }, (_, code) => (code < 2 ? null : code / 2));
export const TILE_CODE = 100;

export const getMinutesAgo = (minuteCount: number) => NOW_MS - minuteCount * MINUTE_MS;
export const createCodes = (code: number) => new Uint8Array(TILE_SIZE ** 2).fill(code);

/** A layer with a frame for each age, oldest first. Its tile paths are /tiles/<kind>/<age>/<content>/z/x/y. */
export function createGridLayer(
  kind: GridKind,
  productId: ProductId,
  agesMin: number[],
  overrides: Partial<Schemas['GridLayer']> = {},
): Schemas['GridLayer'] {
  const product = { id: productId, name: productId, unit: 'dBZ' as const, hasIsolines: true, hasBarbs: true };
  const hasBarbs = kind === 'analysis' || kind === 'model';
  const frames = agesMin.map((ageMin, index) => {
    const getTemplate = (content: string) => `/tiles/${kind}/${ageMin}/${content}/{z}/{x}/{y}`;
    return {
      validTime: new Date(getMinutesAgo(ageMin)).toISOString(),
      forecastHour: kind === 'model' ? index : 0,
      tilePath: getTemplate('value'),
      isolinePath: getTemplate('isolines'),
      uTilePath: hasBarbs ? getTemplate('u') : null,
      vTilePath: hasBarbs ? getTemplate('v') : null,
    };
  });
  const run = { time: frames[0]!.validTime, isComplete: true };
  return {
    kind,
    product,
    products: [product],
    sourceLabel: 'Source',
    credit: 'NOAA',
    unit: 'dBZ',
    valueTable: VALUE_TABLE,
    barbValueTable: hasBarbs ? VALUE_TABLE : null,
    contourLevels: [],
    bounds: [-130, 20, -60, 55],
    maxZoom: 7,
    validTime: frames.at(kind === 'model' ? 0 : -1)!.validTime,
    maxAgeS: 900,
    frames,
    forecast: kind === 'model' ? { model: 'hrrr', run, runs: [run], incompleteRunTime: null } : null,
    ...overrides,
  };
}

/** Services whose server lists `layers` and answers every tile, unless `failures` has a prefix of its path. */
export function createGridServices(layers: Schemas['GridLayer'][], tier: Tier = 2) {
  const services = createFakeServices({ tier });
  const { handlers, requests } = services.server;
  const failures = new Map<string, FakeResponse | Promise<FakeResponse> | null>();
  const setLayer = (data: Schemas['GridLayer']) => handlers.set(`/layer/${data.kind}`, () => ({ data }));
  layers.forEach(setLayer);
  const getExactHandler = handlers.get.bind(handlers);
  handlers.get = (path): FakeHandler | undefined => {
    const failure = [...failures].find(([prefix]) => path.startsWith(prefix))?.[1];
    if (failure !== undefined) return failure ? () => failure : undefined;
    if (path.includes('/isolines/')) return () => ({ data: { features: [] } });
    return path.startsWith('/tiles/')
      ? () => ({ data: createCodes(TILE_CODE).buffer })
      : getExactHandler(path);
  };
  const getPaths = (prefix: string) =>
    requests.map(({ url }) => url!).filter((url) => url.startsWith(prefix));
  return { services, failures, setLayer, getPaths };
}

/** The running store with the map over Oklahoma. Use it with fake timers. */
export async function startGridStore(...parameters: Parameters<typeof createGridServices>) {
  jest.setSystemTime(NOW_MS);
  const server = createGridServices(...parameters);
  const { store } = await startStore(server.services);
  const dispatch = async (action: Parameters<typeof store.dispatch>[0] | ((...rest: never[]) => void)) => {
    store.dispatch(action as Parameters<typeof store.dispatch>[0]);
    await jest.advanceTimersByTimeAsync(10);
  };
  await dispatch(setViewport(VIEWPORT));
  const enable = (id: GridKind, isEnabled = true) => dispatch(setLayerEnabled({ id, isEnabled }));
  return { ...server, store, dispatch, enable };
}
