import { toMercator, type Viewport } from '@/core/geo/mercator';
import { getScreenTiles, type ScreenTile, type TileAddress } from '@/core/geo/tiles';
import { createByKind, GRID_KINDS, type GridKind } from '@/core/grids/kinds';
import { getCoarseZoom, getTilePath, getTileZoom, locateCode } from '@/core/grids/tiles';

import { selectInspectedPosition, selectViewport } from '../map';
import type { RootState } from '../store';
import type { GridFrame } from './endpoints';
import { createLatestSelector, FRAME_SELECTORS, selectGridLayer, selectHasOwnTimeline } from './frames';
import { selectGridOptions, selectHasBarbs, selectIsFilled } from './options';
import { getDrawnTemplate } from './status';
import { MAX_TILE_COUNTS, type TileRequest, type TileType } from './TileCache';

/** Coarse tiles reach this far beyond the viewport, so that a pan reveals data at once. */
const SURROUNDING_MARGIN_PT = 400;
const PREFETCHED_FORECAST_COUNT = 2;

export interface PlannedTile extends TileRequest {
  path: string;
  /** False for a tile of the frame on the map. */
  isPrefetch: boolean;
}

interface Content {
  viewport: Viewport;
  isFilled: boolean;
  hasBarbs: boolean;
}

function createRequests(
  type: TileType,
  template: string | null | undefined,
  tiles: TileAddress[],
): TileRequest[] {
  return template ? tiles.map((tile) => ({ type, template, tile })) : [];
}

function createDrawnRequests(frame: GridFrame, { isFilled }: Content, tiles: TileAddress[]): TileRequest[] {
  return createRequests(isFilled ? 'codes' : 'isolines', getDrawnTemplate(frame, isFilled), tiles);
}

/** The tile at the centre of the screen comes first. */
function getVisibleTiles(viewport: Viewport, z: number): ScreenTile[] {
  const getDistance = ({ rect }: ScreenTile) =>
    Math.hypot(2 * rect.x + rect.width - viewport.width, 2 * rect.y + rect.height - viewport.height);
  return getScreenTiles(viewport, z).sort((first, second) => getDistance(first) - getDistance(second));
}

function getFrameRequests(frame: GridFrame, content: Content, z: number): TileRequest[] {
  const { viewport, hasBarbs } = content;
  const barbTiles = hasBarbs ? getScreenTiles(viewport, getCoarseZoom(z)) : [];
  return [
    ...createDrawnRequests(frame, content, getVisibleTiles(viewport, z)),
    ...createRequests('codes', frame.uTilePath, barbTiles),
    ...createRequests('codes', frame.vTilePath, barbTiles),
  ];
}

/** A loop that would take more than half of the cache gets coarser tiles. */
function getLoopZoom({ viewport, isFilled }: Content, z: number, frameCount: number): number {
  const maxTileCount = MAX_TILE_COUNTS[isFilled ? 'codes' : 'isolines'] / 2;
  let loopZoom = z;
  while (loopZoom > 0 && getScreenTiles(viewport, loopZoom).length * frameCount > maxTileCount) loopZoom--;
  return loopZoom;
}

function createPlanSelector(kind: GridKind) {
  const { selectDefaultFrame, selectTargetFrame, selectTimelineFrames, selectRadarLoopFrames } =
    FRAME_SELECTORS[kind];

  /** The layer's own timeline is loaded ahead only once the user has used it. */
  const selectUpcomingFrames = createLatestSelector(
    selectTimelineFrames,
    selectTargetFrame,
    (state: RootState) => {
      const { playingKind, selectedTimes } = selectGridOptions(state);
      return playingKind === kind || selectedTimes[kind] !== undefined;
    },
    (frames, target, isInUse) => {
      const nextIndex = frames.findIndex((frame) => frame === target) + 1;
      const upcoming = isInUse ? [...frames.slice(nextIndex), ...frames.slice(0, nextIndex)] : [];
      return kind === 'model' ? upcoming.slice(0, PREFETCHED_FORECAST_COUNT) : upcoming;
    },
  );

  return createLatestSelector(
    (state: RootState) => selectGridLayer(state, kind),
    selectTargetFrame,
    (state: RootState) => (kind === 'model' ? selectTargetFrame : selectDefaultFrame)(state),
    (state: RootState) =>
      (selectHasOwnTimeline(state, kind) ? selectUpcomingFrames : selectRadarLoopFrames)(state),
    selectViewport,
    (state: RootState) => selectIsFilled(state, kind),
    (state: RootState) => selectHasBarbs(state, kind),
    selectInspectedPosition,
    (layer, target, mainFrame, loopFrames, viewport, isFilled, hasBarbs, inspectedPosition) => {
      if (!layer || !viewport) return [];
      const content = { viewport, isFilled, hasBarbs };
      const z = getTileZoom(viewport.zoom, layer.maxZoom);
      const loopZoom = getLoopZoom(content, z, loopFrames.length);
      const getRequests = (frame: GridFrame | undefined) =>
        frame ? getFrameRequests(frame, content, frame === mainFrame ? z : loopZoom) : [];
      const surroundingTiles = getScreenTiles(viewport, getCoarseZoom(z), SURROUNDING_MARGIN_PT);
      const inspectedTiles = inspectedPosition ? [locateCode(toMercator(inspectedPosition), z).tile] : [];
      const targetRequests = [
        ...getRequests(target),
        ...createRequests('codes', target?.tilePath, inspectedTiles),
      ];
      const requests = [
        ...targetRequests,
        ...getRequests(mainFrame),
        ...(mainFrame ? createDrawnRequests(mainFrame, content, surroundingTiles) : []),
        ...loopFrames.flatMap(getRequests),
      ];
      return requests.map((request, index) => ({
        ...request,
        path: getTilePath(request.template, request.tile),
        isPrefetch: index >= targetRequests.length,
      }));
    },
  );
}

const PLAN_SELECTORS = Object.values(createByKind(createPlanSelector));

/** Leaves out duplicates, and whatever the cache cannot hold: it would evict other tiles of the plans. */
function fitToCache(plans: PlannedTile[][]): Record<GridKind, PlannedTile[]> {
  const paths = { codes: new Set<string>(), isolines: new Set<string>() };
  const fittedPlans = createByKind((): PlannedTile[] => []);
  for (const isPrefetch of [false, true]) {
    GRID_KINDS.forEach((kind, index) => {
      for (const planned of plans[index] ?? []) {
        const { type, path } = planned;
        const isFull = paths[type].size >= MAX_TILE_COUNTS[type];
        if (planned.isPrefetch !== isPrefetch || isFull || paths[type].has(path)) continue;
        paths[type].add(path);
        fittedPlans[kind].push(planned);
      }
    });
  }
  return fittedPlans;
}

/** The tiles that each layer needs, most urgent first. A step of the radar loop changes only their order. */
export const selectTilePlans = createLatestSelector(PLAN_SELECTORS, (...plans) => fitToCache(plans));
