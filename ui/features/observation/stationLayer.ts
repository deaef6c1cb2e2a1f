import { router } from 'expo-router';

import { getCurrentReport } from '@/core/features/stations';
import type { Viewport } from '@/core/geo/mercator';
import { selectObservationFrame } from '@/state/features/observations';
import { selectStationProduct } from '@/state/features/options';
import { selectLayerOpacity } from '@/state/layers';
import { selectMapStyle, selectUnits } from '@/state/settings';
import type { RootState } from '@/state/store';

import type { MapLayer, MapLayerContext } from '../../map/mapLayer';
import { drawWithOpacity, findNearestMark } from '../mapDrawing';
import { STATION_COLORS, StationPainter } from './StationPainter';
import { projectStations } from './stationPlacement';

const TAP_RADIUS_PT = 22;

const selectInput = (state: RootState) => ({
  frame: selectObservationFrame(state),
  product: selectStationProduct(state),
  units: selectUnits(state),
  mapStyle: selectMapStyle(state),
  opacity: selectLayerOpacity(state, 'observation'),
});

type Input = ReturnType<typeof selectInput>;

function getMarks(viewport: Viewport, { frame, product }: Input) {
  if (!frame) return [];
  return projectStations(viewport, frame.window.content.stations, product).flatMap(({ x, y, station }) => {
    const report = getCurrentReport(station, frame.timeMs);
    return report ? [{ x, y, report }] : [];
  });
}

export function createStationLayer({ typefaces }: MapLayerContext): MapLayer<Input> {
  const painters = {
    dark: new StationPainter(typefaces, STATION_COLORS.dark),
    light: new StationPainter(typefaces, STATION_COLORS.light),
  };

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
