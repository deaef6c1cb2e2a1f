import { BASE_ENTITLEMENT, type Tier } from '@/core/billing/entitlement';
import { fromMercator, toMercator, unprojectPoint } from '@/core/geo/mercator';
import { MINUTE_MS } from '@/core/time';
import { selectCamera, setViewport } from '@/state/map';
import { closePanes, openPanes, setPaneProduct, setPaneTilt } from '@/state/panes/actions';
import { selectPaneCount } from '@/state/panes/slice';
import { seekToScan } from '@/state/radar/playback';
import { PANE_SELECTORS, selectLoadedScans, selectRadarProblem } from '@/state/radar/selectors';
import { setProduct } from '@/state/radar/slice';
import { FrameCache } from '@/ui/radar/FrameCache';

import { createArchiveServices, getArchiveTime, startArchive } from '../archive/startArchive';
import { advanceTime, createRadarServices, startRadar } from '../radar/startRadar';

const SECOND_PANE = PANE_SELECTORS[1];

async function startPanes({ tier = 1 as Tier, frames = new FrameCache(), velocityFrameCount = 6 } = {}) {
  const { services, server, radar } = createRadarServices({ tier });
  const reflectivity = radar.publishLoop(6);
  const velocity = radar.publishLoop(velocityFrameCount, { productCode: 'VEL' });
  const { store } = await startRadar(services, frames);
  store.dispatch(openPanes(2));
  await advanceTime();
  return { store, services, server, radar, reflectivity, velocity };
}

test('each pane follows the new scans of its own product', async () => {
  const { store, radar } = await startPanes();
  const newScan = radar.publishScan(Date.now() + MINUTE_MS, { productCode: 'VEL' });
  await advanceTime(MINUTE_MS);
  expect(SECOND_PANE.selectDisplayedScan(store.getState())).toEqual(newScan);
});

test('a pane has its own tilt', async () => {
  const { store, radar } = await startPanes();
  radar.publishLoop(1, { productCode: 'VEL', tilt: 1.5 });
  store.dispatch(setPaneTilt(1, 1.5));
  await advanceTime();
  const tilts = [PANE_SELECTORS[0], SECOND_PANE].map(
    (pane) => pane.selectDisplayedScan(store.getState())?.tilt,
  );
  expect(tilts).toEqual([0.5, 1.5]);
});

test('the slider moves every pane', async () => {
  const { store, velocity } = await startPanes();
  store.dispatch(seekToScan(selectLoadedScans(store.getState())[2]));
  expect(SECOND_PANE.selectDisplayedScan(store.getState())).toEqual(velocity[2]);
});

test('a pane without a scan near the shared time shows none', async () => {
  const { store } = await startPanes({ velocityFrameCount: 1 });
  store.dispatch(seekToScan(selectLoadedScans(store.getState())[0]));
  expect(SECOND_PANE.selectDisplayedScan(store.getState())).toBeUndefined();
});

test('two panes of one product download each frame once', async () => {
  const { store, radar, reflectivity } = await startPanes();
  store.dispatch(setPaneProduct(1, 'REF'));
  await advanceTime();
  expect(SECOND_PANE.selectLoadedScans(store.getState())).toEqual(reflectivity);
  expect(radar.getDownloadedPaths()).toHaveLength(12);
});

test('a full cache evicts no frame of a visible pane', async () => {
  const { store, velocity } = await startPanes({ frames: new FrameCache(1) });
  expect(SECOND_PANE.selectLoadedScans(store.getState())).toEqual(velocity);
  expect(selectLoadedScans(store.getState())).toHaveLength(6);
});

test('a missing product is a problem of its pane only', async () => {
  const state = (await startPanes({ velocityFrameCount: 0 })).store.getState();
  expect([selectRadarProblem(state), SECOND_PANE.selectRadarProblem(state)]).toEqual([
    null,
    'missingProduct',
  ]);
});

test('the second pane does not open on the product of the first', async () => {
  const { store } = await startRadar(createRadarServices({ tier: 1 }).services);
  store.dispatch(setProduct('VEL'));
  store.dispatch(openPanes(2));
  expect(SECOND_PANE.selectProductCode(store.getState())).toBe('REF');
});

test('a locked pane sends no request', async () => {
  const { server } = await startPanes({ tier: 0 });
  expect(server.requests.filter(({ params }) => params?.product === 'VEL')).toEqual([]);
});

test('losing the tier closes the panes', async () => {
  const { store, services } = await startPanes();
  services.billing.update({ entitlement: BASE_ENTITLEMENT });
  expect(selectPaneCount(store.getState())).toBe(1);
});

test('in the archive each pane loads the same window', async () => {
  const { services, radar } = createArchiveServices();
  const velocity = radar.publishScan(getArchiveTime(2), { siteId: 'KLIX', productCode: 'VEL' });
  const store = await startArchive(services);
  store.dispatch(openPanes(2));
  await advanceTime();
  expect(SECOND_PANE.selectDisplayedScan(store.getState())).toEqual(velocity);
});

describe('a single map whose lower half is covered by controls', () => {
  const viewport = { ...toMercator({ lat: 35, lon: -97 }), zoom: 9, width: 400, height: 800 };
  const insets = { top: 0, right: 0, bottom: 400, left: 0 };

  async function openOverViewport() {
    const { store } = await startRadar(createRadarServices({ tier: 1 }).services);
    store.dispatch(setViewport(viewport));
    store.dispatch(openPanes(2, insets));
    return store;
  }

  test('opens the panes on its visible centre', async () => {
    const camera = selectCamera((await openOverViewport()).getState())!;
    expect(fromMercator(camera).lat).toBeCloseTo(unprojectPoint(viewport, { x: 200, y: 200 }).lat, 6);
  });

  test('returns to the same view when they close', async () => {
    const store = await openOverViewport();
    store.dispatch(closePanes(insets));
    expect(selectCamera(store.getState())!.y).toBeCloseTo(viewport.y, 9);
  });
});
