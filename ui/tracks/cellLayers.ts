import { createBox } from '@/core/basemap/placement';
import { selectIsPastFrame, selectIsPlaying } from '@/state/radar/selectors';
import type { StormCell } from '@/state/tracks/endpoint';
import { selectVisibleCells } from '@/state/tracks/selectors';

import type { ObstacleSource } from '../basemap/labelLayer';
import type { MapLayer, MapLayerContext } from '../map/mapLayer';
import { DETAIL_ZOOM, getCellIdCenter, getCellMarks } from './cellMarks';
import { TrackPainter } from './TrackPainter';

const SYMBOL_SIZE = { width: 16, height: 14 };

/** Only for the still, newest frame: labels would otherwise be placed again, and jump, as the loop steps. */
export const TRACK_OBSTACLES: ObstacleSource<StormCell[] | null> = {
  selectInput: (state) =>
    selectIsPlaying(state) || selectIsPastFrame(state) ? null : selectVisibleCells(state),
  getBoxes: (viewport, cells) =>
    getCellMarks(viewport, cells ?? [])
      .flatMap((mark) => [
        mark,
        ...mark.mesocyclones,
        ...mark.vortices,
        ...(viewport.zoom >= DETAIL_ZOOM ? [getCellIdCenter(mark)] : []),
      ])
      .map((point) => createBox(point, SYMBOL_SIZE)),
};

export function createTrackLineLayer({ typefaces }: MapLayerContext): MapLayer<StormCell[]> {
  const painter = new TrackPainter(typefaces);
  return {
    selectInput: selectVisibleCells,
    draw(canvas, viewport, cells) {
      for (const mark of getCellMarks(viewport, cells).reverse()) painter.drawTrack(canvas, mark);
    },
    dispose: () => painter.dispose(),
  };
}

/** Belongs above the labels, so that a town's name never hides a TVS. */
export function createCellSymbolLayer({ typefaces }: MapLayerContext): MapLayer<StormCell[]> {
  const painter = new TrackPainter(typefaces);
  return {
    selectInput: selectVisibleCells,
    draw(canvas, viewport, cells) {
      // The most dangerous cell is drawn last.
      const marks = getCellMarks(viewport, cells).reverse();
      if (viewport.zoom >= DETAIL_ZOOM) for (const mark of marks) painter.drawCellId(canvas, mark);
      for (const mark of marks) painter.drawSymbols(canvas, mark, viewport.zoom);
    },
    dispose: () => painter.dispose(),
  };
}
