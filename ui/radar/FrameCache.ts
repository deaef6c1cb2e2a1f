import type { DecodedScan } from '@/core/radar/scan';
import type { Services } from '@/services/types';
import { type FrameSink, startFrameLoading } from '@/state/radar/frameLoading';
import type { AppStore } from '@/state/store';
import { combineSubscriptions, type Unsubscribe } from '@/state/subscriptions';

import { RadarFrame } from './RadarFrame';

/** Holds the longest loop of the largest sweeps. */
const MAX_BYTE_COUNT = 68_000_000;

/** Frames in memory by `dataPath`. The least recently drawn frames are evicted first. */
export class FrameCache implements FrameSink {
  private readonly frames = new Map<string, RadarFrame>();

  constructor(private readonly maxByteCount = MAX_BYTE_COUNT) {}

  get(dataPath: string): RadarFrame | undefined {
    const frame = this.frames.get(dataPath);
    this.frames.delete(dataPath);
    if (frame) this.frames.set(dataPath, frame);
    return frame;
  }

  add(dataPath: string, scan: DecodedScan): void {
    this.frames.set(dataPath, new RadarFrame(scan));
  }

  evict(retainedPaths: ReadonlySet<string>): string[] {
    let byteCount = [...this.frames.values()].reduce((sum, frame) => sum + frame.byteCount, 0);
    const evictedPaths = [];
    for (const [dataPath, frame] of this.frames) {
      if (byteCount <= this.maxByteCount) break;
      if (retainedPaths.has(dataPath)) continue;
      byteCount -= frame.byteCount;
      frame.dispose();
      this.frames.delete(dataPath);
      evictedPaths.push(dataPath);
    }
    return evictedPaths;
  }

  dispose(): void {
    this.frames.forEach((frame) => frame.dispose());
    this.frames.clear();
  }
}

const cachesByStore = new WeakMap<AppStore, FrameCache>();

export function getFrameCache(store: AppStore): FrameCache {
  const cache = cachesByStore.get(store) ?? new FrameCache();
  cachesByStore.set(store, cache);
  return cache;
}

/** Keeps the selected loop in the cache. It needs no map, so the first frame can load before the first render. */
export function startFrameCache(store: AppStore, services: Services): Unsubscribe {
  const cache = getFrameCache(store);
  return combineSubscriptions(startFrameLoading(store, services, cache), () => cache.dispose());
}
