import type { LatLon } from '@/core/geo/greatCircle';
import { projectPosition } from '@/core/geo/mercator';
import { selectInspectedPosition } from '@/state/map';

import { createStrokePaint } from '../map/drawing';
import type { MapLayer, MapLayerFactory } from '../map/mapLayer';

export const CROSSHAIR_RADIUS = 20;
/** The ticks stop short of the centre, so that the inspected gate stays visible. */
const TICK_START = 12;
const TICK_DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

export function createCrosshairLayer(): MapLayer<LatLon | null> {
  const paints = [createStrokePaint('#060B14CC', 5), createStrokePaint('#FFFFFF', 2)];
  return {
    selectInput: selectInspectedPosition,
    draw(canvas, viewport, position) {
      if (!position) return;
      const { x, y } = projectPosition(viewport, position);
      for (const paint of paints) {
        canvas.drawCircle(x, y, CROSSHAIR_RADIUS, paint);
        for (const [east, south] of TICK_DIRECTIONS) {
          const [endX, endY] = [x + east * CROSSHAIR_RADIUS, y + south * CROSSHAIR_RADIUS];
          canvas.drawLine(x + east * TICK_START, y + south * TICK_START, endX, endY, paint);
        }
      }
    },
    dispose: () => paints.forEach((paint) => paint.dispose()),
  };
}

export const inspectorLayers: MapLayerFactory[] = [createCrosshairLayer];
