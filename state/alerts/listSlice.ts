import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Alert } from './types';

/** Identifies the held list to the server, which then sends only what has changed. */
export interface ListCursor {
  bbox: string | null;
  version: number;
  etag: string | null;
}

export interface AlertListState {
  /** Most severe first. It can include alerts that have expired since the last response. */
  alerts: Alert[];
  cursor: ListCursor | null;
}

const initialState: AlertListState = { alerts: [], cursor: null };

export const alertListSlice = createSlice({
  name: 'alertList',
  initialState,
  reducers: {
    setAlertList(state, action: PayloadAction<AlertListState>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { setAlertList } = alertListSlice.actions;
