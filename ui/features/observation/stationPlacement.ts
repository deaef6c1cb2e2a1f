import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { type Station, thinStations } from '@/core/features/stations';
import { projectMercator, type Viewport } from '@/core/geo/mercator';
import { observationQuery, type Report } from '@/state/features/observations';
import { selectStationProduct, type StationProduct } from '@/state/features/options';
import { selectIsLayerActive } from '@/state/layers';
import type { RootState } from '@/state/store';

import type { ObstacleSource } from '../../basemap/labelLayer';
import { isWithinOverscan } from '../../map/mapLayer';
import { PLOT_SIZES } from './StationPainter';

// Thinning at the step below the zoom can only leave more room, and survives a small pinch.
const ZOOM_STEP = 0.25;
// The values and the circle of a plot. A place name may cross a barb, but not these.
const PLOT_EXTENT_PT = { left: 26, right: 24, vertical: 15 };
const SINGLE_VALUE_EXTENT_PT = { left: 12, right: 12, vertical: 6 };
const VALUE_EXTENTS_PT = {
  plot: PLOT_EXTENT_PT,
  wind: PLOT_EXTENT_PT,
  temperature: SINGLE_VALUE_EXTENT_PT,
  dewpoint: SINGLE_VALUE_EXTENT_PT,
};

const getThinnedStations = lruMemoize(thinStations);

/** Returns the screen points of the stations that have room for a plot of `product`. */
export function projectStations(viewport: Viewport, stations: Station<Report>[], product: StationProduct) {
  const zoom = Math.floor(viewport.zoom / ZOOM_STEP) * ZOOM_STEP;
  return getThinnedStations(stations, zoom, PLOT_SIZES[product])
    .map((station) => ({ ...projectMercator(viewport, station.mercator), station }))
    .filter((point) => isWithinOverscan(point, viewport));
}

const selectPlottedStations = createSelector(
  (state: RootState) =>
    selectIsLayerActive(state, 'observation')
      ? observationQuery.selectWindow(state)?.content.stations
      : undefined,
  selectStationProduct,
  (stations, product) => ({ stations: stations ?? [], product }),
);

/** Keeps place names off the plots. It does not depend on the frame, so a loop step moves no name. */
export const STATION_OBSTACLES: ObstacleSource<ReturnType<typeof selectPlottedStations>> = {
  selectInput: selectPlottedStations,
  getBoxes: (viewport, { stations, product }) =>
    projectStations(viewport, stations, product).map(({ x, y }) => ({
      minX: x - VALUE_EXTENTS_PT[product].left,
      maxX: x + VALUE_EXTENTS_PT[product].right,
      minY: y - VALUE_EXTENTS_PT[product].vertical,
      maxY: y + VALUE_EXTENTS_PT[product].vertical,
    })),
};
