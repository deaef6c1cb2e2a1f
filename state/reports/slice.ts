import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReportTarget } from '@/core/reports/rules';

import type { RootState } from '../store';
import type { CrowdMenu, ReportRecord } from './types';

const MAX_FINAL_REPORT_COUNT = 100;

export interface ReportsState {
  /** Newest first. */
  records: ReportRecord[];
  /** Reports with a write or a request in progress. Never persisted. */
  busyIds: string[];
  lastTarget: ReportTarget | null;
  crowdMenu: (CrowdMenu & { fetchedAtMs: number }) | null;
}

const initialState: ReportsState = { records: [], busyIds: [], lastTarget: null, crowdMenu: null };

export const isFinal = ({ stage }: ReportRecord): boolean => stage === 'sent' || stage === 'failed';

export function getReportStatus({ stage }: ReportRecord): 'queued' | 'sent' | 'failed' {
  if (stage === 'waiting' || stage === 'forwarding') return 'queued';
  return stage === 'sent' ? 'sent' : 'failed';
}

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    addReport(state, { payload: record }: PayloadAction<ReportRecord>) {
      const surplus = state.records.filter(isFinal).slice(MAX_FINAL_REPORT_COUNT);
      state.records = [record, ...state.records.filter((other) => !surplus.includes(other))];
      state.lastTarget = record.content.target;
    },
    updateReport(state, { payload }: PayloadAction<Pick<ReportRecord, 'id'> & Partial<ReportRecord>>) {
      const record = state.records.find(({ id }) => id === payload.id);
      if (record) Object.assign(record, payload);
    },
    deleteReport(state, action: PayloadAction<string>) {
      state.records = state.records.filter(({ id }) => id !== action.payload);
    },
    setReportBusy(state, { payload }: PayloadAction<{ id: string; isBusy: boolean }>) {
      state.busyIds = payload.isBusy
        ? [...state.busyIds, payload.id]
        : state.busyIds.filter((id) => id !== payload.id);
    },
    acknowledgeFailures(state) {
      for (const record of state.records) {
        if (getReportStatus(record) === 'failed') record.isAcknowledged = true;
      }
    },
    setCrowdMenu(state, action: PayloadAction<ReportsState['crowdMenu']>) {
      state.crowdMenu = action.payload;
    },
  },
});

export const { addReport, updateReport, deleteReport, setReportBusy, acknowledgeFailures, setCrowdMenu } =
  reportsSlice.actions;

export const selectReports = (state: RootState): ReportRecord[] => state.reports.records;
export const selectCrowdMenu = (state: RootState): ReportsState['crowdMenu'] => state.reports.crowdMenu;
export const selectLastTarget = (state: RootState): ReportTarget | null => state.reports.lastTarget;
