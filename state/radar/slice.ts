import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { getFrameCap } from '@/core/billing/entitlement';
import { getScanTimeMs, mergeScans } from '@/core/radar/loop';
import type { ProductCode } from '@/core/radar/products';
import { MINUTE_MS } from '@/core/time';
import type { ApiFailure } from '@/services/api/failure';
import type { Schemas } from '@/services/api/types';

import { setArchiveWindow } from '../archive/slice';
import { inspectMapCenter, setInspectedPosition } from '../map';
import type { PaneIndex } from '../panes/slice';
import { setSite } from '../sites/slice';

const MAX_STORED_LOOP_COUNT = 16;
const MAX_STORED_SCAN_COUNT = getFrameCap(2);
/** A list can lack the newest scan. A stored scan that is further ahead of it has a wrong time. */
const MAX_LIST_LAG_MS = 10 * MINUTE_MS;

export type Scan = Schemas['Scan'];

/** `retrying` is loading after a failure. A frame without a status has not been tried yet. */
export type FrameStatus = 'loaded' | 'failed' | 'retrying';

type PollFailure = (ApiFailure & { key: string }) | null;

interface RadarState {
  productCode: ProductCode;
  previousProductCode: ProductCode;
  /** Null follows the lowest tilt of each site. */
  tilt: number | null;
  /** Scans, oldest first, for each `LoopSelection`. The most recently updated loop is last. */
  loops: { key: string; scans: Scan[] }[];
  pollFailures: Partial<Record<PaneIndex, PollFailure>>;
  /** Raised to poll at once. */
  retryCount: number;
  /** By `dataPath`. */
  frameStatuses: Partial<Record<string, FrameStatus>>;
  /** Null follows the newest frame, or the archive's chosen time. */
  selectedTimeMs: number | null;
  isPlaying: boolean;
  isPanelCollapsed: boolean;
}

const initialState: RadarState = {
  productCode: 'REF',
  previousProductCode: 'VEL',
  tilt: null,
  loops: [],
  pollFailures: {},
  retryCount: 0,
  frameStatuses: {},
  selectedTimeMs: null,
  isPlaying: false,
  isPanelCollapsed: false,
};

function markFailedFramesRetrying({ frameStatuses }: RadarState): void {
  for (const [dataPath, status] of Object.entries(frameStatuses)) {
    if (status === 'failed') frameStatuses[dataPath] = 'retrying';
  }
}

export const radarSlice = createSlice({
  name: 'radar',
  initialState,
  reducers: {
    setProduct(state, { payload: productCode }: PayloadAction<ProductCode>) {
      if (productCode === state.productCode) return;
      state.previousProductCode = state.productCode;
      state.productCode = productCode;
    },
    setTilt(state, action: PayloadAction<number | null>) {
      state.tilt = action.payload;
    },
    /** A complete list also replaces the stored scans of the period that it covers, and those of other providers. */
    addScans(state, { payload }: PayloadAction<{ key: string; scans: Scan[]; isComplete: boolean }>) {
      const listedTimesMs = payload.isComplete ? payload.scans.map(getScanTimeMs) : [];
      const [firstMs, lastMs] = [Math.min(...listedTimesMs), Math.max(...listedTimesMs)];
      const isKept = (timeMs: number) =>
        timeMs < firstMs || (timeMs > lastMs && timeMs <= lastMs + MAX_LIST_LAG_MS);
      const storedScans = state.loops.find((loop) => loop.key === payload.key)?.scans ?? [];
      const providerId = payload.isComplete ? payload.scans[0]?.providerId : undefined;
      const keptScans = storedScans.filter(
        (scan) => isKept(getScanTimeMs(scan)) && (!providerId || scan.providerId === providerId),
      );
      const scans = mergeScans(keptScans, payload.scans).slice(-MAX_STORED_SCAN_COUNT);
      const otherLoops = state.loops.filter((loop) => loop.key !== payload.key);
      state.loops = [...otherLoops, { key: payload.key, scans }].slice(-MAX_STORED_LOOP_COUNT);
    },
    removeScan(state, { payload: dataPath }: PayloadAction<string>) {
      for (const loop of state.loops) loop.scans = loop.scans.filter((scan) => scan.dataPath !== dataPath);
    },
    setPollFailure(state, { payload }: PayloadAction<{ paneIndex: PaneIndex; failure: PollFailure }>) {
      state.pollFailures[payload.paneIndex] = payload.failure;
    },
    setFrameStatus(state, { payload }: PayloadAction<{ dataPath: string; status: FrameStatus }>) {
      state.frameStatuses[payload.dataPath] = payload.status;
    },
    markFramesUnloaded(state, { payload: dataPaths }: PayloadAction<string[]>) {
      for (const dataPath of dataPaths) delete state.frameStatuses[dataPath];
    },
    retryFailedFrames: markFailedFramesRetrying,
    retryRadar(state) {
      state.retryCount += 1;
      markFailedFramesRetrying(state);
    },
    setSelectedTime(state, action: PayloadAction<number | null>) {
      state.selectedTimeMs = action.payload;
    },
    setPlaying(state, action: PayloadAction<boolean>) {
      state.isPlaying = action.payload;
    },
    setPanelCollapsed(state, action: PayloadAction<boolean>) {
      state.isPanelCollapsed = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(setSite, (state) => {
        state.selectedTimeMs = null;
      })
      .addCase(setArchiveWindow, (state) => {
        state.selectedTimeMs = null;
        state.isPlaying = false;
      })
      // The Inspector reads one frame, and its panel replaces the pause button.
      .addMatcher(isAnyOf(setInspectedPosition, inspectMapCenter), (state) => {
        state.isPlaying = false;
      }),
});

export const {
  setProduct,
  setTilt,
  addScans,
  removeScan,
  setPollFailure,
  setFrameStatus,
  markFramesUnloaded,
  retryFailedFrames,
  retryRadar,
  setSelectedTime,
  setPlaying,
  setPanelCollapsed,
} = radarSlice.actions;
