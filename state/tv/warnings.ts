import { createSelector } from '@reduxjs/toolkit';

import { isWarning, selectFeedNotice, selectNearbyAlerts, selectUnlocatedAlerts } from '../alerts/selectors';
import type { RootState } from '../store';

/** Warnings, then watches. It includes those that may be in range, because their outline is incomplete. */
export const selectTvAlerts = createSelector(
  [(state: RootState) => selectNearbyAlerts(state), (state: RootState) => selectUnlocatedAlerts(state)],
  (nearby, unlocated) => [...nearby, ...unlocated].sort((first, second) => second.rank - first.rank),
);

export const selectTvWarnings = createSelector(selectTvAlerts, (alerts) => alerts.filter(isWarning));

/** A feed problem, the absence of warnings on a current list, or null. */
export function selectTvWarningNotice(state: RootState): string | null {
  return selectFeedNotice(state) ?? (selectTvWarnings(state).length === 0 ? 'No warnings in range' : null);
}
