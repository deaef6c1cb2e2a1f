import { createSelector } from '@reduxjs/toolkit';

import { getCountriesAround } from '@/core/alerts/countries';
import { containsPosition } from '@/core/alerts/geometry';
import { describeOutage, getFeedState } from '@/core/alerts/status';
import type { LatLon } from '@/core/geo/greatCircle';
import { getFeedHealthAt } from '@/core/savedLocations/feedHealth';
import { findLowestBeamRadar, isTerminalRadar } from '@/core/sites/sites';

import { isWarning, selectActiveAlerts } from '../alerts/selectors';
import { selectNow } from '../device';
import { selectTimeDisplay } from '../settings';
import { selectAvailableSites } from '../sites/availability';
import { selectSites } from '../sites/slice';
import type { RootState } from '../store';

const selectPosition = (_: RootState, position: LatLon) => position;

/** The working long-range radar with the lowest beam over the position; undefined when none reaches it. */
export const selectBestSite = createSelector([selectAvailableSites, selectPosition], (sites, position) =>
  findLowestBeamRadar(
    sites.filter((site) => !isTerminalRadar(site)),
    position,
  ),
);

export const selectActiveWarnings = createSelector(selectActiveAlerts, (alerts) => alerts.filter(isWarning));

export const selectWarningsAt = createSelector([selectActiveWarnings, selectPosition], (warnings, position) =>
  warnings.filter((warning) => containsPosition(warning, position)),
);

export const selectFeedHealthAt = createSelector(
  [(state: RootState) => state.alertHealth, selectSites, selectPosition],
  getFeedHealthAt,
);

/** True when a warning of the position's country lacks part of its outline, so that it may cover the position. */
export const selectHasUnmappedWarnings = createSelector(
  [selectActiveWarnings, selectSites, selectPosition],
  (warnings, sites, position) => {
    const countries = getCountriesAround(position, sites);
    return warnings.some((warning) => !warning.isPolygonComplete && countries.includes(warning.country));
  },
);

/** Why the absence of a warning at `position` means nothing, or null while its list is current. */
export function selectFeedNoticeAt(state: RootState, position: LatLon): string | null {
  const [health, nowMs] = [selectFeedHealthAt(state, position), selectNow(state)];
  const feedState = getFeedState(health, nowMs);
  if (feedState === 'checking') return 'Checking for warnings';
  if (feedState === 'unsupported') return 'Warnings aren’t available here';
  return describeOutage(health, nowMs, selectTimeDisplay(state));
}
