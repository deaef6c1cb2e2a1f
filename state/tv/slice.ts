import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Camera } from '@/core/geo/mercator';

import { setViewport } from '../map';

export type TvMenuRoute =
  { name: 'sites' | 'products' | 'tilts' | 'layers' | 'warnings' } | { name: 'region'; regionName: string };

export interface OpenMenu {
  route: TvMenuRoute;
  /** An id and not an index, because a list can change while it is open. Null is the first item. */
  focusedId: string | null;
}

interface TvState {
  /** What the arrow keys do while no menu is open. */
  mode: 'toolbar' | 'panning' | 'hidden';
  toolbarIndex: number;
  /** The last menu is the visible one. */
  menus: OpenMenu[];
  /** Where the map is moving to. A further key press continues from there. */
  pendingCamera: Camera | null;
}

const initialState: TvState = { mode: 'toolbar', toolbarIndex: 0, menus: [], pendingCamera: null };

export const tvSlice = createSlice({
  name: 'tv',
  initialState,
  reducers: {
    setTvMode(state, action: PayloadAction<TvState['mode']>) {
      state.mode = action.payload;
    },
    focusToolbarButton(state, action: PayloadAction<number>) {
      state.toolbarIndex = action.payload;
    },
    pushMenu(state, action: PayloadAction<OpenMenu>) {
      state.menus.push(action.payload);
    },
    popMenu(state) {
      state.menus.pop();
    },
    closeMenus(state) {
      state.menus = [];
    },
    focusMenuItem(state, action: PayloadAction<string>) {
      const menu = state.menus.at(-1);
      if (menu) menu.focusedId = action.payload;
    },
    setPendingCamera(state, action: PayloadAction<Camera>) {
      state.pendingCamera = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(setViewport, (state) => {
      state.pendingCamera = null;
    }),
});

export const {
  setTvMode,
  focusToolbarButton,
  pushMenu,
  popMenu,
  closeMenus,
  focusMenuItem,
  setPendingCamera,
} = tvSlice.actions;
