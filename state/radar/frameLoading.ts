import type { DecodedScan } from '@/core/radar/scan';
import { toApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/types';

import { selectIsConnected, selectIsForeground } from '../device';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { loadScanData } from './api';
import { RETRY_INTERVAL_MS } from './polling';
import { selectFrameStatuses, selectLoopScans } from './selectors';
import { markFramesUnloaded, removeScan, retryFailedFrames, type Scan, setFrameStatus } from './slice';

export const CONCURRENT_LOAD_COUNT = 3;

/** Holds the loaded frames, by `dataPath`, outside the store. */
export interface FrameSink {
  add(dataPath: string, scan: DecodedScan): void;
  /** Frees memory above the size limit, sparing `retainedPaths`, and returns the paths that it removed. */
  evict(retainedPaths: ReadonlySet<string>): string[];
}

const selectLoopPaths = (state: RootState) => new Set(selectLoopScans(state).map((scan) => scan.dataPath));

/** The newest frame loads alone, so that it has the whole connection. The others follow, newest first. */
function selectScansToLoad(state: RootState): Scan[] {
  if (!selectIsForeground(state)) return [];
  const [scans, statuses] = [selectLoopScans(state), selectFrameStatuses(state)];
  const pendingScans = scans.filter((scan) => (statuses[scan.dataPath] ?? 'retrying') === 'retrying');
  const untriedScans = pendingScans.filter((scan) => statuses[scan.dataPath] === undefined);
  const isNewestPending = pendingScans.at(-1) === scans.at(-1);
  // Retries that time out must not hold back frames that may be in the file cache.
  const nextScans = untriedScans.length > 0 ? untriedScans : pendingScans;
  return nextScans.slice(isNewestPending ? -1 : -CONCURRENT_LOAD_COUNT).reverse();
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

/** Loads the frames of the selected loop into `sink`, from the file cache or the server. */
export function startFrameLoading(store: AppStore, services: Services, sink: FrameSink): Unsubscribe {
  const controllers = new Map<string, AbortController>();

  async function loadFrame(scan: Scan): Promise<void> {
    const { dataPath } = scan;
    const controller = new AbortController();
    controllers.set(dataPath, controller);
    try {
      const decodedScan = await loadScanData(services, scan, controller.signal);
      if (controller.signal.aborted) return;
      sink.add(dataPath, decodedScan);
      controllers.delete(dataPath);
      store.dispatch(setFrameStatus({ dataPath, status: 'loaded' }));
      store.dispatch(markFramesUnloaded(sink.evict(selectLoopPaths(store.getState()))));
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
      abortLoadsExcept(selectLoopPaths(store.getState()));
      for (const scan of scans) if (!controllers.has(scan.dataPath)) void loadFrame(scan);
    }),
    startFrameRetries(store),
    () => {
      abortLoadsExcept(new Set());
      store.dispatch(markFramesUnloaded(Object.keys(selectFrameStatuses(store.getState()))));
    },
  );
}
