import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GridKind } from '@/core/grids/kinds';
import type { ApiFailure } from '@/services/api/failure';

import type { RootState } from '../store';
import type { GridLayer } from './endpoints';

export interface GridListing {
  /** Identifies the product, model, run and archive time of the request. */
  selection: string;
  layer: GridLayer | null;
  /** When `layer` was received, in epoch milliseconds. */
  receivedMs: number;
  failure: ApiFailure | null;
  /** True until the request for the current area and time span has been answered. */
  isPending: boolean;
}

export type TileStatus = 'loaded' | ApiFailure;

/** By `getTileKey`. A tile that is neither in memory nor failed has no entry. */
export type TileStatuses = Readonly<Record<string, TileStatus>>;

interface GridDataState {
  listings: Partial<Record<GridKind, GridListing>>;
  /** By path template. The tiles themselves are in the `TileCache`. */
  tiles: Record<string, Record<string, TileStatus>>;
  /** How often the user has asked to load the failed tiles again. */
  retryCount: number;
}

const initialState: GridDataState = { listings: {}, tiles: {}, retryCount: 0 };

export const gridDataSlice = createSlice({
  name: 'gridData',
  initialState,
  reducers: {
    setListing(state, { payload }: PayloadAction<{ kind: GridKind; listing: GridListing | undefined }>) {
      state.listings[payload.kind] = payload.listing;
    },
    setTileStatus(state, { payload }: PayloadAction<{ template: string; key: string; status: TileStatus }>) {
      (state.tiles[payload.template] ??= {})[payload.key] = payload.status;
    },
    removeTileStatus(
      state,
      { payload: { template, key } }: PayloadAction<{ template: string; key: string }>,
    ) {
      const statuses = state.tiles[template] ?? {};
      delete statuses[key];
      if (Object.keys(statuses).length === 0) delete state.tiles[template];
    },
    retryTiles(state) {
      state.retryCount++;
    },
  },
});

export const { setListing, setTileStatus, removeTileStatus, retryTiles } = gridDataSlice.actions;

export const selectListing = (state: RootState, kind: GridKind) => state.gridData.listings[kind];
export const selectTiles = (state: RootState): Readonly<Record<string, TileStatuses>> => state.gridData.tiles;

export function selectTileStatuses(state: RootState, template: string | null | undefined) {
  return template ? selectTiles(state)[template] : undefined;
}
