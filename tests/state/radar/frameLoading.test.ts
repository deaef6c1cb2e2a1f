import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { selectDisplayedScan, selectLoadedScans, selectRadarProblem } from '@/state/radar/selectors';
import { selectShouldSuggestDataSaver } from '@/state/radarOptions/selectors';
import { setSite } from '@/state/sites/slice';
import { FrameCache } from '@/ui/radar/FrameCache';

import { advanceTime, createRadarServices, delayResponses, startRadar } from './startRadar';

test('the newest frame downloads before any other', async () => {
  const { services, server, radar } = createRadarServices();
  const { dataPath } = radar.publishLoop(5).at(-1)!;
  delayResponses(server, dataPath, () => SECOND_MS);
  await startRadar(services);
  expect(radar.getDownloadedPaths()).toEqual([dataPath]);
});

test('the rest of the loop downloads from newest to oldest', async () => {
  const { services, radar } = createRadarServices();
  const loop = radar.publishLoop(5);
  await startRadar(services);
  expect(radar.getDownloadedPaths()).toEqual(loop.map((scan) => scan.dataPath).reverse());
});

test('the previous frame stays on the map until a new one has loaded', async () => {
  const { services, server, radar } = createRadarServices();
  const [previous] = radar.publishLoop(1);
  const { store } = await startRadar(services);
  delayResponses(server, radar.publishScan(Date.now() + 6 * HOUR_MS).dataPath, () => SECOND_MS);
  await advanceTime(MINUTE_MS);
  expect(selectDisplayedScan(store.getState())).toEqual(previous);
});

describe('switching from one site to another and back, with memory for neither loop', () => {
  async function switchSites() {
    const { services, radar } = createRadarServices();
    const [firstLoop, secondLoop] = [radar.publishLoop(3), radar.publishLoop(3, { siteId: 'KINX' })];
    const frames = new FrameCache(1);
    const { store } = await startRadar(services, frames);
    for (const siteId of ['KINX', 'KTLX']) {
      store.dispatch(setSite(siteId));
      await advanceTime();
    }
    return { store, radar, frames, firstLoop, secondLoop };
  }

  test('downloads no frame twice', async () => {
    const { radar } = await switchSites();
    expect(radar.getDownloadedPaths()).toHaveLength(6);
  });

  test('keeps the whole selected loop', async () => {
    const { store, firstLoop } = await switchSites();
    expect(selectLoadedScans(store.getState())).toEqual(firstLoop);
  });

  test('frees the other loop', async () => {
    const { frames, secondLoop } = await switchSites();
    expect(secondLoop.filter((scan) => frames.get(scan.dataPath))).toEqual([]);
  });
});

test('a truncated frame is skipped and reported', async () => {
  const { services, server, radar } = createRadarServices();
  const loop = radar.publishLoop(3);
  server.handlers.set(loop[2]!.dataPath, () => ({ data: new ArrayBuffer(10) }));
  const { store } = await startRadar(services);
  expect(selectLoadedScans(store.getState())).toEqual(loop.slice(0, 2));
  expect(selectRadarProblem(store.getState())).toBe('offline');
});

test('a failed download is retried after 10 s', async () => {
  const { services, server, radar } = createRadarServices();
  const loop = radar.publishLoop(3);
  const handler = server.handlers.get(loop[1]!.dataPath)!;
  server.handlers.delete(loop[1]!.dataPath);
  const { store } = await startRadar(services);
  server.handlers.set(loop[1]!.dataPath, handler);
  await advanceTime(10 * SECOND_MS);
  expect(selectLoadedScans(store.getState())).toEqual(loop);
});

test('a frame that has expired on the server leaves the loop without an outage', async () => {
  const { services, server, radar } = createRadarServices();
  const loop = radar.publishLoop(3);
  server.handlers.set(loop[0]!.dataPath, () => ({ status: 404 }));
  const { store } = await startRadar(services);
  expect(selectLoadedScans(store.getState())).toEqual(loop.slice(1));
  expect(selectRadarProblem(store.getState())).toBeNull();
});

test('a frame has a minute to download, while the poll keeps its timeout of 10 s', async () => {
  const { services, server, radar } = createRadarServices();
  const [scan] = radar.publishLoop(1);
  await startRadar(services);
  const timeoutsMs = [scan!.dataPath, '/scan'].map((path) => server.getRequests(path)[0]?.timeout);
  expect(timeoutsMs).toEqual([MINUTE_MS, 10 * SECOND_MS]);
});

test.each([
  [5, false],
  [15, true],
])('after a download of %d s, the suggestion of the data saver is %s', async (durationS, expected) => {
  const { services, server, radar } = createRadarServices();
  delayResponses(server, radar.publishLoop(1)[0]!.dataPath, () => durationS * SECOND_MS);
  const { store } = await startRadar(services);
  await advanceTime(durationS * SECOND_MS);
  expect(selectShouldSuggestDataSaver(store.getState())).toBe(expected);
});
