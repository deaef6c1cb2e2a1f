import { GRID_KINDS, type GridKind } from '@/core/grids/kinds';
import type { ProductId } from '@/core/grids/products';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { type LayerId, setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';
import { setPaneCount } from '@/state/panes/slice';
import { setPlaying, setProduct } from '@/state/radar/slice';
import { setSite } from '@/state/sites/slice';
import type { AppStore } from '@/state/store';

import { createAlert, createAlertList, createBox, createFeed, MOORE } from './alerts';
import { createFakeServices, type FakeHandler } from './fakeServices';
import { createMetadata, createReport, createStorm, createStrikeBody, NOW_MS } from './featureResponses';
import { createCodes, createGridLayer, TILE_CODE, VIEWPORT } from './gridLayers';
import { CROWD_MENU } from './reports';
import { createAzimuths, encodeSweep, type SweepOptions } from './scans';
import { createDiscussion, createOutlook, createOutlookBody, createStormReport } from './textResponses';
import { createTrack } from './tracks';

const SCAN_INTERVAL_MS = 2 * MINUTE_MS;
const SMALL_SWEEP: SweepOptions = { azimuthsDeg: createAzimuths(8), radialWidthDeg: 45 };
const CELL_IDS = Array.from({ length: 20 }, (_, index) => `A${index}`);
const FEATURE_LAYER_IDS: LayerId[] = [
  'lightning',
  'statement',
  'outlook',
  'discussion',
  'stormReport',
  'observation',
  'probability',
];
const GRID_PRODUCTS: Record<GridKind, ProductId> = {
  satellite: 'infrared',
  mosaic: 'composite-reflectivity',
  analysis: 'temperature',
  model: 'simulated-reflectivity',
  contour: 'hail-size',
};

const formatIsoTime = (timeMs: number) => new Date(timeMs).toISOString();

/** The times of the newest `count` scans, oldest first. */
export function listScanTimes(count: number): number[] {
  const newestMs = Date.now() - (Date.now() % SCAN_INTERVAL_MS);
  return Array.from({ length: count }, (_, index) => newestMs - (count - 1 - index) * SCAN_INTERVAL_MS);
}

/** The same times as ages before NOW_MS, which the response builders take. They are negative after it. */
const listAgesMin = (count: number) => listScanTimes(count).map((timeMs) => (NOW_MS - timeMs) / MINUTE_MS);

const createWindow = () => createMetadata([[listAgesMin(200)[0]!, listAgesMin(1)[0]!]]);

/** Every scan interval, one warning begins and one ends. One in each hour covers the user. */
function createAlerts() {
  const timesMs = listScanTimes(15);
  const alerts = timesMs.map((timeMs) => {
    const [issued, expires] = [formatIsoTime(timeMs), formatIsoTime(timeMs + 30 * MINUTE_MS)];
    const area = timeMs % HOUR_MS === 0 ? {} : { polygon: createBox(-98.6, 35.25, -98.3, 35.45) };
    return createAlert({ id: `tornado-${timeMs}`, firstIssued: issued, issued, expires, ...area });
  });
  const feeds = [createFeed({ updated: formatIsoTime(Date.now()) })];
  return createAlertList(alerts, { version: timesMs.at(-1)!, feeds });
}

function createTrackPage(since: string) {
  const volumes = listScanTimes(30)
    .map((timeMs) => ({
      time: formatIsoTime(timeMs),
      tracks: CELL_IDS.map((cellId) => createTrack(timeMs, { cellId })),
    }))
    .filter(({ time }) => time > since);
  return { provider: 'NOAA', volumes, nextSince: volumes.at(-1)?.time ?? since, hasMore: false };
}

function createLayerBodies(): Record<string, () => unknown> {
  const createCollection = (createFeature: (ageMin: number) => object) => () => ({
    ...createWindow(),
    features: listAgesMin(15).map(createFeature),
  });
  return {
    ...Object.fromEntries(
      GRID_KINDS.map((kind) => [kind, () => createGridLayer(kind, GRID_PRODUCTS[kind], listAgesMin(6))]),
    ),
    observation: createCollection((ageMin) => createReport(ageMin)),
    probability: createCollection((ageMin) => createStorm(ageMin, 60)),
    stormReport: createCollection((ageMin) => createStormReport(ageMin)),
    discussion: createCollection((ageMin) => createDiscussion({ id: `discussion-${ageMin}` })),
    outlook: () => createOutlookBody(createOutlook({ HIGH: 1 })),
  };
}

/** Tier 2 services whose server has new weather at every time. The server keeps no state. */
export function createWeatherServices(sweepOptions = SMALL_SWEEP) {
  const services = createFakeServices({ tier: 2 });
  const { handlers } = services.server;
  const { scan, bytes } = encodeSweep(sweepOptions);
  const listScans = ({ site, product }: { site: string; product: string }, count: number) =>
    listScanTimes(count)
      .reverse()
      .map((timeMs) => ({
        ...scan,
        siteId: site,
        productCode: product,
        scanTime: formatIsoTime(timeMs),
        dataPath: `/scan/data/${site}/${product}/${timeMs}`,
      }));
  handlers.set('/scan', ({ params }) => {
    const [newest] = listScans(params, 1);
    return newest!.scanTime === params.since ? { status: 204 } : { data: newest };
  });
  handlers.set('/scans', ({ params }) => ({ data: listScans(params, params.count) }));
  handlers.set('/alerts', ({ params }) => ({ data: params.kind ? createAlertList([]) : createAlerts() }));
  handlers.set('/tracks', ({ params }) => ({ data: createTrackPage(params.since) }));
  handlers.set('/lightning', ({ params }) => {
    const maxAgeMin = (NOW_MS - Date.parse(params.start)) / MINUTE_MS;
    const agesMin = listAgesMin(15).filter((ageMin) => ageMin <= maxAgeMin);
    return { data: createStrikeBody(agesMin, createWindow()) };
  });
  handlers.set('/sites/outages', () => ({ data: [] }));
  handlers.set('/reports/menu', () => ({ data: CROWD_MENU }));
  for (const [id, createBody] of Object.entries(createLayerBodies())) {
    handlers.set(`/layer/${id}`, () => ({ data: createBody() }));
  }
  const getExactHandler = handlers.get.bind(handlers);
  handlers.get = (path): FakeHandler | undefined => {
    if (path.startsWith('/scan/data/')) return () => ({ data: bytes.slice().buffer });
    if (path.includes('/isolines/')) return () => ({ data: { features: [] } });
    if (path.startsWith('/tiles/')) return () => ({ data: createCodes(TILE_CODE).buffer });
    return getExactHandler(path);
  };
  services.location.allow(MOORE);
  return services;
}

/** Four playing panes and every layer. Only one filled layer can be on, so the last of those stays. */
export function enableEveryFeature({ dispatch }: AppStore): void {
  dispatch(setSite('KTLX'));
  dispatch(setViewport(VIEWPORT));
  dispatch(setProduct('SRV'));
  dispatch(setPaneCount(4));
  for (const id of [...FEATURE_LAYER_IDS, ...GRID_KINDS]) dispatch(setLayerEnabled({ id, isEnabled: true }));
  dispatch(setPlaying(true));
}
