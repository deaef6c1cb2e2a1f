import { createGateSampler, type GateSampler } from '@/core/radar/sampling';
import type { Services } from '@/services/types';

import { loadScanData } from './api';
import { CONCURRENT_LOAD_COUNT } from './frameLoading';
import type { Scan } from './slice';

/** Loads `scans` in order, a few at a time: on a slow connection, simultaneous requests would all time out. */
export function loadGateSamplers(
  services: Services,
  scans: readonly Scan[],
  signal: AbortSignal,
  onSettled: (dataPath: string, sampler: GateSampler | 'failed') => void,
): void {
  const queue = [...scans];
  async function loadNextScan(): Promise<void> {
    const scan = queue.shift();
    if (!scan) return;
    const sampler = await loadScanData(services, scan, signal).then(
      createGateSampler,
      () => 'failed' as const,
    );
    if (signal.aborted) return;
    onSettled(scan.dataPath, sampler);
    await loadNextScan();
  }
  for (let index = 0; index < CONCURRENT_LOAD_COUNT; index++) void loadNextScan();
}
