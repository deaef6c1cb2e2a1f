import { getLoopScans, mergeScans } from '@/core/radar/loop';
import type { DecodedScan } from '@/core/radar/scan';
import { WATCH_FORMAT } from '@/core/widgets/types';
import type { Services } from '@/services/types';

import { loadScanData } from '../radar/api';
import type { Scan } from '../radar/slice';
import { selectIsDataSaverOn } from '../radarOptions/selectors';
import type { RootState } from '../store';
import { parseStoredJson } from '../stored/filters';
import { scanListSchema } from '../stored/weather';

export interface LoadedScan {
  scan: Scan;
  data: DecodedScan;
}

interface ScanParams {
  site: string;
  product: string;
  dataSaver: true | undefined;
}

const MAX_STORED_SCAN_COUNT = WATCH_FORMAT.frameCount;

const getStorageKey = (siteId: string) => `widgets:scans:${siteId}`;

/** A failed request gives no scans, and the snapshot reports the age of those that it has. */
async function requestScans({ api }: Services, params: ScanParams, count: number): Promise<Scan[]> {
  const responses = await Promise.allSettled([
    api.send<Scan>({ url: '/scan', params }),
    ...(count > 1 ? [api.send<Scan[]>({ url: '/scans', params: { ...params, count } })] : []),
  ]);
  return responses.flatMap((response) => (response.status === 'fulfilled' ? response.value.data : []));
}

async function loadScans(services: Services, scans: Scan[]): Promise<LoadedScan[]> {
  const { signal } = new AbortController();
  const results = await Promise.allSettled(
    scans.map(async (scan) => ({ scan, data: await loadScanData(services, scan, signal) })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

async function loadNewestScans(services: Services, params: ScanParams, count: number): Promise<LoadedScan[]> {
  const storageKey = getStorageKey(params.site);
  const storedScans = scanListSchema
    .catch([])
    .parse(parseStoredJson(await services.storage.getItem(storageKey)));
  const knownScans = mergeScans(storedScans, await requestScans(services, params, count));
  const loaded = await loadScans(services, getLoopScans(knownScans, count));
  if (loaded.length === 0) return loadScans(services, getLoopScans(storedScans, count));
  await services.storage.setItem(storageKey, JSON.stringify(knownScans.slice(-MAX_STORED_SCAN_COUNT)));
  return loaded;
}

/** Snapshots that are built together, for locations under one radar, share one download. */
const pendingLoads = new Map<string, Promise<LoadedScan[]>>();

/** Up to `count` reflectivity scans, oldest first. Offline, those of the last call come from the file cache. */
export function loadWidgetScans(
  state: RootState,
  services: Services,
  siteId: string,
  count: number,
): Promise<LoadedScan[]> {
  const params = { site: siteId, product: 'REF', dataSaver: selectIsDataSaverOn(state) || undefined };
  const key = JSON.stringify([params, count]);
  const load =
    pendingLoads.get(key) ?? loadNewestScans(services, params, count).finally(() => pendingLoads.delete(key));
  pendingLoads.set(key, load);
  return load;
}
