import { FLUSH, getStoredState } from 'redux-persist';

import type { AppThunk } from '../store';
import { addReport, deleteReport, reportsSlice, type ReportsState, setReportBusy } from './slice';
import type { ReportDraft } from './types';

/** Resolves when every pending write has ended. redux-persist swallows a write's failure. */
export function flushPersistedState(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const writes: unknown[] = [];
    dispatch({ type: FLUSH, result: (write: unknown) => writes.push(write) });
    await Promise.all(writes);
  };
}

/** Adds a report to the queue. Resolves to false, and sends nothing, when it could not be persisted. */
export function queueReport(draft: ReportDraft): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { createUuid, getTime, storage }) => {
    const id = createUuid();
    dispatch(setReportBusy({ id, isBusy: true }));
    dispatch(
      addReport({
        ...draft,
        id,
        stage: 'waiting',
        failure: null,
        attemptCount: 0,
        wasSubmitted: false,
        pollCount: 0,
        dueAtMs: getTime(),
        isAcknowledged: false,
      }),
    );
    await dispatch(flushPersistedState());
    const stored: Partial<ReportsState> | undefined = await getStoredState({
      key: reportsSlice.name,
      storage,
    }).catch(() => undefined);
    const isStored = stored?.records?.some((record) => record.id === id) ?? false;
    if (!isStored) dispatch(deleteReport(id));
    dispatch(setReportBusy({ id, isBusy: false }));
    return isStored;
  };
}
