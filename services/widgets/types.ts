import type { WidgetFormat, WidgetPayload } from '@/core/widgets/types';

/** Something outside the app that renders snapshots: the home screen's widgets, or the watch. */
export interface WidgetSurface {
  format: WidgetFormat;
  /** Empty while nothing is installed. A surface without its own location setting returns `defaultId`. */
  listLocationIds(defaultId: string): Promise<string[]>;
  publish(payload: WidgetPayload): Promise<void>;
}

export interface WidgetService {
  surfaces: readonly WidgetSurface[];
  /** Schedules or cancels the periodic background task. */
  setBackgroundRefresh(isEnabled: boolean): Promise<void>;
}
