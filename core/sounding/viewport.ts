import type { Point, Size } from '../geo/mercator';

/** Screen position = plot position * scale + offset. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export const FULL_VIEWPORT: Viewport = { scale: 1, offsetX: 0, offsetY: 0 };
const MAX_SCALE = 5;
const THINNING_SCALES = [1, 2, 4];

export function toPlotPoint(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  const { scale, offsetX, offsetY } = viewport;
  return { x: (screenPoint.x - offsetX) / scale, y: (screenPoint.y - offsetY) / scale };
}

/** Puts `plotPoint` under `screenPoint`, as far as the plot still fills `size`. */
export function createViewport(
  size: Size,
  requestedScale: number,
  plotPoint: Point,
  screenPoint: Point,
): Viewport {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale));
  return {
    scale,
    offsetX: Math.min(0, Math.max(size.width * (1 - scale), screenPoint.x - plotPoint.x * scale)),
    offsetY: Math.min(0, Math.max(size.height * (1 - scale), screenPoint.y - plotPoint.y * scale)),
  };
}

/** Returns -1 when every point is null. */
export function findNearestIndex(points: (Point | null)[], target: Point): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    const distance = point ? Math.hypot(point.x - target.x, point.y - target.y) : Infinity;
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** Gives each item the lowest scale at which it keeps `spacing` from the others. Earlier items have priority. */
export function thinByScale<Item extends { y: number }>(
  items: Item[],
  spacing: number,
): (Item & { minScale: number })[] {
  const kept: (Item & { minScale: number })[] = [];
  for (const minScale of THINNING_SCALES) {
    for (const item of items) {
      const hasClearance = kept.every((other) => Math.abs(other.y - item.y) * minScale >= spacing);
      if (hasClearance) kept.push({ ...item, minScale });
    }
  }
  return kept;
}

/** Moves each label up until it keeps `spacing` from the one below. */
export function stackLabels<Item extends { y: number }>(
  items: Item[],
  spacing: number,
): (Item & { labelOffset: number })[] {
  let labelY = Infinity;
  return [...items]
    .sort((first, second) => second.y - first.y)
    .map((item) => {
      labelY = Math.min(item.y, labelY - spacing);
      return { ...item, labelOffset: labelY - item.y };
    });
}
