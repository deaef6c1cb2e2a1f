import { createSelector } from '@reduxjs/toolkit';

import { findNearestAlert } from '@/core/alerts/nearest';

import { selectAlertsAtChosenTime } from '../archive/alerts';
import { selectIsArchive } from '../archive/slice';
import { selectUserPosition } from '../location/slice';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { isWarning, selectActiveAlerts, selectNearbyAlerts } from './selectors';

/** Measured from the user's position, or from the radar without one. It can be any distance away. */
export const selectNearestWarning = createSelector(
  [
    (state: RootState) => selectActiveAlerts(state),
    (state: RootState) => selectUserPosition(state),
    (state: RootState) => selectSite(state),
  ],
  (alerts, position, site) => {
    const origin = position ?? site;
    const nearest = origin && findNearestAlert(alerts.filter(isWarning), origin);
    return nearest && { ...nearest, origin: position ? ('user' as const) : ('radar' as const) };
  },
);

/** The motion of the warning nearest the radar, among those in its range that report one. */
export const selectWarningMotion = createSelector(
  [
    // A motion that changed from frame to frame would request a new loop at every step.
    (state: RootState) =>
      selectIsArchive(state) ? selectAlertsAtChosenTime(state) : selectNearbyAlerts(state),
    (state: RootState) => selectSite(state),
  ],
  (alerts, site) => {
    const candidates = alerts.filter((alert) => isWarning(alert) && alert.hazards.motion);
    return (site && findNearestAlert(candidates, site)?.alert.hazards.motion) ?? null;
  },
);
