import { findNearestAlert } from '../alerts/nearest';
import type { FeedHealth } from '../alerts/status';
import type { LatLon } from '../geo/greatCircle';
import { STALE_AGE_MS } from '../radar/loop';
import type { UnitSystem } from '../units';
import {
  describeAllClear,
  describeUnknown,
  describeWarning,
  type DisplayOptions,
  formatWidgetTime,
  type WidgetWarning,
} from './statuses';
import type { WidgetEntry, WidgetStatus } from './types';

/** 200 km or 125 mi, which reaches the corners of a widget's image. */
export const WARNING_RADIUS_M: Record<UnitSystem, number> = { metric: 200_000, imperial: 201_168 };
const UPDATE_HINT = 'Open Couplet to update';

export interface TimelineInput<Warning extends WidgetWarning> extends DisplayOptions {
  position: LatLon;
  /** Replaces "Here" where `position` is not a place of the user's. */
  insideLabel?: string;
  /** Null when no radar reaches the position. */
  siteLabel: string | null;
  scanTimeMs: number | null;
  /** Every active warning, most severe first. */
  warnings: readonly Warning[];
  feedHealth: FeedHealth;
  hasUnmappedWarnings: boolean;
}

type Input = TimelineInput<WidgetWarning>;

const isStaleAt = (dataTimeMs: number | null, timeMs: number) =>
  dataTimeMs === null || timeMs >= dataTimeMs + STALE_AGE_MS;

/** Null while the warning list can be trusted at `timeMs`. */
function describeFeedProblem(input: Input, timeMs: number): WidgetStatus | null {
  const { confirmedMs, outage, isRadarSupported } = input.feedHealth;
  if (!isRadarSupported) return describeUnknown('Warnings not covered', 'Not available in this area');
  const detail = confirmedMs === null ? UPDATE_HINT : `Last checked ${formatWidgetTime(confirmedMs, input)}`;
  if (outage) return describeUnknown('Warnings unavailable', detail);
  return isStaleAt(confirmedMs, timeMs) ? describeUnknown('Warnings out of date', detail) : null;
}

function describeRadarProblem({ siteLabel, scanTimeMs }: Input, timeMs: number): WidgetStatus | null {
  if (siteLabel === null || !isStaleAt(scanTimeMs, timeMs)) return null;
  return describeUnknown(scanTimeMs === null ? 'Radar unavailable' : 'Radar out of date', UPDATE_HINT);
}

function describeScan(input: Input, isStale: boolean) {
  const { siteLabel, scanTimeMs } = input;
  if (siteLabel === null) return { scanText: 'No radar in range', shortScanText: 'No radar' };
  if (scanTimeMs === null) return { scanText: `${siteLabel} · no data`, shortScanText: 'No radar' };
  const time = formatWidgetTime(scanTimeMs, input);
  return isStale
    ? { scanText: `${siteLabel} · ${time} · out\u00A0of\u00A0date`, shortScanText: `Old ${time}` }
    : { scanText: `${siteLabel} · ${time}`, shortScanText: time };
}

function createEntry(input: Input, startMs: number, warnings: WidgetStatus[]) {
  const feedProblem = describeFeedProblem(input, startMs);
  const status =
    warnings[0] ??
    feedProblem ??
    describeRadarProblem(input, startMs) ??
    describeAllClear(WARNING_RADIUS_M[input.units], input.hasUnmappedWarnings, input.units);
  const isStale = isStaleAt(input.scanTimeMs, startMs);
  const scan = describeScan(input, isStale);
  const summary = warnings[0] ? `${status.shortTitle}: ${status.title}` : status.title;
  return {
    startMs,
    ...scan,
    inlineText: `${scan.shortScanText} · ${summary}`,
    isStale,
    status,
    warnings,
    notice: warnings[0] && feedProblem ? 'Warnings may be missing' : null,
  };
}

/**
 * Returns an entry for the present and for each later time at which data goes stale or a warning ends, so
 * that a surface stays truthful without the app. `overlayWarnings[entry.overlayIndex]` are its outlines.
 */
export function buildTimeline<Warning extends WidgetWarning>(input: TimelineInput<Warning>) {
  const { nowMs, position, scanTimeMs, feedHealth } = input;
  const getEndMs = (warning: Warning) => Date.parse(warning.expires);
  const listStartTimes = (changeTimesMs: number[]) =>
    [...new Set([nowMs, ...changeTimesMs.filter((timeMs) => timeMs > nowMs)])].sort(
      (first, second) => first - second,
    );

  const nearby = input.warnings
    .flatMap((warning) => findNearestAlert([warning], position) ?? [])
    .filter(({ distanceM }) => distanceM <= WARNING_RADIUS_M[input.units]);
  const listActiveAt = (timeMs: number) => nearby.filter(({ alert }) => getEndMs(alert) > timeMs);
  const overlayTimesMs = listStartTimes(nearby.map(({ alert }) => getEndMs(alert)));
  const staleTimesMs = [scanTimeMs, feedHealth.confirmedMs].map((timeMs) => (timeMs ?? 0) + STALE_AGE_MS);

  const entries = listStartTimes([...overlayTimesMs, ...staleTimesMs]).map((startMs): WidgetEntry => {
    const warnings = listActiveAt(startMs)
      .sort((first, second) => first.distanceM - second.distanceM)
      .map((offset) => describeWarning(offset, input, input.insideLabel));
    const overlayIndex = overlayTimesMs.findLastIndex((timeMs) => timeMs <= startMs);
    return { ...createEntry(input, startMs, warnings), overlayIndex };
  });
  const overlayWarnings = overlayTimesMs.map((timeMs) => listActiveAt(timeMs).map(({ alert }) => alert));
  return { entries, overlayWarnings };
}

/** The only entry of a surface that has neither a location nor a radar. */
export function createUnconfiguredEntry(startMs: number): WidgetEntry {
  const status = describeUnknown('No location yet', 'Open Couplet to pick a radar');
  const texts = { scanText: 'No radar selected', shortScanText: 'No radar', inlineText: status.detail };
  return { startMs, ...texts, isStale: true, status, warnings: [], notice: null, overlayIndex: 0 };
}

export function findEntryAt(entries: readonly WidgetEntry[], timeMs: number): WidgetEntry | undefined {
  return entries.findLast((entry) => entry.startMs <= timeMs) ?? entries[0];
}
