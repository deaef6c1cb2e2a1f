import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { setInspectedPosition } from '@/state/map';
import { selectFrameTimes, selectPastFrameTime } from '@/state/radar/frameTime';
import { seekToScan, togglePlayback } from '@/state/radar/playback';
import { selectDisplayedScan, selectIsPlaying } from '@/state/radar/selectors';
import { setProduct } from '@/state/radar/slice';

import { advanceTime, createRadarServices, startRadar } from './startRadar';

const STEP_MS = 250;

async function startLoop() {
  const { services, radar } = createRadarServices();
  const loop = radar.publishLoop(3);
  const { store } = await startRadar(services);
  const getIndex = () =>
    loop.findIndex((scan) => scan.dataPath === selectDisplayedScan(store.getState())?.dataPath);
  return { services, radar, store, loop, getIndex };
}

test('playback steps from the oldest frame and dwells for a second on the newest', async () => {
  const { store, getIndex } = await startLoop();
  store.dispatch(togglePlayback());
  const indexes = [];
  for (let step = 0; step < 8; step++) {
    indexes.push(getIndex());
    await advanceTime(STEP_MS);
  }
  expect(indexes).toEqual([0, 1, 2, 2, 2, 2, 2, 0]);
});

test('pausing holds the displayed frame', async () => {
  const { store, getIndex } = await startLoop();
  store.dispatch(togglePlayback());
  await advanceTime(STEP_MS);
  store.dispatch(togglePlayback());
  await advanceTime(SECOND_MS);
  expect(getIndex()).toBe(1);
});

test('playback does not advance in the background', async () => {
  const { services, store, getIndex } = await startLoop();
  store.dispatch(togglePlayback());
  services.foreground.emit(false);
  await advanceTime(STEP_MS);
  expect(getIndex()).toBe(0);
});

test('opening the Inspector pauses playback', async () => {
  const { store } = await startLoop();
  store.dispatch(togglePlayback());
  store.dispatch(setInspectedPosition({ lat: 35, lon: -97 }));
  expect(selectIsPlaying(store.getState())).toBe(false);
});

test('a past frame stays on screen when a new one arrives', async () => {
  const { store, radar, loop, getIndex } = await startLoop();
  store.dispatch(seekToScan(loop[1]));
  radar.publishScan(Date.now() + MINUTE_MS);
  await advanceTime(MINUTE_MS);
  expect(getIndex()).toBe(1);
});

test('seeking to the newest frame follows later ones', async () => {
  const { store, radar, loop } = await startLoop();
  store.dispatch(seekToScan(loop[0]));
  store.dispatch(seekToScan(loop[2]));
  const newest = radar.publishScan(Date.now() + MINUTE_MS);
  await advanceTime(MINUTE_MS);
  expect(selectDisplayedScan(store.getState())).toEqual(newest);
});

test('switching product keeps the time of a past frame', async () => {
  const { store, radar, loop } = await startLoop();
  const velocityScans = loop.map((scan) =>
    radar.publishScan(Date.parse(scan.scanTime) + 18 * SECOND_MS, { productCode: 'VEL' }),
  );
  store.dispatch(seekToScan(loop[1]));
  store.dispatch(setProduct('VEL'));
  await advanceTime();
  expect(selectDisplayedScan(store.getState())).toEqual(velocityScans[1]);
});

test('overlays get the time of a past frame, and null for the newest', async () => {
  const { store, loop } = await startLoop();
  expect(selectPastFrameTime(store.getState())).toBeNull();
  store.dispatch(seekToScan(loop[0]));
  expect(selectPastFrameTime(store.getState())).toBe(Date.parse(loop[0]!.scanTime));
});

test('frame times are listed oldest first', async () => {
  const { store, loop } = await startLoop();
  expect(selectFrameTimes(store.getState())).toEqual(loop.map((scan) => Date.parse(scan.scanTime)));
});
