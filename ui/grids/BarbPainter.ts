import { type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';

import { createWindBarb } from '@/core/geo/windBarb';
import type { BarbPosition, Wind } from '@/core/grids/barbs';
import { MPS_PER_KNOT } from '@/core/units';

import { drawPolygon } from '../features/mapDrawing';
import { createFillPaint, createStrokePaint, recordPicture } from '../map/drawing';

const STAFF_LENGTH_PT = 21;
const CALM_RADIUS_PT = 3;
const SPEED_STEP_MPS = 5 * MPS_PER_KNOT;
const BOUNDS = { x: -32, y: -32, width: 64, height: 64 };

export interface BarbColors {
  line: string;
  casing: string;
}

/** A barb for a wind from the north. */
function recordBarb(speedMps: number, colors: BarbColors): SkPicture {
  const { lines, pennants } = createWindBarb(speedMps, 0, STAFF_LENGTH_PT);
  const strokes = [createStrokePaint(colors.casing, 2.8), createStrokePaint(colors.line, 1.2)];
  const fill = createFillPaint(colors.line);
  const builder = Skia.PathBuilder.Make();
  for (const points of [...lines, ...pennants]) builder.addPoly(points, points.length > 2);
  if (lines.length === 0) builder.addCircle(0, 0, CALM_RADIUS_PT);
  const path = builder.detach();
  const picture = recordPicture(BOUNDS, (canvas) => {
    for (const stroke of strokes) canvas.drawPath(path, stroke);
    for (const pennant of pennants) drawPolygon(canvas, pennant, [fill]);
  });
  [builder, path, fill, ...strokes].forEach((resource) => resource.dispose());
  return picture;
}

/** Draws the hundreds of barbs of a field from one picture for each speed. */
export class BarbPainter {
  private readonly pictures = new Map<string, SkPicture>();

  draw(canvas: SkCanvas, { screen, world }: BarbPosition, wind: Wind, colors: BarbColors): void {
    const stepCount = Math.round(wind.speedMps / SPEED_STEP_MPS);
    const key = `${colors.line} ${stepCount}`;
    const picture = this.pictures.get(key) ?? recordBarb(stepCount * SPEED_STEP_MPS, colors);
    this.pictures.set(key, picture);
    canvas.save();
    canvas.translate(screen.x, screen.y);
    canvas.rotate(wind.directionFromDeg, 0, 0);
    // Feathers point toward low pressure, which is the other side in the southern hemisphere.
    if (world.y > 0.5) canvas.scale(-1, 1);
    canvas.drawPicture(picture);
    canvas.restore();
  }

  dispose(): void {
    this.pictures.forEach((picture) => picture.dispose());
  }
}
