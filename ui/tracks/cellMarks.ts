import { type LatLon, toRadians } from '@/core/geo/greatCircle';
import { type Point, projectPosition, type Viewport } from '@/core/geo/mercator';
import { isSevere } from '@/core/tracks/cells';
import type { StormCell } from '@/state/tracks/endpoint';

import { findNearestMark } from '../features/mapDrawing';
import { isWithinOverscan } from '../map/mapLayer';

/** From this zoom, cells have their id, their past positions and every mesocyclone. */
export const DETAIL_ZOOM = 8;
const MIN_ZOOM = 5;
/** Below this zoom, only severe cells show. */
const ALL_CELLS_ZOOM = 6.5;
const MIN_SPACING_PT = 30;
const TAP_RADIUS_PT = 22;
const CELL_ID_OFFSET_PT = 19;

export interface CellMark extends Point {
  cell: StormCell;
  past: Point[];
  forecast: Point[];
  mesocyclones: Point[];
  vortices: Point[];
}

function createMark(viewport: Viewport, cell: StormCell): CellMark {
  const project = (position: LatLon) => projectPosition(viewport, position);
  // Some products flag a cell without giving the position of the signature.
  const locate = (isPresent: boolean, positions: LatLon[]) =>
    (isPresent && positions.length === 0 ? [cell] : positions).map(project);
  const isDetailed = viewport.zoom >= DETAIL_ZOOM;
  const mesocyclones = cell.circulations
    .filter(({ meso }) => meso)
    .sort((first, second) => second.rank - first.rank);
  return {
    ...project(cell),
    cell,
    past: isDetailed ? cell.past.map(project) : [],
    forecast: cell.forecast.map(project),
    mesocyclones: locate(cell.meso, isDetailed ? mesocyclones : mesocyclones.slice(0, 1)),
    vortices: locate(cell.tvs, isDetailed ? cell.tvsPositions : cell.tvsPositions.slice(0, 1)),
  };
}

/** `cells` are most dangerous first. A cell too close to an earlier one is left out, unless it rotates. */
export function getCellMarks(viewport: Viewport, cells: readonly StormCell[]): CellMark[] {
  if (viewport.zoom < MIN_ZOOM) return [];
  const marks: CellMark[] = [];
  for (const cell of cells) {
    if (viewport.zoom < ALL_CELLS_ZOOM && !isSevere(cell)) continue;
    const mark = createMark(viewport, cell);
    const isEssential = cell.tvs || (cell.meso && viewport.zoom >= ALL_CELLS_ZOOM);
    if (isEssential || !findNearestMark(marks, mark, MIN_SPACING_PT)) marks.push(mark);
  }
  return marks.filter((mark) =>
    [mark, ...mark.forecast, ...mark.mesocyclones, ...mark.vortices].some((point) =>
      isWithinOverscan(point, viewport),
    ),
  );
}

/** Returns the cell whose marker, mesocyclone or TVS symbol is under `point`. */
export function findCellAt(point: Point, viewport: Viewport, cells: readonly StormCell[]) {
  const symbols = getCellMarks(viewport, cells).flatMap((mark) =>
    [mark, ...mark.mesocyclones, ...mark.vortices].map(({ x, y }) => ({ x, y, cell: mark.cell })),
  );
  return findNearestMark(symbols, point, TAP_RADIUS_PT)?.cell;
}

/** The id goes beside the track, clear of the past and forecast positions. */
export function getCellIdCenter({ x, y, cell }: CellMark): Point {
  const angle = toRadians((cell.motion?.headingDeg ?? 90) % 180);
  return { x: x - CELL_ID_OFFSET_PT * Math.cos(angle), y: y - CELL_ID_OFFSET_PT * Math.sin(angle) };
}
