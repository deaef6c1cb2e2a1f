import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import { STRIKE_AGE_STOPS } from '@/core/features/strikes';
import type { Point } from '@/core/geo/mercator';
import { formatColor, getScaleColor } from '@/core/palettes/colorScale';

import { createFillPaint, createStrokePaint } from '../../map/drawing';
import { CASING_COLOR, drawPolygon, drawWithOpacity } from '../mapDrawing';

/** The age range is divided into this many sprites. The first is a bolt; the others are shrinking dots. */
export const SPRITE_COUNT = 10;

const SPRITE_RADIUS_PT = 8;
const PIXELS_PER_PT = 3;
const CELL_SIZE_PT = 4 * SPRITE_RADIUS_PT;

/** One triangle around a sprite, which takes half the vertices of a square. */
export const SPRITE_TRIANGLE: readonly Point[] = [
  { x: 0, y: -2 * SPRITE_RADIUS_PT },
  { x: -Math.sqrt(3) * SPRITE_RADIUS_PT, y: SPRITE_RADIUS_PT },
  { x: Math.sqrt(3) * SPRITE_RADIUS_PT, y: SPRITE_RADIUS_PT },
];

const BOLT: Point[] = [
  { x: 1.8, y: -6.4 },
  { x: -4, y: 1 },
  { x: -0.7, y: 1 },
  { x: -1.8, y: 6.4 },
  { x: 4, y: -1 },
  { x: 0.7, y: -1 },
];

const getCellCenter = (index: number): Point => ({ x: (index + 0.5) * CELL_SIZE_PT, y: CELL_SIZE_PT / 2 });

/** For each sprite, the texture coordinates of `SPRITE_TRIANGLE`. */
export const SPRITE_TEXTURE_TRIANGLES = Array.from({ length: SPRITE_COUNT }, (_, index) => {
  const center = getCellCenter(index);
  return SPRITE_TRIANGLE.map(({ x, y }) => ({
    x: (center.x + x) * PIXELS_PER_PT,
    y: (center.y + y) * PIXELS_PER_PT,
  }));
});

function drawSprite(canvas: SkCanvas, index: number): void {
  const ageFraction = index / (SPRITE_COUNT - 1);
  const [red, green, blue, alpha] = getScaleColor(STRIKE_AGE_STOPS, ageFraction);
  const paints = [
    createStrokePaint(CASING_COLOR, 1.8),
    createFillPaint(formatColor([red, green, blue, 255])),
  ];
  drawWithOpacity(canvas, alpha / 255, () => {
    if (index === 0) drawPolygon(canvas, BOLT, paints);
    else for (const paint of paints) canvas.drawCircle(0, 0, 2.3 - 0.9 * ageFraction, paint);
  });
  paints.forEach((paint) => paint.dispose());
}

/** Returns a paint whose shader is the row of sprites. The caller disposes it. */
export function createSpritePaint(): SkPaint {
  const surface = Skia.Surface.Make(
    SPRITE_COUNT * CELL_SIZE_PT * PIXELS_PER_PT,
    CELL_SIZE_PT * PIXELS_PER_PT,
  );
  if (!surface) throw new Error('Skia could not allocate the surface for the strike sprites');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('#00000000'));
  canvas.scale(PIXELS_PER_PT, PIXELS_PER_PT);
  canvas.translate(getCellCenter(0).x, getCellCenter(0).y);
  for (let index = 0; index < SPRITE_COUNT; index++) {
    drawSprite(canvas, index);
    canvas.translate(CELL_SIZE_PT, 0);
  }
  const image = surface.makeImageSnapshot();
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None);
  const paint = Skia.Paint();
  paint.setShader(shader);
  [shader, image, surface].forEach((resource) => resource.dispose());
  return paint;
}
