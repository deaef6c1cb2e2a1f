import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CameraTarget } from '@/core/geo/camera';
import type { LatLon } from '@/core/geo/greatCircle';
import { type Camera, toMercator, unprojectPoint, type Viewport } from '@/core/geo/mercator';
import { getSnappedBbox } from '@/core/geo/tiles';

import type { RootState } from './store';

interface MapState {
  /** Where the home map last settled; null before the first launch has placed it. */
  camera: Camera | null;
  viewport: Viewport | null;
  /** A move that the home map has yet to start. */
  cameraTarget: CameraTarget | null;
  inspectedPosition: LatLon | null;
  isLongPressActive: boolean;
}

export const UNITED_STATES_CAMERA: Camera = { ...toMercator({ lat: 36, lon: -96 }), zoom: 3 };

const initialState: MapState = {
  camera: null,
  viewport: null,
  cameraTarget: null,
  inspectedPosition: null,
  isLongPressActive: false,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    setViewport(state, { payload }: PayloadAction<Viewport>) {
      state.viewport = payload;
      state.camera = { x: payload.x, y: payload.y, zoom: payload.zoom };
    },
    setCameraTarget(state, action: PayloadAction<CameraTarget | null>) {
      state.cameraTarget = action.payload;
    },
    setInspectedPosition(state, action: PayloadAction<LatLon | null>) {
      state.inspectedPosition = action.payload;
    },
    setIsLongPressActive(state, action: PayloadAction<boolean>) {
      state.isLongPressActive = action.payload;
    },
    /** Inspects a point above the middle of the view, where the Inspector's panel does not cover it. */
    inspectMapCenter(state) {
      const { viewport } = state;
      state.inspectedPosition =
        viewport && unprojectPoint(viewport, { x: viewport.width / 2, y: viewport.height * 0.4 });
    },
  },
});

export const { setViewport, setCameraTarget, setInspectedPosition, setIsLongPressActive, inspectMapCenter } =
  mapSlice.actions;

export const selectCamera = (state: RootState): Camera | null => state.map.camera;
export const selectViewport = (state: RootState): Viewport | null => state.map.viewport;
export const selectCameraTarget = (state: RootState): CameraTarget | null => state.map.cameraTarget;
export const selectInspectedPosition = (state: RootState): LatLon | null => state.map.inspectedPosition;
export const selectIsLongPressActive = (state: RootState): boolean => state.map.isLongPressActive;

/** The `bbox` parameter for what the home map shows. */
export const selectViewportBbox = createSelector(
  selectViewport,
  (viewport) => viewport && getSnappedBbox(viewport),
);
