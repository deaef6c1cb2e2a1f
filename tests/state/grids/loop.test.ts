import { SECOND_MS } from '@/core/time';
import { setPlayingKind } from '@/state/grids/options';
import { seekGridFrame } from '@/state/grids/playback';
import { selectGridStatus } from '@/state/grids/status';
import { MAX_TILE_COUNTS } from '@/state/grids/TileCache';
import { getLoopKey } from '@/state/radar/loopSelection';
import { selectLoopSelection } from '@/state/radar/selectors';
import { addScans, type Scan, setFrameStatus, setSelectedTime } from '@/state/radar/slice';
import { updateSettings } from '@/state/settings';
import { setSite } from '@/state/sites/slice';

import { createGridLayer, getMinutesAgo, startGridStore } from '../../support/gridLayers';

jest.useFakeTimers();

const MODEL = createGridLayer('model', 'wind', [0, -60, -120, -180, -240]);

async function startRadarLoop(mosaicAgesMin: number[], radarAgesMin: number[]) {
  const context = await startGridStore([createGridLayer('mosaic', 'composite-reflectivity', mosaicAgesMin)]);
  const { store, dispatch } = context;
  const scans = radarAgesMin.map(
    (ageMin) => ({ scanTime: new Date(getMinutesAgo(ageMin)).toISOString(), dataPath: `/${ageMin}` }) as Scan,
  );
  store.dispatch(updateSettings({ frames: 50 }));
  store.dispatch(setSite('KTLX'));
  const key = getLoopKey(selectLoopSelection(store.getState())!);
  store.dispatch(addScans({ key, scans, isComplete: true }));
  for (const { dataPath } of scans) store.dispatch(setFrameStatus({ dataPath, status: 'loaded' }));
  const showRadarFrame = async (ageMin: number) => {
    await dispatch(setSelectedTime(getMinutesAgo(ageMin)));
    return selectGridStatus(store.getState(), 'mosaic');
  };
  return { ...context, showRadarFrame };
}

test('a past radar frame shows the frame that was current then', async () => {
  const { enable, showRadarFrame } = await startRadarLoop([12, 8, 6, 2], [11, 7, 1]);
  await enable('mosaic');
  expect(await showRadarFrame(7)).toEqual({ kind: 'ready', validTimeMs: getMinutesAgo(8) });
});

test('a step of the radar loop makes no request', async () => {
  const { enable, showRadarFrame, getPaths } = await startRadarLoop([12, 8, 6, 2], [11, 7, 1]);
  await enable('mosaic');
  const paths = [getPaths('/tiles'), getPaths('/layer')];
  for (const ageMin of [11, 7, 1]) await showRadarFrame(ageMin);
  expect([getPaths('/tiles'), getPaths('/layer')]).toEqual(paths);
});

test('a radar frame without a recent frame of the layer is a gap', async () => {
  const { enable, showRadarFrame } = await startRadarLoop([50, 2], [20, 1]);
  await enable('mosaic');
  expect(await showRadarFrame(20)).toEqual({ kind: 'gap', validTimeMs: null });
});

test('no other frame is shown under a past radar frame while its own frame loads', async () => {
  const { enable, showRadarFrame, failures } = await startRadarLoop([12, 8, 2], [11, 7, 1]);
  failures.set('/tiles/mosaic/8/', null);
  await enable('mosaic');
  expect(await showRadarFrame(7)).toEqual({ kind: 'offline', validTimeMs: null });
});

test('a loop of 50 frames is loaded at a lower zoom, so that it fits in memory', async () => {
  const agesMin = Array.from({ length: 50 }, (_, index) => 100 - 2 * index);
  const { enable, showRadarFrame, getPaths } = await startRadarLoop(agesMin, agesMin);
  await enable('mosaic');
  expect((await showRadarFrame(100)).kind).toBe('ready');
  expect(getPaths('/tiles').length).toBeLessThan(MAX_TILE_COUNTS.codes * 0.6);
});

test('the satellite plays its own loop while the radar has none', async () => {
  const { store, enable, dispatch } = await startGridStore([
    createGridLayer('satellite', 'infrared', [14, 9, 4]),
  ]);
  await enable('satellite');
  await dispatch(setPlayingKind('satellite'));
  await jest.advanceTimersByTimeAsync(1.3 * SECOND_MS);
  expect(selectGridStatus(store.getState(), 'satellite').validTimeMs).toBe(getMinutesAgo(14));
});

test('the forecast-hour slider shows the chosen hour', async () => {
  const { store, enable, dispatch } = await startGridStore([MODEL]);
  await enable('model');
  await dispatch(seekGridFrame('model', 3));
  expect(selectGridStatus(store.getState(), 'model')).toEqual({
    kind: 'ready',
    validTimeMs: getMinutesAgo(-180),
  });
});

test('forecast playback waits for an hour that is loading', async () => {
  const { store, enable, dispatch, failures } = await startGridStore([MODEL]);
  failures.set('/tiles/model/-120/value', new Promise(() => {}));
  await enable('model');
  await dispatch(setPlayingKind('model'));
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  expect(selectGridStatus(store.getState(), 'model')).toEqual({
    kind: 'loading',
    validTimeMs: getMinutesAgo(-60),
  });
});
