import { createSelector } from '@reduxjs/toolkit';

import { isWithinBounds } from '@/core/geo/bounds';
import { fromMercator } from '@/core/geo/mercator';
import type { LayerStatus } from '@/core/layers/status';
import {
  findOutlookAt,
  getRiskAreas,
  isExpired,
  OUTLOOK_BOUNDS,
  type RiskArea,
  summarizeRisk,
} from '@/core/text/outlooks';
import type { Schemas } from '@/services/api/types';

import { getQueryFailure } from '../api';
import { selectArchiveWindow, selectIsArchive } from '../archive/slice';
import { selectNow } from '../device';
import { getFailureStatusKind } from '../layerFailure';
import { selectIsLayerActive } from '../layers';
import { selectCamera } from '../map';
import { selectPastFrameTime } from '../radar/frameTime';
import type { RootState } from '../store';
import { type OutlookQuery, textApi } from './endpoints';
import { selectOutlookKey } from './options';

const NO_AREAS: RiskArea[] = [];

/** One request covers a whole archive window. Null while the layer is off or locked. */
export const selectOutlookQuery = createSelector(
  (state: RootState) => selectIsLayerActive(state, 'outlook'),
  selectOutlookKey,
  selectArchiveWindow,
  (isActive, key, window): OutlookQuery | null => {
    if (!isActive) return null;
    if (!window) return key;
    return {
      ...key,
      start: new Date(window.startMs).toISOString(),
      time: new Date(window.endMs).toISOString(),
    };
  },
);

const selectResultSelector = createSelector(
  selectOutlookQuery,
  (query) => query && textApi.endpoints.listOutlooks.select(query),
);
const selectResult = (state: RootState) => selectResultSelector(state)?.(state);

/** A live loop shows the current outlook on every frame. The archive shows that of the frame's time. */
export function selectDisplayedOutlook(state: RootState): Schemas['Outlook'] | undefined {
  const outlooks = selectResult(state)?.data?.outlooks ?? [];
  const archiveTimeMs = selectIsArchive(state) ? selectPastFrameTime(state) : null;
  if (archiveTimeMs !== null) return findOutlookAt(outlooks, selectOutlookKey(state).day, archiveTimeMs);
  return outlooks.find((outlook) => !isExpired(outlook, selectNow(state)));
}

export const selectRiskAreas = createSelector(
  selectOutlookKey,
  selectDisplayedOutlook,
  ({ type }, outlook) => (outlook ? getRiskAreas(type, outlook) : NO_AREAS),
);

export const selectOutlookCredit = (state: RootState) => selectResult(state)?.data?.credit;

/** Compare it shallowly. */
export function selectOutlookStatus(state: RootState): LayerStatus {
  const [result, outlook, camera] = [selectResult(state), selectDisplayedOutlook(state), selectCamera(state)];
  if (camera && !isWithinBounds(OUTLOOK_BOUNDS, fromMercator(camera))) {
    return { kind: 'outOfCoverage', validTimeMs: null };
  }
  const validTimeMs = outlook?.issued ? Date.parse(outlook.issued) : null;
  const failure = getQueryFailure(result?.error);
  if (failure) return { kind: getFailureStatusKind(failure), validTimeMs };
  if (outlook) return { kind: 'ready', validTimeMs, summary: summarizeRisk(selectRiskAreas(state)) };
  if (!result?.data) return { kind: 'loading', validTimeMs };
  return { kind: 'gap', validTimeMs, summary: selectIsArchive(state) ? undefined : 'No current outlook' };
}
