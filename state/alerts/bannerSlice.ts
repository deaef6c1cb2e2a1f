import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DAY_MS } from '@/core/time';

import type { Alert } from './types';

const RECORD_RETENTION_MS = 7 * DAY_MS;

type AnnouncementRecord = Pick<Alert, 'threatLevel' | 'expires'>;

interface BannerState {
  announcedById: Record<string, AnnouncementRecord>;
  visibleById: Record<string, 'new' | 'upgraded'>;
}

const initialState: BannerState = { announcedById: {}, visibleById: {} };

function getAnnouncement(alert: Alert, record: AnnouncementRecord | undefined) {
  // Event numbers restart each year, so a record that ended before the alert began is of another event.
  if (!record || Date.parse(record.expires) < Date.parse(alert.firstIssued)) return 'new';
  return alert.threatLevel > record.threatLevel ? 'upgraded' : null;
}

export const alertBannerSlice = createSlice({
  name: 'alertBanners',
  initialState,
  reducers: {
    /** Shows a banner for each of `warnings` that is new or above its highest announced threat level. */
    announceWarnings(state, { payload }: PayloadAction<{ warnings: readonly Alert[]; nowMs: number }>) {
      for (const warning of payload.warnings) {
        const announcement = getAnnouncement(warning, state.announcedById[warning.id]);
        if (!announcement) continue;
        state.announcedById[warning.id] = { threatLevel: warning.threatLevel, expires: warning.expires };
        state.visibleById[warning.id] = announcement;
      }
      for (const [id, { expires }] of Object.entries(state.announcedById)) {
        if (payload.nowMs - Date.parse(expires) <= RECORD_RETENTION_MS) continue;
        delete state.announcedById[id];
        delete state.visibleById[id];
      }
    },
    dismissBanner(state, action: PayloadAction<string>) {
      delete state.visibleById[action.payload];
    },
  },
});

export const { announceWarnings, dismissBanner } = alertBannerSlice.actions;
