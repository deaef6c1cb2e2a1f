import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { toLatLon } from '@/core/alerts/geometry';
import type { LatLon } from '@/core/geo/greatCircle';
import type { LayerStatus } from '@/core/layers/status';
import { compareImportance } from '@/core/text/stormReports';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import { createFrameSelector, createStatusSelector, selectFrameClock } from '../features/frame';
import { createWindowQuery } from '../features/windowQuery';
import type { RootState } from '../store';
import { REPORT_HISTORY_CHOICES_H, selectReportHistoryH } from './options';

export type StormReport = Schemas['StormReport'] & LatLon & { id: string; timeMs: number };

export const stormReportQuery = createWindowQuery<Schemas['StormReportCollection'], StormReport[]>({
  id: 'stormReport',
  url: '/layer/stormReport',
  pollIntervalMs: MINUTE_MS,
  historyMs: Math.max(...REPORT_HISTORY_CHOICES_H) * HOUR_MS,
  // A report can arrive hours after its event, so each poll covers the whole window.
  overlapMs: Infinity,
  mergeContent: (_previous, body) =>
    body.features
      .map(({ id, geometry, properties }) => ({
        ...properties,
        ...toLatLon(geometry.coordinates),
        id,
        timeMs: Date.parse(properties.time),
      }))
      .sort(compareImportance),
});

const selectReportFrame = createFrameSelector('stormReport', stormReportQuery);

/** Most important first. A frame shows the events up to its time, and none of the later ones. */
export const selectDisplayedReports = createSelector(
  selectReportFrame,
  selectFrameClock,
  selectReportHistoryH,
  (frame, clockTimeMs, historyH): StormReport[] => {
    if (!frame) return [];
    const endMs = Math.max(frame.timeMs, clockTimeMs);
    return frame.window.content.filter(
      ({ timeMs }) => timeMs <= endMs && timeMs > endMs - historyH * HOUR_MS,
    );
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectWindowStatus = createStatusSelector(
  stormReportQuery,
  (state) => selectReportFrame(state)?.validTimeMs ?? null,
);

export function selectStormReportStatus(state: RootState, position?: LatLon): LayerStatus {
  const status = selectWindowStatus(state, position);
  const isEmpty = status.kind === 'ready' && selectDisplayedReports(state).length === 0;
  return isEmpty ? { ...status, summary: `None in ${selectReportHistoryH(state)} h` } : status;
}

export function selectStormReport(state: RootState, id: string | undefined): StormReport | undefined {
  return stormReportQuery.selectWindow(state)?.content.find((report) => report.id === id);
}
