import { router } from 'expo-router';

import type { StormCell } from '@/state/tracks/endpoint';

import type { MapLayer, MapLayerContext } from '../map/mapLayer';
import { createCellSymbolLayer } from './cellLayers';
import { findCellAt } from './cellMarks';

export { createTrackLineLayer, TRACK_OBSTACLES } from './cellLayers';

/** The symbols, with a tap that opens the cell's sheet. */
export function createTrackSymbolLayer(context: MapLayerContext): MapLayer<StormCell[]> {
  return {
    ...createCellSymbolLayer(context),
    handleTap(point, viewport, cells) {
      const cell = findCellAt(point, viewport, cells);
      if (cell) router.push({ pathname: '/tracks/cell', params: { id: cell.id } });
      return cell !== undefined;
    },
  };
}
