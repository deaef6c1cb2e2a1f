import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { DAY_MS, MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import { selectAlertBbox } from '../alerts/bbox';
import type { Alert } from '../alerts/types';
import { api, getQueryFailure } from '../api';
import { selectPastFrameTime } from '../radar/frameTime';
import { selectSite } from '../sites/slice';
import type { AppStore, RootState } from '../store';
import { pollQuery, type Unsubscribe, watchState } from '../subscriptions';
import { selectArchiveWindow } from './slice';

/** Event numbers restart each year, so an archived alert can have the id of a current one. */
const ID_PREFIX = 'archive:';

interface AlertHistory {
  /** Most severe first. */
  revisions: { startMs: number; endMs: number; alert: Alert }[];
  feeds: Schemas['AlertHistory']['feeds'];
}

function toAlertHistory({ revisions, feeds }: Schemas['AlertHistory']): AlertHistory {
  return {
    feeds,
    revisions: revisions
      .map(({ start, end, alert, textId, areTagsMissing }) => ({
        startMs: Date.parse(start),
        endMs: Date.parse(end),
        alert: { ...alert, id: ID_PREFIX + alert.id, archive: { textId, areTagsMissing } },
      }))
      .sort((first, second) => second.alert.rank - first.alert.rank),
  };
}

export const alertHistoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlertHistory: build.query<AlertHistory, { start: string; end: string; bbox: string }>({
      query: (params) => ({ url: '/alerts/history', params, requiresTier: true }),
      transformResponse: toAlertHistory,
    }),
    getAlertText: build.query<{ text: string }, string>({
      query: (textId) => ({ url: `/alerts/text/${encodeURIComponent(textId)}`, requiresTier: true }),
    }),
  }),
});

const endpoint = alertHistoryApi.endpoints.getAlertHistory;

const selectParams = createSelector([selectArchiveWindow, selectAlertBbox], (window, bbox) =>
  window && bbox
    ? { start: new Date(window.startMs).toISOString(), end: new Date(window.endMs).toISOString(), bbox }
    : null,
);
const selectResultSelector = createSelector(selectParams, (params) => params && endpoint.select(params));
const selectResult = (state: RootState) => selectResultSelector(state)?.(state);

export const selectAlertHistory = (state: RootState) => selectResult(state)?.data;

function createAlertSelector(selectTime: (state: RootState) => number | null | undefined) {
  return createSelector(
    [selectAlertHistory, selectTime],
    (history, timeMs): Alert[] =>
      (history?.revisions ?? [])
        .filter(({ startMs, endMs }) => timeMs && startMs <= timeMs && timeMs < endMs)
        .map(({ alert }) => alert),
    // Keeps the list's identity from frame to frame while its members are the same.
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

/** The alerts that were in effect at the time of the displayed frame, most severe first. */
export const selectArchivedAlerts = createAlertSelector((state) => selectPastFrameTime(state));

/** The alerts of the window's chosen time, which do not change while the loop plays. */
export const selectAlertsAtChosenTime = createAlertSelector((state) => selectArchiveWindow(state)?.timeMs);

/** True when a warning of the window may be drawn below its real threat level. */
export const selectAreTagsMissing = createSelector(
  selectAlertHistory,
  (history) => history?.revisions.some(({ alert }) => alert.archive?.areTagsMissing) ?? false,
);

const HISTORY_NOTICES = {
  loading: 'Loading this period’s warnings',
  failed: 'This period’s warnings are unavailable',
  tooOld: 'No warning records from before 2002',
  unsupported: 'No warning records for this country',
};

export type HistoryProblem = keyof typeof HISTORY_NOTICES;

/** Null while the map is live, and once the window's alerts are known. */
export function selectHistoryProblem(state: RootState): HistoryProblem | null {
  const result = selectResult(state);
  if (!result) return null;
  if (result.data) {
    const isSupported = result.data.feeds.some((feed) => feed.country === selectSite(state)?.country);
    return isSupported ? null : 'unsupported';
  }
  const failure = getQueryFailure(result.error);
  if (!failure) return 'loading';
  return failure.code === 'beyond_archive_depth' ? 'tooOld' : 'failed';
}

/** Why the absence of an archived warning means nothing. */
export function selectHistoryNotice(state: RootState): string | null {
  const problem = selectHistoryProblem(state);
  return problem && HISTORY_NOTICES[problem];
}

/** The past does not change, so the polling only repeats a request that failed or lacked tags. */
export const startAlertHistory = (store: AppStore): Unsubscribe =>
  watchState(store, selectAreTagsMissing, (areTagsMissing) =>
    pollQuery(store, endpoint, selectParams, areTagsMissing ? MINUTE_MS : DAY_MS),
  );
