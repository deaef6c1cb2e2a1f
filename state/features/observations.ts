import { createSelector } from '@reduxjs/toolkit';

import { groupStations, MAX_REPORT_AGE_MS, type Station } from '@/core/features/stations';
import { mergeFeatures, type Timed } from '@/core/features/timedFeatures';
import { MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import type { RootState } from '../store';
import { createFrameSelector, createStatusSelector } from './frame';
import { createWindowQuery } from './windowQuery';

export type Report = Timed<Schemas['ObservationFeature']>;

interface Observations {
  /** Oldest first. */
  reports: Report[];
  stations: Station<Report>[];
}

export const observationQuery = createWindowQuery<Schemas['ObservationCollection'], Observations>({
  id: 'observation',
  url: '/layer/observation',
  // The server takes a snapshot of the upstream every 2 minutes.
  pollIntervalMs: 2 * MINUTE_MS,
  historyMs: 10 * MINUTE_MS,
  overlapMs: 0,
  mergeContent(previous, body, { startMs }) {
    const reports = mergeFeatures(previous?.reports ?? [], body.features, startMs - MAX_REPORT_AGE_MS);
    return { reports, stations: groupStations(reports) };
  },
});

export const selectObservationFrame = createFrameSelector('observation', observationQuery);

/** The time of the newest report, because a stalled upstream keeps serving its last file. */
const selectNewestReportTime = createSelector(selectObservationFrame, (frame) => {
  if (!frame) return null;
  const { reports } = frame.window.content;
  if (reports.length === 0) return frame.validTimeMs;
  const newest = reports.findLast((report) => report.timeMs <= frame.timeMs);
  return newest && frame.timeMs - newest.timeMs <= MAX_REPORT_AGE_MS ? newest.timeMs : null;
});

export const selectObservationStatus = createStatusSelector(observationQuery, selectNewestReportTime);

export function selectReport(state: RootState, id: string | undefined): Report | undefined {
  return observationQuery.selectWindow(state)?.content.reports.find((report) => report.id === id);
}
