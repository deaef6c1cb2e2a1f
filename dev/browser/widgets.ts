import { HOME_SCREEN_FORMAT, type WidgetPayload } from '@/core/widgets/types';
import type { WidgetService } from '@/services/widgets/types';

declare global {
  /** The locations of the simulated widgets. A browser test sets it; without it none is installed. */
  var coupletWidgetLocationIds: string[] | undefined;
  /** Every payload that the simulated widgets have received, with the duration of its refresh. */
  var coupletWidgetUpdates: (WidgetPayload & { durationMs: number })[] | undefined;
}

let startMs = 0;

export const browserWidgets: WidgetService = {
  surfaces: [
    {
      format: HOME_SCREEN_FORMAT,
      async listLocationIds() {
        startMs = performance.now();
        return globalThis.coupletWidgetLocationIds ?? [];
      },
      async publish(payload) {
        if (payload.snapshots.length === 0) return;
        (globalThis.coupletWidgetUpdates ??= []).push({
          ...payload,
          durationMs: performance.now() - startMs,
        });
      },
    },
  ],
  setBackgroundRefresh: async () => {},
};
