import { ClipOp, type SkCanvas, Skia, type SkPaint, type SkPath } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import type { Viewport } from '@/core/geo/mercator';
import { formatLevel, getLevelColor, type Isoline, placeLabels } from '@/core/grids/isolines';
import type { ProductStyle } from '@/core/grids/products';
import { TILE_SIZE, type TilePatch } from '@/core/grids/tiles';
import type { Typefaces } from '@/services/typefaces';

import { CASING_COLOR, drawWithOpacity } from '../features/mapDrawing';
import { createFillPaint, createStrokePaint, drawLabel, measureLabelWidth } from '../map/drawing';

const MAX_PATH_COUNT = 2000;
const LINE_WIDTHS_PT = { field: 1.7, threshold: 2 };
const CASING_WIDTH_PT = 1.8;
const LABEL_HEIGHT_PT = 16;

export type IsolinePatch = TilePatch & { isolines: readonly Isoline[] };

/** Rounds the corners with curves between the midpoints. End points stay, so that adjacent tiles meet. */
function createPath({ lines }: Isoline): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const { coordinates } of lines) {
    const get = (index: number) => coordinates[index] ?? 0;
    const last = coordinates.length - 2;
    const getMidpoint = (index: number) => (get(index) + get(index + 2)) / 2;
    const isClosed = get(0) === get(last) && get(1) === get(last + 1);
    if (isClosed) builder.moveTo(getMidpoint(0), getMidpoint(1));
    else builder.moveTo(get(0), get(1));
    for (let index = 2; index < last; index += 2) {
      builder.quadTo(get(index), get(index + 1), getMidpoint(index), getMidpoint(index + 1));
    }
    if (isClosed) builder.quadTo(get(0), get(1), getMidpoint(0), getMidpoint(1));
    else builder.lineTo(get(last), get(last + 1));
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Draws labelled isolines and contours. */
export class IsolinePainter {
  private readonly paths = new LRUCache<Isoline, SkPath>({
    max: MAX_PATH_COUNT,
    dispose: (path) => path.dispose(),
  });
  private readonly casing = createStrokePaint(`${CASING_COLOR}D9`, 1);
  private readonly line = createStrokePaint(CASING_COLOR, 1);
  private readonly labelBackground = createFillPaint(CASING_COLOR);
  private readonly labelFill = createFillPaint(CASING_COLOR);
  private readonly font;

  constructor(typefaces: Typefaces) {
    this.font = Skia.Font(typefaces.bold, 11.5);
  }

  draw(canvas: SkCanvas, viewport: Viewport, patches: IsolinePatch[], style: ProductStyle, opacity: number) {
    const widthPt = LINE_WIDTHS_PT[style.isContinuous ? 'field' : 'threshold'];
    // A thin line looks fainter than a fill of the same opacity.
    drawWithOpacity(canvas, Math.sqrt(opacity), () => {
      for (const patch of patches) this.drawPatch(canvas, patch, this.casing, widthPt + CASING_WIDTH_PT);
      for (const patch of patches) this.drawPatch(canvas, patch, this.line, widthPt, style);
    });
    const { font, labelFill, labelBackground } = this;
    for (const label of placeLabels(patches, viewport)) {
      const text = formatLevel(label.level);
      const [width, height] = [measureLabelWidth(text, font) + 9, LABEL_HEIGHT_PT];
      const rect = { x: label.x - width / 2, y: label.y - height / 2, width, height };
      canvas.drawRRect({ rect, rx: height / 2, ry: height / 2 }, labelBackground);
      labelFill.setColor(Skia.Color(getLevelColor(label.level, style)));
      drawLabel(canvas, text, label, { font, fill: labelFill, halo: labelBackground });
    }
  }

  dispose(): void {
    this.paths.clear();
    [this.casing, this.line, this.labelBackground, this.labelFill, this.font].forEach((item) =>
      item.dispose(),
    );
  }

  /** With `style`, each level has its own colour. */
  private drawPatch(
    canvas: SkCanvas,
    patch: IsolinePatch,
    paint: SkPaint,
    widthPt: number,
    style?: ProductStyle,
  ) {
    const { rect } = patch.source;
    const scale = rect.width / TILE_SIZE;
    canvas.save();
    canvas.clipRect(patch.clip, ClipOp.Intersect, false);
    canvas.translate(rect.x, rect.y);
    canvas.scale(scale, scale);
    paint.setStrokeWidth(widthPt / scale);
    for (const isoline of patch.isolines) {
      const path = this.paths.get(isoline) ?? createPath(isoline);
      this.paths.set(isoline, path);
      if (style) paint.setColor(Skia.Color(getLevelColor(isoline.level, style)));
      canvas.drawPath(path, paint);
    }
    canvas.restore();
  }
}
