import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { selectTiles } from '@/state/grids/data';
import { updateFieldOptions } from '@/state/grids/options';
import { selectGridReadout } from '@/state/grids/readout';
import { selectGridStatus, selectHaveBarbsFailed } from '@/state/grids/status';
import { getTileCache, MAX_TILE_COUNTS } from '@/state/grids/TileCache';
import { setLayerOpacity } from '@/state/layers';
import { setInspectedPosition, setViewport } from '@/state/map';
import { updateSettings } from '@/state/settings';

import { CENTER, createGridLayer, getMinutesAgo, startGridStore, VIEWPORT } from '../../support/gridLayers';

jest.useFakeTimers();

const MOSAIC = createGridLayer('mosaic', 'composite-reflectivity', [2]);
const ANALYSIS = createGridLayer('analysis', 'temperature', [10]);

test('a change of units, smoothing or opacity makes no request', async () => {
  const { enable, dispatch, getPaths } = await startGridStore([ANALYSIS]);
  await enable('analysis');
  const requestCount = getPaths('/tiles').length;
  await dispatch(updateSettings({ units: 'metric', smoothing: true }));
  await dispatch(setLayerOpacity({ id: 'analysis', opacity: 0.3 }));
  expect(getPaths('/tiles')).toHaveLength(requestCount);
});

test('a restart reads the tiles from the file cache', async () => {
  const first = await startGridStore([MOSAIC]);
  await first.enable('mosaic');
  const second = await startGridStore([MOSAIC]);
  second.services.fileCache = first.services.fileCache;
  await second.enable('mosaic');
  expect(selectGridStatus(second.store.getState(), 'mosaic').kind).toBe('ready');
  expect(second.getPaths('/tiles')).toEqual([]);
});

test('a long pan keeps no more tiles in memory than the limit', async () => {
  const { store, enable, dispatch, getPaths } = await startGridStore([MOSAIC]);
  await enable('mosaic');
  for (let step = 0; step < 8; step++) {
    await dispatch(setViewport({ ...VIEWPORT, width: 2500, height: 2500, x: step / 8 }));
  }
  const statuses = Object.values(selectTiles(store.getState())).flatMap(Object.values);
  expect(getPaths('/tiles').length).toBeGreaterThan(MAX_TILE_COUNTS.codes);
  expect(statuses).toHaveLength(MAX_TILE_COUNTS.codes);
});

test('the previous frame stays, with its own time, until the new one has loaded', async () => {
  const { store, enable, setLayer, failures } = await startGridStore([MOSAIC]);
  await enable('mosaic');
  setLayer(createGridLayer('mosaic', 'composite-reflectivity', [2, 0]));
  failures.set('/tiles/mosaic/0/', new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(selectGridStatus(store.getState(), 'mosaic')).toEqual({
    kind: 'loading',
    validTimeMs: getMinutesAgo(2),
  });
});

test('a tile of the wrong size is a failure', async () => {
  const { store, enable, failures } = await startGridStore([MOSAIC]);
  failures.set('/tiles', { data: new ArrayBuffer(20) });
  await enable('mosaic');
  expect(selectGridStatus(store.getState(), 'mosaic')).toEqual({ kind: 'offline', validTimeMs: null });
});

test('failed tiles are loaded again after 10 s', async () => {
  const { store, enable, failures } = await startGridStore([MOSAIC]);
  failures.set('/tiles', { status: 502 });
  await enable('mosaic');
  expect(selectGridStatus(store.getState(), 'mosaic').kind).toBe('error');
  failures.clear();
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  expect(selectGridStatus(store.getState(), 'mosaic').kind).toBe('ready');
});

test('a tile that the server is still decoding is requested again at once', async () => {
  const { store, enable, failures } = await startGridStore([MOSAIC]);
  failures.set('/tiles', new Promise((resolve) => setTimeout(resolve, 8500, { status: 503 })));
  await enable('mosaic');
  failures.clear();
  await jest.advanceTimersByTimeAsync(8500);
  expect(selectGridStatus(store.getState(), 'mosaic').kind).toBe('ready');
});

test('failed barbs are reported and leave the field ready', async () => {
  const { store, enable, failures } = await startGridStore([ANALYSIS]);
  failures.set('/tiles/analysis/10/u/', { status: 404 });
  await enable('analysis');
  expect(selectHaveBarbsFailed(store.getState(), 'analysis')).toBe(true);
  expect(selectGridStatus(store.getState(), 'analysis').kind).toBe('ready');
});

test('the Inspector loads one value tile for isolines and reads it in the chosen units', async () => {
  const { store, services, enable, dispatch, getPaths } = await startGridStore([ANALYSIS]);
  await dispatch(updateSettings({ units: 'imperial' }));
  await dispatch(updateFieldOptions({ kind: 'analysis', display: 'isolines' }));
  await enable('analysis');
  await dispatch(setInspectedPosition(CENTER));
  expect(getPaths('/tiles/analysis/10/value')).toEqual(['/tiles/analysis/10/value/6/14/25']);
  expect(selectGridReadout(store.getState(), getTileCache(services), 'analysis', CENTER).value).toBe(
    '122 °F',
  );
});
