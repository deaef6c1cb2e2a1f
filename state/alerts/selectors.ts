import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getCountriesAround } from '@/core/alerts/countries';
import { containsPosition, intersectsCoverage } from '@/core/alerts/geometry';
import { isExpired } from '@/core/alerts/list';
import {
  describeOutage,
  type FeedState,
  getFeedHealth,
  getFeedState,
  UNSUPPORTED_TEXT,
} from '@/core/alerts/status';

import type { Alert } from './types';
import { selectAlertHistory, selectArchivedAlerts, selectHistoryNotice } from '../archive/alerts';
import { selectIsArchive } from '../archive/slice';
import { selectNow } from '../device';
import { selectUserPosition } from '../location/slice';
import { selectPastFrameTime } from '../radar/frameTime';
import { selectTimeDisplay } from '../settings';
import { selectSite, selectSites } from '../sites/slice';
import type { RootState } from '../store';
import { selectStatementResult } from './statements';

// Keeps a list's identity while its members are the same, although the clock and the position change.
const STABLE_LIST = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const LAYER_IDS = { warning: 'warnings', watch: 'watches', statement: 'statement' } as const;

export const isWarning = (alert: Alert): boolean => alert.kind === 'warning';

/** Today's alerts, also in the archive. Most severe first, like every list that derives from it. */
export const selectActiveAlerts = createSelector(
  [
    (state: RootState) => state.alertList.alerts,
    (state: RootState) => selectStatementResult(state)?.data?.alerts,
    selectNow,
  ],
  (alerts, statements = [], nowMs) => [...alerts, ...statements].filter((alert) => !isExpired(alert, nowMs)),
  STABLE_LIST,
);

/** The alerts that belong on the map: today's, or those of the displayed archive frame. */
export const selectDisplayedAlerts = (state: RootState): Alert[] =>
  selectIsArchive(state) ? selectArchivedAlerts(state) : selectActiveAlerts(state);

export const selectAlertById = (state: RootState, id: string): Alert | undefined =>
  [...selectActiveAlerts(state), ...selectArchivedAlerts(state)].find((alert) => alert.id === id);

/** The present for `alert`, in epoch milliseconds. For an archived alert it is the displayed frame's time. */
export const selectAlertClock = (state: RootState, alert: Alert): number =>
  (alert.archive && selectPastFrameTime(state)) ?? selectNow(state);

export const selectDrawnAlerts = createSelector(
  [selectDisplayedAlerts, (state: RootState) => state.layers.enabled],
  (alerts, enabled) => alerts.filter((alert) => enabled[LAYER_IDS[alert.kind]]),
);

/** The alerts in the radar's range, or all of them while no radar is selected. */
export const selectNearbyAlerts = createSelector(
  [selectDisplayedAlerts, (state: RootState) => selectSite(state)],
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

/** The countries whose warnings concern the radar's range or the user's position. */
export const selectLocalCountries = createSelector(
  [
    (state: RootState) => selectSites(state),
    (state: RootState) => selectSite(state),
    (state: RootState) => selectUserPosition(state),
  ],
  (sites, site, position) => [
    ...new Set([site, position].flatMap((origin) => (origin ? getCountriesAround(origin, sites) : []))),
  ],
  STABLE_LIST,
);

/** Alerts of a local country that may be in the radar's range, because their outline is incomplete. */
export const selectUnlocatedAlerts = createSelector(
  [selectDisplayedAlerts, selectNearbyAlerts, selectLocalCountries],
  (alerts, nearby, countries) =>
    alerts.filter(
      (alert) => !alert.isPolygonComplete && countries.includes(alert.country) && !nearby.includes(alert),
    ),
);

export const selectFeeds = (state: RootState) => state.alertHealth.feeds;

export function selectAlertCredit(state: RootState, alert: Alert): string | undefined {
  const feeds = alert.archive ? selectAlertHistory(state)?.feeds : selectFeeds(state);
  return feeds?.find((feed) => feed.country === alert.country)?.credit;
}

export const selectFeedHealth = createSelector(
  [
    (state: RootState) => state.alertHealth,
    selectLocalCountries,
    (state: RootState) => selectSite(state)?.country,
  ],
  getFeedHealth,
);

export const selectCountryFeedHealth = createSelector(
  [(state: RootState) => state.alertHealth, (_: RootState, country: string) => country],
  (health, country) => getFeedHealth(health, [country], country),
);

export const selectFeedState = (state: RootState): FeedState =>
  getFeedState(selectFeedHealth(state), selectNow(state));
export const selectConfirmedTime = (state: RootState): number | null => selectFeedHealth(state).confirmedMs;

/** "Warnings unavailable since …", or null while there is no outage. */
export const selectOutageText = (state: RootState): string | null =>
  describeOutage(selectFeedHealth(state), selectNow(state), selectTimeDisplay(state));

/** Why the absence of a warning means nothing, or null while the list is current. */
export function selectFeedNotice(state: RootState): string | null {
  const feedState = selectFeedState(state);
  if (feedState === 'checking') return 'Checking for warnings';
  return feedState === 'unsupported' ? UNSUPPORTED_TEXT : selectOutageText(state);
}

/** The same for the alerts on the map, which in the archive are not today's. */
export const selectDisplayedNotice = (state: RootState): string | null =>
  selectIsArchive(state) ? selectHistoryNotice(state) : selectFeedNotice(state);
