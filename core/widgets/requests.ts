import { DAY_MS } from '../time';
import { CURRENT_LOCATION_ID } from './types';

/** iOS reloads a widget on a rarely visited page only a few times a day. */
const MAX_REQUEST_LAG_MS = DAY_MS;

export interface WidgetRequest {
  locationId: string;
  timeMs: number;
}

/** iOS tells the app how many widgets exist, and each widget records its location when it reloads. */
export function listRequestedLocationIds(widgetCount: number, requests: readonly WidgetRequest[]): string[] {
  if (widgetCount === 0) return [];
  if (requests.length === 0) return [CURRENT_LOCATION_ID];
  const newestMs = Math.max(...requests.map(({ timeMs }) => timeMs));
  return requests
    .filter(({ timeMs }) => newestMs - timeMs <= MAX_REQUEST_LAG_MS)
    .map(({ locationId }) => locationId);
}
