import { lruMemoize } from '@reduxjs/toolkit';
import { router } from 'expo-router';

import { getCurrentReport, thinStations } from '@/core/features/stations';
import { projectMercator, type Viewport } from '@/core/geo/mercator';
import { selectObservationFrame } from '@/state/features/observations';
import { selectStationProduct } from '@/state/features/options';
import { selectLayerOpacity } from '@/state/layers';
import { selectMapStyle, selectUnits } from '@/state/settings';
import type { RootState } from '@/state/store';

import { isWithinOverscan, type MapLayer, type MapLayerContext } from '../../map/mapLayer';
import { drawWithOpacity, findNearestMark } from '../mapDrawing';
import { PLOT_SIZES, STATION_COLORS, StationPainter } from './StationPainter';

const TAP_RADIUS_PT = 22;
// Thinning at the step below the zoom can only leave more room, and survives a small pinch.
const ZOOM_STEP = 0.25;

const selectInput = (state: RootState) => ({
  frame: selectObservationFrame(state),
  product: selectStationProduct(state),
  units: selectUnits(state),
  mapStyle: selectMapStyle(state),
  opacity: selectLayerOpacity(state, 'observation'),
});

type Input = ReturnType<typeof selectInput>;

export function createStationLayer({ typefaces }: MapLayerContext): MapLayer<Input> {
  const painters = {
    dark: new StationPainter(typefaces, STATION_COLORS.dark),
    light: new StationPainter(typefaces, STATION_COLORS.light),
  };
  const getThinnedStations = lruMemoize(thinStations);

  function getMarks(viewport: Viewport, { frame, product }: Input) {
    if (!frame) return [];
    const zoom = Math.floor(viewport.zoom / ZOOM_STEP) * ZOOM_STEP;
    return getThinnedStations(frame.window.content.stations, zoom, PLOT_SIZES[product]).flatMap((station) => {
      const point = projectMercator(viewport, station.mercator);
      const report = isWithinOverscan(point, viewport) && getCurrentReport(station, frame.timeMs);
      return report ? [{ ...point, report }] : [];
    });
  }

  return {
    selectInput,
    draw(canvas, viewport, input) {
      if (!input.frame) return;
      drawWithOpacity(canvas, input.opacity, () => {
        for (const { x, y, report } of getMarks(viewport, input)) {
          canvas.save();
          canvas.translate(x, y);
          painters[input.mapStyle].draw(canvas, report.properties, input.product, input.units);
          canvas.restore();
        }
      });
    },
    handleTap(point, viewport, input) {
      const mark = findNearestMark(getMarks(viewport, input), point, TAP_RADIUS_PT);
      if (mark) router.push({ pathname: '/features/station', params: { id: mark.report.id } });
      return mark !== undefined;
    },
    dispose: () => Object.values(painters).forEach((painter) => painter.dispose()),
  };
}
