import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { type FieldKind, GRID_KINDS, type GridKind, isFieldKind } from '@/core/grids/kinds';
import { chooseOfferedProduct, PRODUCT_STYLES, type ProductId } from '@/core/grids/products';
import type { Schemas } from '@/services/api/types';

import { selectIsArchive } from '../archive/slice';
import { selectIsLayerActive, setLayerEnabled } from '../layers';
import { inspectMapCenter, setInspectedPosition } from '../map';
import type { AppStore, RootState } from '../store';
import { type Unsubscribe, watchState } from '../subscriptions';

type ModelId = Schemas['ForecastModel']['id'];

export interface FieldOptions {
  display: 'fill' | 'isolines';
  hasBarbs: boolean;
}

interface GridOptionsState {
  products: Record<GridKind, ProductId>;
  fields: Record<FieldKind, FieldOptions>;
  /** Null lets the server choose the first model that covers the map. */
  modelId: ModelId | null;
  /** Null follows the newest run. */
  runTime: string | null;
  /** The time of the contour layer in epoch milliseconds. Null follows the radar. */
  archiveTimeMs: number | null;
  /** The position of a layer's own slider in epoch milliseconds. Absent for the present. */
  selectedTimes: Partial<Record<GridKind, number>>;
  playingKind: GridKind | null;
}

const initialState: GridOptionsState = {
  products: {
    satellite: 'infrared',
    mosaic: 'composite-reflectivity',
    analysis: 'temperature',
    model: 'simulated-reflectivity',
    contour: 'hail-size',
  },
  fields: { analysis: { display: 'fill', hasBarbs: true }, model: { display: 'fill', hasBarbs: true } },
  modelId: null,
  runTime: null,
  archiveTimeMs: null,
  selectedTimes: {},
  playingKind: null,
};

export const gridOptionsSlice = createSlice({
  name: 'gridOptions',
  initialState,
  reducers: {
    setGridProduct(state, { payload }: PayloadAction<{ kind: GridKind; productId: ProductId }>) {
      state.products[payload.kind] = payload.productId;
    },
    updateFieldOptions(state, action: PayloadAction<{ kind: FieldKind } & Partial<FieldOptions>>) {
      const { kind, ...options } = action.payload;
      Object.assign(state.fields[kind], options);
    },
    setModel(state, { payload }: PayloadAction<Pick<Schemas['ForecastModel'], 'id' | 'productIds'>>) {
      state.modelId = payload.id;
      state.runTime = null;
      state.products.model = chooseOfferedProduct(state.products.model, payload.productIds);
    },
    setModelRun(state, { payload }: PayloadAction<{ modelId: ModelId; runTime: string | null }>) {
      Object.assign(state, payload);
    },
    setArchiveTime(state, action: PayloadAction<number | null>) {
      state.archiveTimeMs = action.payload;
    },
    setGridTime(state, { payload }: PayloadAction<{ kind: GridKind; timeMs: number | undefined }>) {
      state.selectedTimes[payload.kind] = payload.timeMs;
    },
    setPlayingKind(state, action: PayloadAction<GridKind | null>) {
      state.playingKind = action.payload;
    },
  },
  extraReducers: (builder) => {
    // A layer that is switched on again starts at the present.
    builder.addCase(setLayerEnabled, (state, { payload: { id, isEnabled } }) => {
      const kind = GRID_KINDS.find((candidate) => candidate === id);
      if (!kind || isEnabled) return;
      delete state.selectedTimes[kind];
      if (state.playingKind === kind) state.playingKind = null;
      if (kind === 'model') state.runTime = null;
      if (kind === 'contour') state.archiveTimeMs = null;
    });
    // The Inspector hides the pause button.
    builder.addMatcher(isAnyOf(setInspectedPosition, inspectMapCenter), (state) => {
      state.playingKind = null;
    });
  },
});

export const {
  setGridProduct,
  updateFieldOptions,
  setModel,
  setModelRun,
  setArchiveTime,
  setGridTime,
  setPlayingKind,
} = gridOptionsSlice.actions;

export const selectGridOptions = (state: RootState): GridOptionsState => state.gridOptions;
export const selectProductId = (state: RootState, kind: GridKind) => state.gridOptions.products[kind];

/** The contour layer's own archive time. The radar's archive overrules it. */
export function selectArchiveTime(state: RootState, kind: GridKind): number | null {
  return kind === 'contour' && !selectIsArchive(state) ? state.gridOptions.archiveTimeMs : null;
}

export function selectIsFilled(state: RootState, kind: GridKind): boolean {
  if (!isFieldKind(kind)) return kind !== 'contour';
  const { hasIsolines } = PRODUCT_STYLES[selectProductId(state, kind)];
  return !hasIsolines || state.gridOptions.fields[kind].display === 'fill';
}

export function selectHasBarbs(state: RootState, kind: GridKind): boolean {
  return isFieldKind(kind) && state.gridOptions.fields[kind].hasBarbs;
}

export function selectFilledKinds(state: RootState): GridKind[] {
  return GRID_KINDS.filter((kind) => selectIsLayerActive(state, kind) && selectIsFilled(state, kind));
}

/** Two fills would mix into colours that neither legend has, so a new fill switches the previous one off. */
export function startSingleFillRule(store: AppStore): Unsubscribe {
  let filledKind: GridKind | undefined;
  return watchState(store, selectFilledKinds, (kinds) => {
    filledKind = kinds.find((kind) => kind !== filledKind) ?? kinds[0];
    for (const id of kinds) if (id !== filledKind) store.dispatch(setLayerEnabled({ id, isEnabled: false }));
  });
}
