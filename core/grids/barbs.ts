import { toDegrees } from '../geo/greatCircle';
import { getWorldSize, type Point, type Viewport } from '../geo/mercator';

const SPACING_PT = 68;

export interface Wind {
  speedMps: number;
  directionFromDeg: number;
}

export interface BarbPosition {
  screen: Point;
  /** Web Mercator. */
  world: Point;
}

export function getWind(eastwardMps: number, northwardMps: number): Wind {
  return {
    speedMps: Math.hypot(eastwardMps, northwardMps),
    directionFromDeg: (toDegrees(Math.atan2(-eastwardMps, -northwardMps)) + 360) % 360,
  };
}

/**
 * Returns a lattice that is fixed to the world, so that barbs stay in position during a pan.
 * `phase`, in cells, shifts it, so that the barbs of two layers do not coincide.
 */
export function getBarbPositions(viewport: Viewport, marginPt: number, phase: number): BarbPosition[] {
  const worldSize = getWorldSize(viewport.zoom);
  const step = SPACING_PT / getWorldSize(Math.round(viewport.zoom));
  const getAxis = (center: number, sizePt: number) => {
    const first = Math.ceil((center - (sizePt / 2 + marginPt) / worldSize) / step - phase);
    const length = Math.ceil((sizePt + 2 * marginPt) / worldSize / step);
    return Array.from({ length }, (_, index) => {
      const world = (first + index + phase) * step;
      return { world, screen: (world - center) * worldSize + sizePt / 2 };
    });
  };
  const columns = getAxis(viewport.x, viewport.width);
  return getAxis(viewport.y, viewport.height)
    .filter((row) => row.world > 0 && row.world < 1)
    .flatMap((row) =>
      columns.map((column) => ({
        screen: { x: column.screen, y: row.screen },
        world: { x: column.world, y: row.world },
      })),
    );
}
