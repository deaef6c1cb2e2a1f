import { MINUTE_MS } from '@/core/time';
import { selectWarningMotion } from '@/state/alerts/nearest';
import { selectBanners, selectDisplayedNotice, selectDrawnAlerts } from '@/state/alerts/selectors';
import type { Alert } from '@/state/alerts/types';
import { zoomToAlert } from '@/state/alerts/zoom';
import { selectAreTagsMissing } from '@/state/archive/alerts';
import { seekToScan } from '@/state/radar/playback';
import { selectLoadedScans } from '@/state/radar/selectors';
import type { AppStore } from '@/state/store';
import { selectTrackStatus } from '@/state/tracks/selectors';

import { createAlert, createAlertList, createFeed, createHazards, MOORE } from '../../support/alerts';
import { advanceTime } from '../radar/startRadar';
import { createArchiveServices, getArchiveTime, startArchive } from './startArchive';

const formatArchiveTime = (minuteCount: number) => new Date(getArchiveTime(minuteCount)).toISOString();
const getDrawnTitles = (store: AppStore) => selectDrawnAlerts(store.getState()).map(({ title }) => title);
const seekToLastFrame = (store: AppStore) =>
  store.dispatch(seekToScan(selectLoadedScans(store.getState()).at(-1)));

function createRevision(startMinute: number, endMinute: number, overrides: Partial<Alert>) {
  const [start, end] = [formatArchiveTime(startMinute), formatArchiveTime(endMinute)];
  return {
    start,
    end,
    textId: null,
    areTagsMissing: false,
    alert: createAlert({ expires: end, ...overrides }),
  };
}

function createServices() {
  const archive = createArchiveServices();
  const motion = { time: formatArchiveTime(0), headingDeg: 300, speedMps: 10, positions: [] };
  const revisions = [
    createRevision(-20, 5, { title: 'First', hazards: createHazards({ motion }) }),
    createRevision(5, 30, { title: 'Second' }),
  ];
  archive.server.handlers.set('/alerts', () => ({
    data: createAlertList([createAlert({ title: 'Today' })]),
  }));
  archive.server.handlers.set('/alerts/history', () => ({ data: { revisions, feeds: [createFeed()] } }));
  return archive;
}

test('the warnings on the map follow the displayed frame', async () => {
  const store = await startArchive(createServices().services);
  expect(getDrawnTitles(store)).toEqual(['First']);
  seekToLastFrame(store);
  expect(getDrawnTitles(store)).toEqual(['Second']);
});

test('a failed history shows neither today’s warnings nor an all-clear', async () => {
  const { services, server } = createServices();
  server.handlers.set('/alerts/history', () => ({ status: 502 }));
  const store = await startArchive(services);
  expect(getDrawnTitles(store)).toEqual([]);
  expect(selectDisplayedNotice(store.getState())).toBe('This period’s warnings are unavailable');
});

test('missing threat levels are reported until a repeated request has them', async () => {
  const { services, server } = createServices();
  const revision = { ...createRevision(-20, 5, {}), areTagsMissing: true };
  server.handlers.set('/alerts/history', () => ({ data: { revisions: [revision], feeds: [createFeed()] } }));
  const store = await startArchive(services);
  expect(selectAreTagsMissing(store.getState())).toBe(true);
  revision.areTagsMissing = false;
  await advanceTime(2 * MINUTE_MS);
  expect(selectAreTagsMissing(store.getState())).toBe(false);
});

test('a new warning over the user is announced while the archive is open, and an archived one is not', async () => {
  const { services, server } = createServices();
  server.handlers.set('/alerts', () => ({ data: createAlertList([]) }));
  services.location.allow(MOORE);
  const store = await startArchive(services);
  server.handlers.set('/alerts', () => ({ data: createAlertList([createAlert({ title: 'Today' })]) }));
  await advanceTime(MINUTE_MS);
  expect(selectBanners(store.getState()).map(({ alert }) => alert.title)).toEqual(['Today']);
});

test('zooming to a current warning leaves the archive', async () => {
  const store = await startArchive(createServices().services);
  store.dispatch(zoomToAlert(createAlert()));
  expect(getDrawnTitles(store)).toEqual(['Today']);
});

test('the storm motion stays that of the chosen time while the frame changes', async () => {
  const store = await startArchive(createServices().services);
  seekToLastFrame(store);
  expect(selectWarningMotion(store.getState())?.headingDeg).toBe(300);
});

test('tracks are requested up to the end of the window', async () => {
  const { services, server } = createServices();
  await startArchive(services);
  expect(server.getRequests('/tracks').at(-1)?.params).toMatchObject({
    site: 'KLIX',
    end: formatArchiveTime(30),
  });
});

test('a date before the track archive is a gap', async () => {
  const { services, server } = createServices();
  server.handlers.set('/tracks', () => ({ status: 422, data: { code: 'beyond_archive_depth' } }));
  const store = await startArchive(services);
  expect(selectTrackStatus(store.getState()).kind).toBe('gap');
});
