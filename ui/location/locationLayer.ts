import { createBox } from '@/core/basemap/placement';
import type { LatLon } from '@/core/geo/greatCircle';
import { projectPosition } from '@/core/geo/mercator';
import { selectUserPosition } from '@/state/location/slice';

import type { ObstacleSource } from '../basemap/labelLayer';
import { createFillPaint } from '../map/drawing';
import type { MapLayer } from '../map/mapLayer';

const DOT_RADIUS_PT = 8.5;
/** From bottom to top: glow, casing, white ring and centre. */
const CIRCLES = [
  { radius: 16, color: '#2E9BF038' },
  { radius: DOT_RADIUS_PT + 1, color: '#060B1659' },
  { radius: DOT_RADIUS_PT, color: '#FFFFFF' },
  { radius: 5.5, color: '#2E9BF0' },
];

export const LOCATION_OBSTACLES: ObstacleSource<LatLon | null> = {
  selectInput: selectUserPosition,
  getBoxes: (viewport, position) =>
    position ? [createBox(projectPosition(viewport, position), { width: 0, height: 0 }, DOT_RADIUS_PT)] : [],
};

export function createLocationLayer(): MapLayer<LatLon | null> {
  const circles = CIRCLES.map(({ radius, color }) => ({ radius, paint: createFillPaint(color) }));
  return {
    selectInput: selectUserPosition,
    draw(canvas, viewport, position) {
      if (!position) return;
      const { x, y } = projectPosition(viewport, position);
      for (const { radius, paint } of circles) canvas.drawCircle(x, y, radius, paint);
    },
  };
}
