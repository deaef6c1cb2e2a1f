import { fromMercator, type Viewport } from '@/core/geo/mercator';
import { getScreenTiles } from '@/core/geo/tiles';
import { isWithinBounds } from '@/core/geo/bounds';
import { findNearestFrame, findObservedFrame } from '@/core/grids/frames';
import { createByKind, type GridKind } from '@/core/grids/kinds';
import { findSourceTile, getTileKey, getTileZoom, type IsTileLoaded } from '@/core/grids/tiles';
import type { LayerStatus, LayerStatusKind } from '@/core/layers/status';
import type { ApiFailure } from '@/services/api/failure';

import { getFailureStatusKind } from '../layerFailure';
import { selectViewport } from '../map';
import type { RootState } from '../store';
import { selectListing, selectTiles, selectTileStatuses, type TileStatuses } from './data';
import type { GridFrame, GridLayer } from './endpoints';
import {
  createLatestSelector,
  FRAME_SELECTORS,
  selectFollowsRadar,
  selectGridLayer,
  selectRequestedTime,
} from './frames';
import { selectHasBarbs, selectIsFilled } from './options';

export function getDrawnTemplate(frame: GridFrame, isFilled: boolean): string | null {
  return isFilled ? frame.tilePath : frame.isolinePath;
}

export function createLoadedTest(statuses: TileStatuses | undefined): IsTileLoaded {
  return (tile) => statuses?.[getTileKey(tile)] === 'loaded';
}

export function findTileFailure(statuses: TileStatuses | undefined): ApiFailure | undefined {
  return Object.values(statuses ?? {}).find((status) => status !== 'loaded');
}

function getCoverage(statuses: TileStatuses | undefined, layer: GridLayer, viewport: Viewport | null) {
  if (!statuses || !viewport) return 'none';
  const tiles = getScreenTiles(viewport, getTileZoom(viewport.zoom, layer.maxZoom));
  const isLoaded = createLoadedTest(statuses);
  if (tiles.every((tile) => findSourceTile(tile, isLoaded))) return 'full';
  return Object.values(statuses).includes('loaded') ? 'partial' : 'none';
}

function createDisplaySelector(kind: GridKind) {
  return createLatestSelector(
    (state: RootState) => selectGridLayer(state, kind),
    FRAME_SELECTORS[kind].selectTargetFrame,
    (state: RootState) => selectFollowsRadar(state, kind) && selectRequestedTime(state, kind) !== null,
    (state: RootState) => selectIsFilled(state, kind),
    selectViewport,
    selectTiles,
    (layer, target, isPastRadarFrame, isFilled, viewport, tiles) => {
      if (!layer || !target) return null;
      const getStatuses = (frame: GridFrame) => tiles[getDrawnTemplate(frame, isFilled) ?? ''];
      const coverage = getCoverage(getStatuses(target), layer, viewport);
      if (coverage === 'full') return { frame: target, isComplete: true, isDrawn: true, failure: undefined };
      const failure = findTileFailure(getStatuses(target));
      // A loaded frame stays until its successor is complete, except under a past radar frame.
      const frames = isPastRadarFrame
        ? []
        : layer.frames.filter((frame) => getCoverage(getStatuses(frame), layer, viewport) === 'full');
      const substitute = layer.forecast
        ? findNearestFrame(frames, target.timeMs)
        : findObservedFrame({ frames, maxAgeS: layer.maxAgeS }, target.timeMs);
      const isDrawn = substitute !== undefined || coverage === 'partial';
      return { frame: substitute ?? target, isComplete: false, isDrawn, failure };
    },
  );
}

const DISPLAY_SELECTORS = createByKind(createDisplaySelector);

/** The frame on the map. The status always gives its time. */
export function selectDrawnFrame(state: RootState, kind: GridKind): GridFrame | undefined {
  return DISPLAY_SELECTORS[kind](state)?.frame;
}

function selectStatusKind(state: RootState, kind: GridKind): LayerStatusKind {
  const [listing, viewport] = [selectListing(state, kind), selectViewport(state)];
  const display = DISPLAY_SELECTORS[kind](state);
  const failure = listing?.failure ?? display?.failure;
  if (failure) return getFailureStatusKind(failure);
  if (!listing?.layer || !viewport) return 'loading';
  const isCovered = isWithinBounds(listing.layer.bounds, fromMercator(viewport));
  if (isCovered && display) return display.isComplete ? 'ready' : 'loading';
  if (listing.isPending) return 'loading';
  return isCovered ? 'gap' : 'outOfCoverage';
}

/** Compare the result shallowly. */
export function selectGridStatus(state: RootState, kind: GridKind): LayerStatus {
  const display = DISPLAY_SELECTORS[kind](state);
  return { kind: selectStatusKind(state, kind), validTimeMs: display?.isDrawn ? display.frame.timeMs : null };
}

/** The barbs come from another field than the product, so they can fail alone. */
export function selectHaveBarbsFailed(state: RootState, kind: GridKind): boolean {
  const frame = selectHasBarbs(state, kind) ? selectDrawnFrame(state, kind) : undefined;
  return [frame?.uTilePath, frame?.vTilePath].some((path) =>
    findTileFailure(selectTileStatuses(state, path)),
  );
}
