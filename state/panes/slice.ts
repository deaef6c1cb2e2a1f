import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProductCode } from '@/core/radar/products';

import { selectIsUnlocked } from '../entitlement';
import type { RootState } from '../store';

export const PANE_INDICES = [0, 1, 2, 3] as const;

/** Pane 0 is also the single map. Its product and tilt are in the radar slice. */
export type PaneIndex = (typeof PANE_INDICES)[number];
export type PaneCount = 1 | 2 | 4;
type ExtraPaneIndex = Exclude<PaneIndex, 0>;

export interface PaneChoice {
  productCode: ProductCode;
  /** Null follows the lowest tilt of each site. */
  tilt: number | null;
}

interface PanesState {
  count: PaneCount;
  extraPanes: Record<ExtraPaneIndex, PaneChoice>;
}

const initialState: PanesState = {
  count: 1,
  extraPanes: {
    1: { productCode: 'VEL', tilt: null },
    2: { productCode: 'CC', tilt: null },
    3: { productCode: 'ZDR', tilt: null },
  },
};

export const panesSlice = createSlice({
  name: 'panes',
  initialState,
  reducers: {
    setPaneCount(state, action: PayloadAction<PaneCount>) {
      state.count = action.payload;
    },
    updateExtraPane(
      state,
      { payload }: PayloadAction<{ index: ExtraPaneIndex; choice: Partial<PaneChoice> }>,
    ) {
      Object.assign(state.extraPanes[payload.index], payload.choice);
    },
  },
});

export const { setPaneCount, updateExtraPane } = panesSlice.actions;

export const selectPaneCount = (state: RootState): PaneCount =>
  selectIsUnlocked(state, 'multiPane') ? state.panes.count : 1;

export const selectPaneChoice = (state: RootState, index: PaneIndex): PaneChoice =>
  index === 0 ? state.radar : state.panes.extraPanes[index];

export const selectVisiblePaneIndices = (state: RootState): PaneIndex[] =>
  PANE_INDICES.slice(0, selectPaneCount(state));

export const selectVisibleProductCodes = (state: RootState): ProductCode[] =>
  selectVisiblePaneIndices(state).map((index) => selectPaneChoice(state, index).productCode);
