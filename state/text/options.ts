import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { OUTLOOK_TYPES, type OutlookKey } from '@/core/text/outlooks';
import type { Schemas } from '@/services/api/types';

import type { RootState } from '../store';

export const REPORT_HISTORY_CHOICES_H = [1, 3, 6] as const;

export interface BulletinSearch {
  type: Schemas['TextProduct']['type'];
  office: Schemas['ForecastOffice'] | null;
  /** A UTC day as YYYY-MM-DD; null means today. */
  date: string | null;
}

interface TextOptions {
  outlook: OutlookKey;
  /** How long a storm report stays on the map. */
  reportHistoryH: (typeof REPORT_HISTORY_CHOICES_H)[number];
  search: BulletinSearch;
}

const initialState: TextOptions = {
  outlook: { type: 'convective', day: 1 },
  reportHistoryH: 3,
  search: { type: 'discussion', office: null, date: null },
};

export const textOptionsSlice = createSlice({
  name: 'textOptions',
  initialState,
  reducers: {
    /** A day that the type lacks becomes its last one. */
    updateOutlookKey(state, action: PayloadAction<Partial<OutlookKey>>) {
      const { type, day } = { ...state.outlook, ...action.payload };
      state.outlook = { type, day: Math.min(day, OUTLOOK_TYPES[type].dayCount) };
    },
    setReportHistory(state, action: PayloadAction<TextOptions['reportHistoryH']>) {
      state.reportHistoryH = action.payload;
    },
    updateBulletinSearch(state, action: PayloadAction<Partial<BulletinSearch>>) {
      Object.assign(state.search, action.payload);
    },
  },
});

export const { updateOutlookKey, setReportHistory, updateBulletinSearch } = textOptionsSlice.actions;

export const selectOutlookKey = (state: RootState) => state.textOptions.outlook;
export const selectReportHistoryH = (state: RootState) => state.textOptions.reportHistoryH;
export const selectBulletinSearch = (state: RootState) => state.textOptions.search;
