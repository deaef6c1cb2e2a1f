import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { closeArchive, moveArchiveWindow, setLoadCancelled } from '@/state/archive/actions';
import {
  selectArchiveSpan,
  selectLoadProgress,
  selectUnreadableVolumeCount,
} from '@/state/archive/selectors';
import { selectArchiveWindow } from '@/state/archive/slice';
import { selectPastFrameTime } from '@/state/radar/frameTime';
import { seekToScan } from '@/state/radar/playback';
import {
  selectDisplayedScan,
  selectIsDataStale,
  selectLoadedScans,
  selectRadarProblem,
} from '@/state/radar/selectors';
import { selectDisplayedSites } from '@/state/sites/slice';

import { advanceTime, delayResponses } from '../radar/startRadar';
import { ARCHIVE_TIME_MS, createArchiveServices, getArchiveTime, startArchive } from './startArchive';

const FILLING = { headers: { 'retry-after': '1', 'loaded-volume-count': '5', 'volume-count': '9' } };

test('frames download from the chosen time outward', async () => {
  const { services, radar, scans } = createArchiveServices();
  await startArchive(services);
  expect(radar.getDownloadedPaths().slice(-5)).toEqual(
    [2, 1, 3, 0, 4].map((index) => scans[index]!.dataPath),
  );
});

test('the frame nearest to the chosen time stays on the map once the rest has loaded', async () => {
  const { services, scans } = createArchiveServices();
  const store = await startArchive(services);
  expect(selectLoadedScans(store.getState())).toEqual(scans);
  expect(selectDisplayedScan(store.getState())).toEqual(scans[2]);
});

test('the last frame of a window is a past frame', async () => {
  const store = await startArchive(createArchiveServices().services);
  store.dispatch(seekToScan(selectLoadedScans(store.getState()).at(-1)));
  expect(selectPastFrameTime(store.getState())).toBe(getArchiveTime(12));
});

test('archived frames are not stale', async () => {
  const store = await startArchive(createArchiveServices().services);
  expect(selectIsDataStale(store.getState())).toBe(false);
});

test('a complete window causes no further radar request', async () => {
  const { services, server } = createArchiveServices();
  await startArchive(services);
  const requestCount = server.requests.filter(({ url }) => url?.startsWith('/scan')).length;
  await advanceTime(3 * MINUTE_MS);
  expect(server.requests.filter(({ url }) => url?.startsWith('/scan'))).toHaveLength(requestCount);
});

test('progress follows the server until the list is complete', async () => {
  const { services, overrideWindow } = createArchiveServices();
  overrideWindow(FILLING);
  const store = await startArchive(services);
  expect(selectLoadProgress(store.getState())).toBe(0.5);
  overrideWindow({});
  await advanceTime(SECOND_MS);
  expect(selectLoadProgress(store.getState())).toBe(1);
});

describe('a cancelled load', () => {
  async function cancelLoad() {
    const archive = createArchiveServices();
    archive.overrideWindow(FILLING);
    delayResponses(archive.server, archive.scans[4]!.dataPath, () => SECOND_MS);
    const store = await startArchive(archive.services);
    store.dispatch(setLoadCancelled(true));
    await advanceTime(MINUTE_MS);
    return { store, ...archive };
  }

  test('stops requesting the list', async () => {
    expect((await cancelLoad()).getWindowRequests()).toHaveLength(1);
  });

  test('keeps only the frames that had arrived', async () => {
    const { store, scans } = await cancelLoad();
    expect(selectLoadedScans(store.getState())).toEqual(scans.slice(0, 4));
  });

  test('can be resumed', async () => {
    const { store, scans } = await cancelLoad();
    store.dispatch(setLoadCancelled(false));
    await advanceTime(SECOND_MS);
    expect(selectLoadedScans(store.getState())).toEqual(scans);
  });
});

test('an unreadable volume is counted without an outage', async () => {
  const { services, overrideWindow } = createArchiveServices();
  overrideWindow({ headers: { 'unreadable-volume-times': '2005-08-28T18:20:00Z' } });
  const state = (await startArchive(services)).getState();
  expect([selectUnreadableVolumeCount(state), selectRadarProblem(state)]).toEqual([1, null]);
});

test.each([
  [404, 'empty_window'],
  [422, 'before_site_opened'],
  [502, 'unreadable_volume'],
])('a %i with %s is reported and not repeated', async (status, code) => {
  const { services, overrideWindow, getWindowRequests } = createArchiveServices();
  overrideWindow({ status, data: { code } });
  const store = await startArchive(services);
  await advanceTime(MINUTE_MS);
  expect([selectRadarProblem(store.getState()), getWindowRequests().length]).toEqual(['refused', 1]);
});

test('an upstream failure is retried after 10 s', async () => {
  const { services, overrideWindow, scans } = createArchiveServices();
  overrideWindow({ status: 502, data: { code: 'upstream_unavailable' } });
  const store = await startArchive(services);
  overrideWindow({});
  await advanceTime(10 * SECOND_MS);
  expect(selectLoadedScans(store.getState())).toEqual(scans);
});

test('the previous window ends where the current one starts', async () => {
  const store = await startArchive(createArchiveServices().services);
  store.dispatch(moveArchiveWindow(-1));
  expect(selectArchiveWindow(store.getState())).toEqual({
    startMs: getArchiveTime(-90),
    endMs: getArchiveTime(-30),
    timeMs: ARCHIVE_TIME_MS - HOUR_MS,
  });
});

test('the slider of a truncated list spans its frames, because the ends are not gaps', async () => {
  const { services, overrideWindow } = createArchiveServices();
  overrideWindow({ headers: { 'is-truncated': 'true' } });
  const store = await startArchive(services);
  expect(selectArchiveSpan(store.getState())).toEqual({
    startMs: getArchiveTime(-10),
    endMs: getArchiveTime(12),
  });
});

test('the map offers the radars of the archive date', async () => {
  const store = await startArchive(createArchiveServices().services);
  const siteIds = selectDisplayedSites(store.getState()).map(({ id }) => id);
  expect(siteIds.filter((id) => ['KLIX', 'KHDC'].includes(id))).toEqual(['KLIX']);
});

test('closing returns to the newest frame of the radar that was live', async () => {
  const { services, liveScans } = createArchiveServices();
  const store = await startArchive(services);
  store.dispatch(closeArchive());
  await advanceTime();
  expect(selectDisplayedScan(store.getState())).toEqual(liveScans.at(-1));
});

test('losing the tier returns to live', async () => {
  const { services, liveScans } = createArchiveServices();
  const store = await startArchive(services);
  services.billing.update({ entitlement: { ...BASE_ENTITLEMENT, tier: 1 } });
  await advanceTime();
  expect(selectDisplayedScan(store.getState())).toEqual(liveScans.at(-1));
});
