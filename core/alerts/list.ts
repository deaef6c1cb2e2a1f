import type { AlertFields } from './types';

function compareSeverity(first: AlertFields, second: AlertFields): number {
  return (
    second.rank - first.rank ||
    Date.parse(second.firstIssued) - Date.parse(first.firstIssued) ||
    first.id.localeCompare(second.id)
  );
}

/** Returns the complete list, most severe first, or null when `held` lacks an alert that `response` omits. */
export function mergeAlertList<Alert extends AlertFields>(
  held: readonly Alert[],
  response: { alerts: Alert[]; unchangedIds: string[] },
): Alert[] | null {
  const unchangedIds = new Set(response.unchangedIds);
  const unchanged = held.filter((alert) => unchangedIds.has(alert.id));
  return unchanged.length === unchangedIds.size
    ? [...unchanged, ...response.alerts].sort(compareSeverity)
    : null;
}

export const isExpired = (alert: AlertFields, nowMs: number): boolean => Date.parse(alert.expires) < nowMs;
