import { sortByProximity } from '@/core/radar/loop';
import type { DecodedScan } from '@/core/radar/scan';
import { MINUTE_MS } from '@/core/time';
import { REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { toApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/types';

import { selectArchiveWindow } from '../archive/slice';
import { selectIsConnected, selectIsForeground } from '../device';
import { updateRadarOptions } from '../radarOptions/slice';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { loadScanData } from './api';
import { RETRY_INTERVAL_MS } from './polling';
import { selectFrameStatuses, selectVisiblePanes } from './selectors';
import { markFramesUnloaded, removeScan, retryFailedFrames, type Scan, setFrameStatus } from './slice';

export const CONCURRENT_LOAD_COUNT = 3;
/** The timeout covers the whole body, and the largest frame takes this long at 35 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

/** Holds the loaded frames, by `dataPath`, outside the store. */
export interface FrameSink {
  add(dataPath: string, scan: DecodedScan): void;
  /** Frees memory above the size limit, sparing `retainedPaths`, and returns the paths that it removed. */
  evict(retainedPaths: ReadonlySet<string>): string[];
}

const selectLoopPaths = (state: RootState) =>
  new Set(
    selectVisiblePanes(state).flatMap((pane) => pane.selectLoopScans(state).map((scan) => scan.dataPath)),
  );

/** The scans of each pane in loading order: newest first, or in the archive nearest to the chosen time. */
function selectLoadQueues(state: RootState): Scan[][] {
  const timeMs = selectArchiveWindow(state)?.timeMs;
  return selectVisiblePanes(state)
    .filter((pane) => !pane.selectListing(state).isCancelled)
    .map((pane) => pane.selectLoopScans(state))
    .map((scans) => (timeMs === undefined ? [...scans].reverse() : sortByProximity(scans, timeMs)));
}

/** The first frame of each pane loads alone, so that it has the whole connection. The panes then take turns. */
function selectScansToLoad(state: RootState): Scan[] {
  if (!selectIsForeground(state)) return [];
  const statuses = selectFrameStatuses(state);
  const pendingEntries = selectLoadQueues(state)
    .flatMap((scans) => scans.map((scan, rank) => ({ scan, rank })))
    .filter(({ scan }) => (statuses[scan.dataPath] ?? 'retrying') === 'retrying')
    .sort((first, second) => first.rank - second.rank);
  const untriedEntries = pendingEntries.filter(({ scan }) => statuses[scan.dataPath] === undefined);
  const firstFrameCount = pendingEntries.filter(({ rank }) => rank === 0).length;
  // Retries that time out must not hold back frames that may be in the file cache.
  const nextEntries = untriedEntries.length > 0 ? untriedEntries : pendingEntries;
  return nextEntries.slice(0, firstFrameCount || CONCURRENT_LOAD_COUNT).map(({ scan }) => scan);
}

function recordLoadDuration(store: AppStore, durationMs: number): void {
  const isDownloadSlow = durationMs > REQUEST_TIMEOUT_MS;
  if (isDownloadSlow !== store.getState().radarOptions.isDownloadSlow) {
    store.dispatch(updateRadarOptions({ isDownloadSlow }));
  }
}

function startFrameRetries(store: AppStore): Unsubscribe {
  const retryFrames = () => void store.dispatch(retryFailedFrames());
  const selectIsReachable = (state: RootState) => selectIsForeground(state) && selectIsConnected(state);
  const selectNeedsRetry = (state: RootState) =>
    selectIsForeground(state) && Object.values(selectFrameStatuses(state)).includes('failed');
  return combineSubscriptions(
    watchState(store, selectIsReachable, (isReachable) => (isReachable ? retryFrames() : undefined)),
    watchState(store, selectNeedsRetry, (needsRetry) => {
      if (!needsRetry) return;
      const timer = setTimeout(retryFrames, RETRY_INTERVAL_MS);
      return () => clearTimeout(timer);
    }),
  );
}

/** Loads the frames of the visible loops into `sink`, from the file cache or the server. */
export function startFrameLoading(store: AppStore, services: Services, sink: FrameSink): Unsubscribe {
  const controllers = new Map<string, AbortController>();
  // Without a connection, a long first attempt at one of these would hold back the others in the file cache.
  const restoredPaths = selectLoopPaths(store.getState());

  async function loadFrame(scan: Scan): Promise<void> {
    const { dataPath } = scan;
    const controller = new AbortController();
    controllers.set(dataPath, controller);
    const timeoutMs = restoredPaths.delete(dataPath) ? REQUEST_TIMEOUT_MS : DOWNLOAD_TIMEOUT_MS;
    const startMs = services.getTime();
    try {
      const decodedScan = await loadScanData(services, scan, controller.signal, timeoutMs);
      if (controller.signal.aborted) return;
      sink.add(dataPath, decodedScan);
      controllers.delete(dataPath);
      store.dispatch(setFrameStatus({ dataPath, status: 'loaded' }));
      store.dispatch(markFramesUnloaded(sink.evict(selectLoopPaths(store.getState()))));
      recordLoadDuration(store, services.getTime() - startMs);
    } catch (error) {
      if (controller.signal.aborted) return;
      controllers.delete(dataPath);
      const hasExpired = toApiFailure(error).kind === 'gap';
      store.dispatch(hasExpired ? removeScan(dataPath) : setFrameStatus({ dataPath, status: 'failed' }));
    }
  }

  function abortLoadsExcept(retainedPaths: ReadonlySet<string>): void {
    for (const [dataPath, controller] of controllers) {
      if (retainedPaths.has(dataPath)) continue;
      controller.abort();
      controllers.delete(dataPath);
    }
  }

  return combineSubscriptions(
    watchState(store, selectScansToLoad, (scans) => {
      const queuedScans = selectLoadQueues(store.getState()).flat();
      abortLoadsExcept(new Set(queuedScans.map((scan) => scan.dataPath)));
      for (const scan of scans) if (!controllers.has(scan.dataPath)) void loadFrame(scan);
    }),
    startFrameRetries(store),
    () => {
      abortLoadsExcept(new Set());
      store.dispatch(markFramesUnloaded(Object.keys(selectFrameStatuses(store.getState()))));
    },
  );
}
