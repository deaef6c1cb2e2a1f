import { MINUTE_MS } from '@/core/time';
import { setLayerEnabled } from '@/state/layers';
import { setInspectedPosition } from '@/state/map';
import { setSelectedTime } from '@/state/radar/slice';
import { setSite } from '@/state/sites/slice';
import {
  chooseTrack,
  placeDistancePoint,
  selectIsMeasuring,
  selectMeasuredStorm,
  startMeasuring,
} from '@/state/tracks/distance';
import { selectDisplayedCells, selectTrackMotion, selectTrackStatus } from '@/state/tracks/selectors';

import { CELL_POSITION, createTrack } from '../../support/tracks';
import { advanceTime, createRadarServices, startRadar } from '../radar/startRadar';

const getPastTime = (minuteCount: number) => Date.parse('2026-05-20T21:00:00Z') - minuteCount * MINUTE_MS;

/** A loop of ten frames from 18 minutes ago until now, and one volume for each of `agesMin`, oldest first. */
async function startTracks(agesMin: number[], hasCells = true) {
  const { services, server, radar } = createRadarServices();
  radar.publishLoop(10);
  const volumes = agesMin.map(getPastTime).map((timeMs) => ({
    time: new Date(timeMs).toISOString(),
    tracks: hasCells ? [createTrack(timeMs)] : [],
  }));
  server.handlers.set('/tracks', ({ params: { since } }) => {
    const added = volumes.filter(({ time }) => time > since);
    return {
      data: { provider: 'NOAA', volumes: added, nextSince: added.at(-1)?.time ?? since, hasMore: false },
    };
  });
  const { store } = await startRadar(services);
  await advanceTime(2000);
  return { store, server, radar, getCells: () => selectDisplayedCells(store.getState()) };
}

test('a past frame shows the volume of its own time without a request', async () => {
  const { store, server, getCells } = await startTracks([25, 10, 5]);
  const requestCount = server.getRequests('/tracks').length;
  store.dispatch(setSelectedTime(getPastTime(16)));
  await advanceTime(2000);
  expect(getCells()[0]?.timeMs).toBe(getPastTime(25));
  expect(server.getRequests('/tracks')).toHaveLength(requestCount);
});

test('a poll asks only for newer volumes and keeps the others', async () => {
  const { server, getCells } = await startTracks([10, 5]);
  await advanceTime(MINUTE_MS);
  expect(Date.parse(server.getRequests('/tracks').at(-1)?.params.since)).toBe(getPastTime(5));
  expect(getCells()).toHaveLength(1);
});

test('a failure keeps the cells and is reported', async () => {
  const { store, server, getCells } = await startTracks([5]);
  server.handlers.set('/tracks', () => ({ status: 502 }));
  await advanceTime(MINUTE_MS);
  expect(selectTrackStatus(store.getState()).kind).toBe('error');
  expect(getCells()).toHaveLength(1);
});

test('a volume without cells is ready', async () => {
  const { store } = await startTracks([5], false);
  expect(selectTrackStatus(store.getState())).toEqual({ kind: 'ready', validTimeMs: getPastTime(5) });
});

test('a volume that is too old for the frame is a gap', async () => {
  const { store, getCells } = await startTracks([30]);
  expect(selectTrackStatus(store.getState()).kind).toBe('gap');
  expect(getCells()).toEqual([]);
});

test('a site without tracks says so and shows no cells of the previous site', async () => {
  const { store, server, getCells } = await startTracks([5]);
  server.handlers.set('/tracks', () => ({ status: 404, data: { code: 'out_of_coverage' } }));
  store.dispatch(setSite('KINX'));
  await advanceTime();
  expect(selectTrackStatus(store.getState()).kind).toBe('outOfCoverage');
  expect(getCells()).toEqual([]);
});

test('a layer that is off makes no request', async () => {
  const { store, server } = await startTracks([5]);
  store.dispatch(setLayerEnabled({ id: 'tracks', isEnabled: false }));
  server.requests.length = 0;
  await advanceTime(2 * MINUTE_MS);
  expect(server.getRequests('/tracks')).toEqual([]);
});

test('the storm motion comes from the cells', async () => {
  const { store } = await startTracks([5]);
  expect(selectTrackMotion(store.getState())).toEqual({ headingDeg: 90, speedMps: 10 });
});

describe('the distance tool', () => {
  async function startWithTrack() {
    const started = await startTracks([5]);
    started.store.dispatch(startMeasuring());
    started.store.dispatch(chooseTrack(started.getCells()[0]!));
    return started;
  }

  test("counts from the time of the chosen cell's volume", async () => {
    const { store } = await startWithTrack();
    expect(selectMeasuredStorm(store.getState())?.timeMs).toBe(getPastTime(5));
  });

  test('counts a dragged start from the frame that it was placed on, also after a newer scan', async () => {
    const { store, radar } = await startWithTrack();
    store.dispatch(placeDistancePoint(0, CELL_POSITION));
    radar.publishScan(getPastTime(-1));
    await advanceTime(2 * MINUTE_MS);
    expect(selectMeasuredStorm(store.getState())?.timeMs).toBe(getPastTime(0));
  });

  test('closes when the Inspector opens', async () => {
    const { store } = await startWithTrack();
    store.dispatch(setInspectedPosition(CELL_POSITION));
    expect(selectIsMeasuring(store.getState())).toBe(false);
  });
});
