import { createArchiveWindow } from '@/core/archive/window';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { setArchiveWindow } from '@/state/archive/slice';
import { setArchiveTime } from '@/state/grids/options';
import { selectGridStatus } from '@/state/grids/status';

import { createGridLayer, getMinutesAgo, NOW_MS, startGridStore } from '../../support/gridLayers';

jest.useFakeTimers();

const AGE_MIN = (3 * DAY_MS) / MINUTE_MS;
const WINDOW = createArchiveWindow(getMinutesAgo(AGE_MIN), HOUR_MS, NOW_MS);
const [START, END] = [new Date(WINDOW.startMs).toISOString(), new Date(WINDOW.endMs).toISOString()];
const PRODUCTS = [
  ['satellite', 'infrared'],
  ['mosaic', 'composite-reflectivity'],
  ['analysis', 'temperature'],
  ['model', 'simulated-reflectivity'],
  ['contour', 'hail-size'],
] as const;

test.each(PRODUCTS)('the %s layer shows the frame of the archive time', async (kind, productId) => {
  const layer = createGridLayer(kind, productId, [AGE_MIN + 25, AGE_MIN + 2, AGE_MIN - 25]);
  const { store, dispatch, enable } = await startGridStore([layer]);
  await dispatch(setArchiveWindow(WINDOW));
  await enable(kind);
  expect(selectGridStatus(store.getState(), kind)).toEqual({
    kind: 'ready',
    validTimeMs: getMinutesAgo(AGE_MIN + 2),
  });
});

test.each(PRODUCTS)('the %s layer drops the present when it has no archive data', async (kind, productId) => {
  const { store, dispatch, enable, failures } = await startGridStore([createGridLayer(kind, productId, [2])]);
  await enable(kind);
  failures.set('/layer/', { status: 404, data: { code: 'time_out_of_range' } });
  await dispatch(setArchiveWindow(WINDOW));
  expect(selectGridStatus(store.getState(), kind)).toEqual({ kind: 'gap', validTimeMs: null });
});

test('the present is not shown while the archive frames load', async () => {
  const { store, dispatch, enable, failures } = await startGridStore([
    createGridLayer('satellite', 'infrared', [2]),
  ]);
  await enable('satellite');
  failures.set('/layer/', new Promise(() => {}));
  await dispatch(setArchiveWindow(WINDOW));
  expect(selectGridStatus(store.getState(), 'satellite')).toEqual({ kind: 'loading', validTimeMs: null });
});

test.each([
  ['contour', { since: START, time: END }],
  ['model', { time: START }],
] as const)('the %s layer requests the archive window', async (kind, expected) => {
  const { services, dispatch, enable } = await startGridStore([]);
  await dispatch(setArchiveTime(NOW_MS));
  await dispatch(setArchiveWindow(WINDOW));
  await enable(kind);
  expect(services.server.getRequests(`/layer/${kind}`)[0]?.params).toMatchObject(expected);
});
