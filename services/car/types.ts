import type { LatLon } from '@/core/geo/greatCircle';

export const TICK_INTERVAL_MS = 5000;

/** What the car screen needs in place of timers and a position watch, which stop while the phone is locked. */
export interface CarServices {
  /** Calls `listener` every `TICK_INTERVAL_MS` until the result is called. */
  startTicker(listener: () => void): () => void;
  /** Rejects without a fix. It never shows a permission prompt, which a driver could not answer. */
  readPosition(): Promise<LatLon>;
}
