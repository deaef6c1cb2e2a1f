import { MINUTE_MS } from '@/core/time';
import { openArchive } from '@/state/archive/actions';
import { selectSites } from '@/state/sites/slice';
import type { AppStore } from '@/state/store';

import type { FakeResponse, FakeServices } from '../../support/fakeServices';
import { advanceTime, createRadarServices, startRadar } from '../radar/startRadar';

export const ARCHIVE_TIME_MS = Date.parse('2005-08-28T18:00:00Z');

export const getArchiveTime = (minuteCount: number) => ARCHIVE_TIME_MS + minuteCount * MINUTE_MS;

/** A live KTLX loop, and KLIX scans at `minuteOffsets` from ARCHIVE_TIME_MS. */
export function createArchiveServices(minuteOffsets = [-10, -5, 1, 7, 12]) {
  const { services, server, radar } = createRadarServices({ tier: 2 });
  const liveScans = radar.publishLoop(2);
  const scans = minuteOffsets.map((offset) => radar.publishScan(getArchiveTime(offset), { siteId: 'KLIX' }));
  return {
    services,
    server,
    radar,
    liveScans,
    scans,
    getWindowRequests: () => server.getRequests('/scans').filter(({ params }) => params.start),
    /** Overrides parts of the responses to archive requests. */
    overrideWindow(response: FakeResponse) {
      server.handlers.set('/scans', async (request) => ({
        ...(await radar.getScans(request)),
        ...(request.params.start && response),
      }));
    },
  };
}

export async function openKatrina(store: AppStore) {
  const site = selectSites(store.getState()).find(({ id }) => id === 'KLIX')!;
  store.dispatch(openArchive(site, ARCHIVE_TIME_MS));
  await advanceTime();
}

export async function startArchive(services: FakeServices) {
  const { store } = await startRadar(services);
  await openKatrina(store);
  return store;
}
