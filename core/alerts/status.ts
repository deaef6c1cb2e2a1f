import { SECOND_MS, type TimeDisplay } from '../time';
import { getCountryAdjective } from './countries';
import { formatAlertTime } from './times';

/** A list that has not been confirmed for this long, as after a launch, is not presented as current. */
const MAX_CONFIRMED_AGE_MS = 90 * SECOND_MS;

export const UNSUPPORTED_TEXT = 'Warnings aren’t available in this country';

/** `unsupported` means that no feed exists for the selected radar's country. */
export type FeedState = 'checking' | 'current' | 'unavailable' | 'unsupported';

interface Feed {
  country: string;
  isEnabled: boolean;
  isAvailable: boolean;
  updated: string | null;
}

export interface ServerHealth {
  /** From the last response with a body; a 304 confirms them. */
  feeds: readonly Feed[];
  /** Time of the last successful response. */
  respondedMs: number | null;
  hasRequestFailed: boolean;
}

export interface Outage {
  cause: 'request' | 'upstream' | 'license';
  /** Empty when the outage affects every warning around the radar and the user. */
  countries: string[];
}

export interface FeedHealth {
  /** When the local warnings were last known to be complete; null when they never were. */
  confirmedMs: number | null;
  outage: Outage | null;
  isRadarSupported: boolean;
}

/** Considers only the feeds of `localCountries`, or every enabled feed while no place is known. */
export function getFeedHealth(
  { feeds, respondedMs, hasRequestFailed }: ServerHealth,
  localCountries: readonly string[],
  radarCountry: string | undefined,
): FeedHealth {
  const local = feeds.filter((feed) =>
    localCountries.length > 0 ? localCountries.includes(feed.country) : feed.isEnabled,
  );
  const failed = local.filter((feed) => !feed.isAvailable);
  const isRadarSupported =
    !radarCountry || feeds.length === 0 || feeds.some((feed) => feed.country === radarCountry);
  const updateTimesMs = failed.map(({ updated }) => (updated ? Date.parse(updated) : 0));
  const confirmedMs = Math.min(respondedMs ?? 0, ...updateTimesMs) || null;
  let outage: Outage | null = null;
  if (hasRequestFailed && (isRadarSupported || local.length > 0)) {
    outage = { cause: 'request', countries: [] };
  } else if (failed.length > 0) {
    const isTotal = isRadarSupported && failed.length === local.length;
    outage = {
      cause: failed.some((feed) => feed.isEnabled) ? 'upstream' : 'license',
      countries: isTotal ? [] : failed.map((feed) => feed.country),
    };
  }
  return { confirmedMs, outage, isRadarSupported };
}

export function getFeedState(
  { confirmedMs, outage, isRadarSupported }: FeedHealth,
  nowMs: number,
): FeedState {
  if (outage) return 'unavailable';
  if (!isRadarSupported) return 'unsupported';
  return confirmedMs !== null && nowMs - confirmedMs <= MAX_CONFIRMED_AGE_MS ? 'current' : 'checking';
}

/** Returns null while there is no outage. */
export function describeOutage(
  { confirmedMs, outage }: FeedHealth,
  nowMs: number,
  display: TimeDisplay,
): string | null {
  if (!outage) return null;
  const adjectives = outage.countries.map(getCountryAdjective).join(' and ');
  const subject = adjectives ? `${adjectives} warnings` : 'Warnings';
  if (confirmedMs === null) return `${subject} unavailable`;
  return `${subject} unavailable since ${formatAlertTime(confirmedMs, nowMs, display)}`;
}
