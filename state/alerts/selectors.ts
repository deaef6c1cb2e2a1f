import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { containsPosition, intersectsCoverage } from '@/core/alerts/geometry';
import { isExpired } from '@/core/alerts/list';
import { describeOutage, type FeedState, getFeedState } from '@/core/alerts/status';

import type { Alert } from './types';
import { selectNow } from '../device';
import { selectUserPosition } from '../location/slice';
import { selectTimeDisplay } from '../settings';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { selectStatementResult } from './statements';

// Keeps a list's identity while its members are the same, although the clock and the position change.
const STABLE_LIST = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const LAYER_IDS = { warning: 'warnings', watch: 'watches', statement: 'statement' } as const;

export const isWarning = (alert: Alert): boolean => alert.kind === 'warning';

/** Most severe first, like every list that derives from it. */
export const selectActiveAlerts = createSelector(
  [
    (state: RootState) => state.alertList.alerts,
    (state: RootState) => selectStatementResult(state)?.data?.alerts,
    selectNow,
  ],
  (alerts, statements = [], nowMs) => [...alerts, ...statements].filter((alert) => !isExpired(alert, nowMs)),
  STABLE_LIST,
);

export const selectAlertById = (state: RootState, id: string): Alert | undefined =>
  selectActiveAlerts(state).find((alert) => alert.id === id);

export const selectDrawnAlerts = createSelector(
  [selectActiveAlerts, (state: RootState) => state.layers.enabled],
  (alerts, enabled) => alerts.filter((alert) => enabled[LAYER_IDS[alert.kind]]),
);

/** The alerts in the radar's range, or all of them while no radar is selected. */
export const selectNearbyAlerts = createSelector(
  [selectActiveAlerts, (state: RootState) => selectSite(state)],
  (alerts, site) => (site ? alerts.filter((alert) => intersectsCoverage(alert, site)) : alerts),
);

export const countNearbyAlerts = (state: RootState, kind: Alert['kind']): number =>
  selectNearbyAlerts(state).filter((alert) => alert.kind === kind).length;

export const selectAlertsOverUser = createSelector(
  [selectActiveAlerts, (state: RootState) => selectUserPosition(state)],
  (alerts, position) => (position ? alerts.filter((alert) => containsPosition(alert, position)) : []),
  STABLE_LIST,
);

export const selectBanners = createSelector(
  [selectActiveAlerts, (state: RootState) => state.alertBanners.visibleById],
  (alerts, visibleById) =>
    alerts
      .filter((alert) => alert.id in visibleById)
      .map((alert) => ({ alert, isUpgrade: visibleById[alert.id] === 'upgraded' })),
);

export const selectFeedState = (state: RootState): FeedState =>
  getFeedState(state.alertHealth, selectNow(state));
export const selectConfirmedTime = (state: RootState): number | null => state.alertHealth.confirmedMs;
export const selectHasRequestFailed = (state: RootState): boolean => state.alertHealth.hasRequestFailed;

/** "Warnings unavailable since …", or null while there is no outage. */
export function selectOutageText(state: RootState): string | null {
  if (selectFeedState(state) !== 'unavailable') return null;
  return describeOutage(selectConfirmedTime(state), selectNow(state), selectTimeDisplay(state));
}
