import { type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import type { Point } from '@/core/geo/mercator';

export const CASING_COLOR = '#060B15';

/** Fades what `draw` paints as a whole, so that casings do not show through the lines above them. */
export function drawWithOpacity(canvas: SkCanvas, opacity: number, draw: () => void): void {
  if (opacity >= 1) return draw();
  const paint = Skia.Paint();
  paint.setAlphaf(opacity);
  canvas.saveLayer(paint);
  draw();
  canvas.restore();
  paint.dispose();
}

export function drawPolygon(canvas: SkCanvas, points: Point[], paints: readonly SkPaint[]): void {
  const path = Skia.Path.Polygon(points, true);
  for (const paint of paints) canvas.drawPath(path, paint);
  path.dispose();
}

export function findNearestMark<Mark extends Point>(marks: readonly Mark[], point: Point, radiusPt: number) {
  let nearest: Mark | undefined;
  let nearestDistancePt = radiusPt;
  for (const mark of marks) {
    const distancePt = Math.hypot(mark.x - point.x, mark.y - point.y);
    if (distancePt <= nearestDistancePt) [nearest, nearestDistancePt] = [mark, distancePt];
  }
  return nearest;
}
