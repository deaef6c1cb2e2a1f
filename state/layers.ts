import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Feature } from '@/core/billing/entitlement';

import { selectIsUnlocked } from './entitlement';
import type { RootState } from './store';

export type PaidLayerId = Extract<
  Feature,
  | 'lightning'
  | 'statement'
  | 'outlook'
  | 'discussion'
  | 'stormReport'
  | 'satellite'
  | 'mosaic'
  | 'analysis'
  | 'model'
  | 'observation'
  | 'probability'
  | 'contour'
>;
export type LayerId = 'warnings' | 'watches' | 'tracks' | PaidLayerId;

interface LayersState {
  enabled: Partial<Record<LayerId, boolean>>;
  opacities: Partial<Record<LayerId, number>>;
}

const initialState: LayersState = {
  enabled: { warnings: true, watches: true, tracks: true },
  opacities: { satellite: 0.85, mosaic: 0.8, analysis: 0.6, model: 0.6 },
};

export const layersSlice = createSlice({
  name: 'layers',
  initialState,
  reducers: {
    setLayerEnabled(state, { payload }: PayloadAction<{ id: LayerId; isEnabled: boolean }>) {
      state.enabled[payload.id] = payload.isEnabled;
    },
    setLayerOpacity(state, { payload }: PayloadAction<{ id: LayerId; opacity: number }>) {
      state.opacities[payload.id] = payload.opacity;
    },
  },
});

export const { setLayerEnabled, setLayerOpacity } = layersSlice.actions;

/** Returns the feature that a layer needs, or undefined for a base layer. */
export function getLayerFeature(id: LayerId): Feature | undefined {
  return id === 'warnings' || id === 'watches' || id === 'tracks' ? undefined : id;
}

/** True when the layer is switched on and unlocked. Only an active layer draws or fetches. */
export function selectIsLayerActive(state: RootState, id: LayerId): boolean {
  const feature = getLayerFeature(id);
  return state.layers.enabled[id] === true && (!feature || selectIsUnlocked(state, feature));
}

export const selectLayerOpacity = (state: RootState, id: LayerId): number => state.layers.opacities[id] ?? 1;
