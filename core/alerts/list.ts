import type { Alert, AlertList } from './types';

function compareSeverity(first: Alert, second: Alert): number {
  return (
    second.rank - first.rank ||
    Date.parse(second.firstIssued) - Date.parse(first.firstIssued) ||
    first.id.localeCompare(second.id)
  );
}

/** Returns the complete list, most severe first, or null when `held` lacks an alert that `response` omits. */
export function mergeAlertList(held: readonly Alert[], response: AlertList): Alert[] | null {
  const unchangedIds = new Set(response.unchangedIds);
  const unchanged = held.filter((alert) => unchangedIds.has(alert.id));
  return unchanged.length === unchangedIds.size ? [...unchanged, ...response.alerts].sort(compareSeverity) : null;
}

export const isExpired = (alert: Alert, nowMs: number): boolean => Date.parse(alert.expires) < nowMs;
