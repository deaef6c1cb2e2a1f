import { mergeAlertList } from '@/core/alerts/list';
import { toApiFailure } from '@/services/api/failure';

import type { AlertList } from './types';
import { api } from '../api';
import type { AppStore, AppThunk } from '../store';
import { recordRequestFailure, recordResponse } from './healthSlice';
import { type ListCursor, setAlertList } from './listSlice';
import { selectAlertBbox } from './bbox';

function downloadAlerts(bbox: string | null, cursor: ListCursor | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const response = await services.api.send<AlertList>({
      url: '/alerts',
      params: { bbox, since: cursor?.version },
      headers: cursor?.etag ? { 'If-None-Match': cursor.etag } : {},
    });
    // The request for the radar that is selected now supersedes this one.
    if (bbox !== selectAlertBbox(getState())) return;
    if (response.status === 304) {
      dispatch(recordResponse({ nowMs: services.getTime() }));
      return;
    }
    const alerts = mergeAlertList(getState().alertList.alerts, response.data);
    if (!alerts) {
      if (!cursor) throw new Error('/alerts omitted alerts although the request had no `since`');
      return dispatch(downloadAlerts(bbox, null));
    }
    const etag = (response.headers.etag as string | undefined) ?? null;
    dispatch(setAlertList({ alerts, cursor: { bbox, version: response.data.version, etag } }));
    dispatch(recordResponse({ feeds: response.data.feeds, nowMs: services.getTime() }));
  };
}

function synchronizeAlerts(bbox: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { alertList, alertHealth } = getState();
    const canResume = alertList.cursor?.bbox === bbox && alertHealth.feeds.length > 0;
    try {
      await dispatch(downloadAlerts(bbox, canResume ? alertList.cursor : null));
    } catch (error) {
      if (bbox === selectAlertBbox(getState())) dispatch(recordRequestFailure());
      throw error;
    }
  };
}

/** The query provides polling and deduplication; its result lives in the persisted slices. */
export const alertsEndpoint = api.injectEndpoints({
  endpoints: (build) => ({
    synchronizeAlerts: build.query<null, { bbox: string | null }>({
      keepUnusedDataFor: 0,
      queryFn: ({ bbox }, { dispatch }) =>
        (dispatch as AppStore['dispatch'])(synchronizeAlerts(bbox)).then(
          () => ({ data: null }),
          (error: unknown) => ({ error: toApiFailure(error) }),
        ),
    }),
  }),
}).endpoints.synchronizeAlerts;

export function refreshAlerts(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    dispatch(
      alertsEndpoint.initiate(
        { bbox: selectAlertBbox(getState()) },
        { subscribe: false, forceRefetch: true },
      ),
    );
}
