import { getCompassPoint, getDistanceM } from '@/core/geo/greatCircle';
import { formatSiteId } from '@/core/sites/sites';
import { formatAge, formatTime } from '@/core/time';
import { formatDistance, formatWidgetTime } from '@/core/widgets/statuses';
import { WARNING_RADIUS_M } from '@/core/widgets/timeline';

import { selectNearestWarning } from '../alerts/nearest';
import { isWarning, selectFeedNotice, selectUnlocatedAlerts } from '../alerts/selectors';
import type { Alert } from '../alerts/types';
import { selectNow } from '../device';
import { selectLocationStatus } from '../location/slice';
import { selectDisplayedScan, selectIsDataStale, selectRadarProblem } from '../radar/selectors';
import { selectTimeDisplay, selectUnits } from '../settings';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { selectCarCenter } from './camera';

const LOCATION_NOTICES = {
  located: null,
  locating: 'Finding your location',
  denied: 'Location is off',
  unavailable: 'No GPS signal',
};

export interface CarRadarStatus {
  title: string;
  detail: string;
  tone: 'success' | 'caution' | 'danger';
}

export type CarWarningStatus =
  | { kind: 'warning'; title: string; detail: string; alert: Alert; isOverCar: boolean }
  | { kind: 'clear' | 'unknown'; title: string; detail: string };

/** Compare the result shallowly. */
export function selectCarRadarStatus(state: RootState): CarRadarStatus {
  const [site, scan, problem] = [selectSite(state), selectDisplayedScan(state), selectRadarProblem(state)];
  if (!site) return { title: 'No radar', detail: 'Choose one on your phone', tone: 'caution' };
  if (getDistanceM(site, selectCarCenter(state)) > site.rangeM) {
    return { title: 'No radar here', detail: '', tone: 'danger' };
  }
  const siteId = formatSiteId(site.id);
  if (!scan) {
    return problem
      ? { title: siteId, detail: 'Radar unavailable', tone: 'danger' }
      : { title: siteId, detail: 'Loading radar', tone: 'caution' };
  }
  const title = `${siteId} ${formatTime(scan.scanTime, selectTimeDisplay(state))}`;
  if (selectIsDataStale(state)) return { title, detail: 'Out of date', tone: 'danger' };
  if (problem) return { title, detail: 'Not updating', tone: 'caution' };
  return { title, detail: formatAge(scan.scanTime, selectNow(state)), tone: 'success' };
}

function selectNearbyWarningStatus(state: RootState): CarWarningStatus | null {
  const units = selectUnits(state);
  const nearest = selectNearestWarning(state);
  if (!nearest || nearest.distanceM > WARNING_RADIUS_M[units]) return null;
  const { alert, distanceM, bearingDeg, origin } = nearest;
  const isFromCar = origin === 'user';
  const distance = formatDistance(distanceM, units);
  const insideText = isFromCar ? 'You’re inside' : 'At the radar';
  const offsetText =
    bearingDeg === null
      ? insideText
      : `${distance} ${getCompassPoint(bearingDeg)}${isFromCar ? '' : ' of radar'}`;
  const options = { nowMs: selectNow(state), units, timeDisplay: selectTimeDisplay(state) };
  const expiry = formatWidgetTime(Date.parse(alert.expires), options);
  const isOverCar = isFromCar && bearingDeg === null;
  return { kind: 'warning', title: alert.title, detail: `${offsetText} · until ${expiry}`, alert, isOverCar };
}

/** Compare the result shallowly. It is `clear` only when a current, complete list says so. */
export function selectCarWarningStatus(state: RootState): CarWarningStatus {
  const warningStatus = selectNearbyWarningStatus(state);
  if (warningStatus) return warningStatus;
  const feedNotice = selectFeedNotice(state);
  if (feedNotice) return { kind: 'unknown', title: feedNotice, detail: '' };
  const site = selectSite(state);
  if (!site) return { kind: 'unknown', title: 'Warnings need a location', detail: '' };
  const unlocated = selectUnlocatedAlerts(state).find(isWarning);
  if (unlocated) return { kind: 'unknown', title: unlocated.title, detail: 'Its area isn’t known' };
  const originName = selectLocationStatus(state) === 'located' ? 'you' : formatSiteId(site.id);
  return { kind: 'clear', title: `No warnings near ${originName}`, detail: '' };
}

export const selectCarLocationNotice = (state: RootState): string | null =>
  LOCATION_NOTICES[selectLocationStatus(state)];

/** A warning that is still shown while the feed is down may since have been changed or cancelled. */
export const selectCarFeedNotice = (state: RootState): string | null =>
  selectNearbyWarningStatus(state) && selectFeedNotice(state) ? 'Warnings not updating' : null;
