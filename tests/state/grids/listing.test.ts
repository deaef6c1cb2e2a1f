import { DAY_MS, MINUTE_MS } from '@/core/time';
import { selectGridLayer } from '@/state/grids/frames';
import { setArchiveTime, setGridProduct, setModelRun } from '@/state/grids/options';
import { selectGridStatus } from '@/state/grids/status';
import { setViewport } from '@/state/map';

import { createGridLayer, getMinutesAgo, NOW_MS, startGridStore, VIEWPORT } from '../../support/gridLayers';

jest.useFakeTimers();

const MOSAIC = createGridLayer('mosaic', 'composite-reflectivity', [6, 2]);
const CONTOUR = createGridLayer('contour', 'hail-size', [2]);
const NEVER = new Promise<never>(() => {});

test('a locked layer makes no request', async () => {
  const { enable, getPaths } = await startGridStore([MOSAIC], 1);
  await enable('mosaic');
  expect([...getPaths('/layer'), ...getPaths('/tiles')]).toEqual([]);
});

test('a layer is ready at the time of its newest frame', async () => {
  const { store, enable } = await startGridStore([MOSAIC]);
  await enable('mosaic');
  expect(selectGridStatus(store.getState(), 'mosaic')).toEqual({
    kind: 'ready',
    validTimeMs: getMinutesAgo(2),
  });
});

test('a layer that is switched off is no longer polled', async () => {
  const { enable, getPaths } = await startGridStore([MOSAIC]);
  await enable('mosaic');
  await enable('mosaic', false);
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(getPaths('/layer/mosaic')).toHaveLength(1);
});

test.each([
  [{ status: 404, data: { code: 'not_found' } }, 'gap'],
  [{ status: 404, data: { code: 'out_of_coverage' } }, 'outOfCoverage'],
  [{ status: 422, data: { code: 'time_out_of_range' } }, 'gap'],
  [{ status: 502, data: { code: 'invalid_upstream_data' } }, 'error'],
  [{ status: 503, data: { code: 'still_loading' } }, 'loading'],
  [null, 'offline'],
])('the response %j gives the status %s', async (response, kind) => {
  const { store, enable, failures } = await startGridStore([MOSAIC]);
  failures.set('/layer/mosaic', response);
  await enable('mosaic');
  expect(selectGridStatus(store.getState(), 'mosaic')).toEqual({ kind, validTimeMs: null });
});

test('a failing layer leaves another one working', async () => {
  const { store, enable, failures } = await startGridStore([MOSAIC, CONTOUR]);
  failures.set('/tiles/mosaic', NEVER);
  await enable('mosaic');
  await enable('contour');
  expect(selectGridStatus(store.getState(), 'contour').kind).toBe('ready');
});

test('a lost connection keeps the picture and gives its time', async () => {
  const { store, enable, failures } = await startGridStore([MOSAIC]);
  await enable('mosaic');
  failures.set('/', null);
  await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
  expect(selectGridStatus(store.getState(), 'mosaic')).toEqual({
    kind: 'offline',
    validTimeMs: getMinutesAgo(2),
  });
});

test('a newest frame above the maximum age is a gap', async () => {
  const { store, enable } = await startGridStore([createGridLayer('mosaic', 'composite-reflectivity', [40])]);
  await enable('mosaic');
  expect(selectGridStatus(store.getState(), 'mosaic')).toEqual({ kind: 'gap', validTimeMs: null });
});

test('the previous product is removed while the chosen one loads', async () => {
  const { store, enable, dispatch, failures } = await startGridStore([MOSAIC]);
  await enable('mosaic');
  failures.set('/layer/mosaic', NEVER);
  await dispatch(setGridProduct({ kind: 'mosaic', productId: 'precipitation-1h' }));
  expect(selectGridLayer(store.getState(), 'mosaic')).toBeNull();
});

test('the frames stay while those of another area load', async () => {
  const { store, enable, dispatch, failures } = await startGridStore([MOSAIC]);
  await enable('mosaic');
  failures.set('/layer/mosaic', NEVER);
  await dispatch(setViewport({ ...VIEWPORT, x: VIEWPORT.x + 0.05 }));
  expect(selectGridStatus(store.getState(), 'mosaic').kind).toBe('ready');
});

test('a map centre outside the bounds is out of coverage', async () => {
  const { store, enable } = await startGridStore([{ ...CONTOUR, bounds: [-90, 10, -60, 25] }]);
  await enable('contour');
  expect(selectGridStatus(store.getState(), 'contour').kind).toBe('outOfCoverage');
});

test('the archive shows the contours of the chosen time', async () => {
  const timeMs = NOW_MS - 20 * DAY_MS;
  const layer = createGridLayer('contour', 'hail-size', [20 * 24 * 60 + 2]);
  const { store, services, enable, dispatch } = await startGridStore([layer]);
  await dispatch(setArchiveTime(timeMs));
  await enable('contour');
  expect(services.server.getRequests('/layer/contour')[0]?.params.time).toBe(new Date(timeMs).toISOString());
  expect(selectGridStatus(store.getState(), 'contour').validTimeMs).toBe(timeMs - 2 * MINUTE_MS);
});

test('the chosen model and run are requested', async () => {
  const { services, enable, dispatch } = await startGridStore([createGridLayer('model', 'wind', [0, -60])]);
  await enable('model');
  await dispatch(setModelRun({ modelId: 'gfs', runTime: '2026-05-20T12:00:00Z' }));
  const { params } = services.server.getRequests('/layer/model').at(-1)!;
  expect(params).toMatchObject({ model: 'gfs', run: '2026-05-20T12:00:00Z' });
});
