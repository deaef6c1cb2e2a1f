import { toMercator } from '@/core/geo/mercator';
import { MINUTE_MS } from '@/core/time';
import { selectDisplayedStrikes, selectLightningStatus } from '@/state/features/lightning';
import { setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';
import type { AppStore } from '@/state/store';

import {
  createMetadata,
  createStrikeBody,
  getPastTime,
  NOW_MS,
  VIEWPORT,
} from '../../support/featureResponses';
import { startFeatureLayer } from '../../support/startFeatureLayer';

jest.useFakeTimers();

const OHIO_VIEWPORT = { ...VIEWPORT, ...toMercator({ lat: 40, lon: -83 }) };

const startLightning = (body = createStrikeBody([12, 3])) => startFeatureLayer('lightning', { data: body });
const getStrikeTimes = (store: AppStore) => [
  ...(selectDisplayedStrikes(store.getState())?.strikes.timesMs ?? []),
];

test.each([
  ['lightning', 0],
  ['observation', 1],
  ['probability', 1],
] as const)('the %s layer makes no request at tier %d', async (id, tier) => {
  const { getParams } = await startFeatureLayer(id, { data: {} }, tier);
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(getParams()).toEqual([]);
});

test('a layer that is switched off stops polling', async () => {
  const { store, getParams } = await startLightning();
  store.dispatch(setLayerEnabled({ id: 'lightning', isEnabled: false }));
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(getParams()).toHaveLength(1);
});

test('a 403 stops the layer', async () => {
  const { getParams } = await startFeatureLayer('lightning', { status: 403 });
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(getParams()).toHaveLength(1);
});

test('a poll asks only for the newest part of the window', async () => {
  const { getParams } = await startLightning();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getParams().map(({ start }) => start)).toEqual([
    '2026-05-20T20:30:00.000Z',
    '2026-05-20T20:50:00.000Z',
  ]);
});

test('a poll keeps the older strikes and repeats none', async () => {
  const { store, setResponse } = await startLightning();
  setResponse({ data: createStrikeBody([3, -1], createMetadata([[10, -1]])) });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getStrikeTimes(store)).toEqual([12, 3, -1].map(getPastTime));
});

test('an incomplete window is requested again in full until it is complete', async () => {
  const { setResponse, getParams } = await startLightning(
    createStrikeBody([], createMetadata([[5, 0]], { isComplete: false })),
  );
  setResponse({ data: createStrikeBody([]) });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(getParams()).toEqual([getParams()[0], getParams()[0]]);
});

test('a pan within the snapped area makes no request', async () => {
  const { store, getParams } = await startLightning();
  store.dispatch(setViewport({ ...VIEWPORT, x: VIEWPORT.x + 0.001 }));
  await jest.advanceTimersByTimeAsync(5000);
  expect(getParams()).toHaveLength(1);
});

test('a pan to another area requests its whole window', async () => {
  const { store, getParams } = await startLightning();
  store.dispatch(setViewport(OHIO_VIEWPORT));
  await jest.advanceTimersByTimeAsync(1000);
  expect(getParams()[1]).toEqual({ bbox: '-90,31.95,-78.75,40.98', start: '2026-05-20T20:30:00.000Z' });
});

test('a pan out of an uncovered area recovers before the next poll', async () => {
  const { store, setResponse } = await startFeatureLayer('lightning', {
    status: 404,
    data: { code: 'out_of_coverage' },
  });
  setResponse({ data: createStrikeBody([]) });
  store.dispatch(setViewport(OHIO_VIEWPORT));
  await jest.advanceTimersByTimeAsync(1000);
  expect(selectLightningStatus(store.getState()).kind).toBe('ready');
});

test.each([
  ['gap', { status: 404, data: { code: 'not_found' } }],
  ['gap', { status: 422, data: { code: 'time_out_of_range' } }],
  ['outOfCoverage', { status: 404, data: { code: 'out_of_coverage' } }],
  [
    'outOfCoverage',
    { data: createStrikeBody([], createMetadata(undefined, { coverage: [[172, -54, -106.2, 54]] })) },
  ],
  ['gap', { data: createStrikeBody([], createMetadata([[30, 11]])) }],
  ['error', { status: 502, data: { code: 'invalid_upstream_data' } }],
  ['offline', null],
])('the status is %s for response %#', async (kind, response) => {
  const { store } = await startFeatureLayer('lightning', response);
  expect(selectLightningStatus(store.getState())).toEqual({ kind, validTimeMs: null });
});

test('offline, the status keeps the time of the last data', async () => {
  const { store, setResponse } = await startLightning();
  setResponse(null);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(selectLightningStatus(store.getState())).toEqual({ kind: 'offline', validTimeMs: NOW_MS });
});

test('offline, strikes keep ageing off the map', async () => {
  const { store, setResponse } = await startLightning();
  setResponse(null);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
  expect(getStrikeTimes(store)).toEqual([getPastTime(3)]);
});

test('data of the previous area is not presented as that of a new one', async () => {
  const { store } = await startLightning();
  store.dispatch(setViewport(OHIO_VIEWPORT));
  expect(selectLightningStatus(store.getState())).toEqual({ kind: 'loading', validTimeMs: null });
});

test('a 404 after earlier data is a gap on the newest frame', async () => {
  const { store, setResponse } = await startLightning();
  setResponse({ status: 404, data: { code: 'not_found' } });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(selectLightningStatus(store.getState())).toEqual({ kind: 'gap', validTimeMs: null });
});
