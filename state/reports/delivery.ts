import { getPollDelayMs, getRetryDelayMs, isTooOld, MAX_ATTEMPT_COUNT } from '@/core/reports/rules';
import { toApiFailure } from '@/services/api/failure';

import { selectIsConnected } from '../device';
import { restrictSpotterAccount } from '../linkedAccounts/slice';
import { readLinkedHeaders, revokeLinkedAccount } from '../linkedAccounts/tokens';
import type { AppThunk } from '../store';
import { flushPersistedState } from './saving';
import { setReportBusy, updateReport } from './slice';
import type { ReportFailure, ReportReceipt, ReportRecord } from './types';

export function isExpired({ stage, content }: ReportRecord, nowMs: number): boolean {
  return stage === 'waiting' && isTooOld(content.target, Date.parse(content.time), nowMs);
}

/** Ends the attempts. A request without an answer may have arrived, so the server is asked afterwards. */
export function abandonReport({ id, wasSubmitted }: ReportRecord, failure: ReportFailure): AppThunk {
  return (dispatch, _getState, { getTime }) => {
    const stage = wasSubmitted ? 'unconfirmed' : 'failed';
    dispatch(updateReport({ id, stage, failure, dueAtMs: getTime() }));
  };
}

function schedulePoll({ id, pollCount }: ReportRecord): AppThunk {
  return (dispatch, _getState, { getTime }) => {
    dispatch(updateReport({ id, pollCount: pollCount + 1, dueAtMs: getTime() + getPollDelayMs(pollCount) }));
  };
}

function applyReceipt(record: ReportRecord, { status, failure }: ReportReceipt): AppThunk {
  return (dispatch, _getState, { getTime }) => {
    const stage = status === 'queued' ? 'forwarding' : status;
    dispatch(updateReport({ id: record.id, stage, failure, dueAtMs: getTime(), isAcknowledged: false }));
    if (stage === 'forwarding') dispatch(schedulePoll(record));
    if (failure === 'token_revoked') void dispatch(revokeLinkedAccount('spotter'));
    if (failure === 'reporting_not_permitted') dispatch(restrictSpotterAccount());
  };
}

function handleSubmitError(record: ReportRecord, error: unknown): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const { id } = record;
    const attemptCount = record.attemptCount + 1;
    const { kind, code } = toApiFailure(error);
    if (kind === 'invalid' && code !== null) {
      dispatch(updateReport({ id, stage: 'failed', failure: 'rejected', dueAtMs: getTime() }));
    } else if (!selectIsConnected(getState())) {
      dispatch(updateReport({ id, attemptCount: record.attemptCount }));
    } else if (attemptCount < MAX_ATTEMPT_COUNT) {
      dispatch(updateReport({ id, dueAtMs: getTime() + getRetryDelayMs(attemptCount) }));
    } else {
      dispatch(abandonReport({ ...record, wasSubmitted: true }, 'server_unreachable'));
    }
  };
}

function submitReport(record: ReportRecord): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { id, content, attemptCount } = record;
    if (isExpired(record, services.getTime())) return dispatch(abandonReport(record, 'too_old'));
    // The app was closed during the last attempt.
    if (attemptCount >= MAX_ATTEMPT_COUNT) return dispatch(abandonReport(record, 'server_unreachable'));
    const headers = content.target === 'spotter' ? await readLinkedHeaders(services, 'spotter') : {};
    if (headers === null) {
      void dispatch(revokeLinkedAccount('spotter'));
      return dispatch(abandonReport(record, 'token_revoked'));
    }
    dispatch(updateReport({ id, attemptCount: attemptCount + 1, wasSubmitted: true }));
    await dispatch(flushPersistedState());
    try {
      const request = { method: 'POST', url: '/reports', data: { id, ...content }, headers };
      dispatch(applyReceipt(record, (await services.api.send<ReportReceipt>(request)).data));
    } catch (error) {
      dispatch(handleSubmitError(record, error));
    }
  };
}

function pollReceipt(record: ReportRecord): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, getTime }) => {
    const { id } = record;
    try {
      dispatch(applyReceipt(record, (await api.send<ReportReceipt>({ url: `/reports/${id}` })).data));
    } catch (error) {
      if (toApiFailure(error).code !== 'not_found') return dispatch(schedulePoll(record));
      // An accepted report is unknown only when its receipt has been deleted.
      const failure = record.stage === 'forwarding' ? 'may_have_been_received' : record.failure;
      dispatch(updateReport({ id, stage: 'failed', failure, dueAtMs: getTime() }));
    }
  };
}

/** Makes the one request that the report's stage calls for. */
export function advanceReport(record: ReportRecord): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(setReportBusy({ id: record.id, isBusy: true }));
    await dispatch(record.stage === 'waiting' ? submitReport(record) : pollReceipt(record));
    dispatch(setReportBusy({ id: record.id, isBusy: false }));
  };
}
