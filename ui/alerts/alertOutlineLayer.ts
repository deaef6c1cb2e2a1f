import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { toLatLon } from '@/core/alerts/geometry';
import { getOutlineStrokes } from '@/core/alerts/style';
import type { Alert } from '@/state/alerts/types';
import { type Point, projectMercator, toMercator, type Viewport } from '@/core/geo/mercator';
import { selectDrawnAlerts } from '@/state/alerts/selectors';

import { createStrokePaint } from '../map/drawing';
import { type MapLayer, OVERSCAN_PT } from '../map/mapLayer';

const DASH_INTERVALS = [5, 5];

const mercatorRingsByAlert = new WeakMap<Alert, Point[][]>();

function getMercatorRings(alert: Alert): Point[][] {
  const rings =
    mercatorRingsByAlert.get(alert) ?? alert.polygon.flat().map((ring) => ring.map(toLatLon).map(toMercator));
  mercatorRingsByAlert.set(alert, rings);
  return rings;
}

/** Projects a ring in one piece, also where it crosses the meridian opposite the camera. */
function projectRing(ring: Point[], viewport: Viewport): Point[] {
  const [anchor = viewport] = ring;
  const shiftPt = projectMercator(viewport, anchor).x - viewport.width / 2;
  const anchored = { ...viewport, x: anchor.x };
  return ring.map((vertex) => {
    const { x, y } = projectMercator(anchored, vertex);
    return { x: x + shiftPt, y };
  });
}

function isOffScreen(points: Point[], { width, height }: Viewport): boolean {
  return (
    points.every(({ x }) => x < -OVERSCAN_PT) ||
    points.every(({ x }) => x > width + OVERSCAN_PT) ||
    points.every(({ y }) => y < -OVERSCAN_PT) ||
    points.every(({ y }) => y > height + OVERSCAN_PT)
  );
}

function drawAlert(canvas: SkCanvas, viewport: Viewport, alert: Alert): void {
  const rings = getMercatorRings(alert)
    .map((ring) => projectRing(ring, viewport))
    .filter((points) => !isOffScreen(points, viewport));
  if (rings.length === 0) return;
  const builder = Skia.PathBuilder.Make();
  rings.forEach((points) => builder.addPoly(points, true));
  const path = builder.detach();
  const paints = getOutlineStrokes(alert).map(({ color, width, isDashed }) => {
    const paint = createStrokePaint(color, width);
    if (isDashed) paint.setPathEffect(Skia.PathEffect.MakeDash(DASH_INTERVALS));
    return paint;
  });
  paints.forEach((paint) => canvas.drawPath(path, paint));
  [builder, path, ...paints].forEach((resource) => resource.dispose());
}

/** Takes no taps, so that a screen without the phone's router can draw it. */
export function createAlertOutlineLayer(): MapLayer<readonly Alert[]> {
  return {
    selectInput: selectDrawnAlerts,
    draw(canvas, viewport, alerts) {
      [...alerts].reverse().forEach((alert) => drawAlert(canvas, viewport, alert));
    },
  };
}
