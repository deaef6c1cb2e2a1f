import { type SkCanvas, Skia, type SkPath } from '@shopify/react-native-skia';

import {
  REPORT_SYMBOLS,
  type ReportType,
  SYMBOL_BOX_SIZE,
  SYMBOL_STROKE_COLOR,
  SYMBOL_STROKE_WIDTH,
} from '@/core/text/stormReports';
import type { Typefaces } from '@/services/typefaces';

import { CASING_COLOR } from '../features/mapDrawing';
import { createFillPaint, createStrokePaint, drawLabel, type LabelStyle } from '../map/drawing';
import { type AreaLabel, MARK_FONT_SIZE, type ReportMark } from './marks';

const CASING_WIDTH_PT = 1.5;
const GLYPH_FRACTION = 0.85;

export class MarkPainter {
  private readonly fill = createFillPaint(CASING_COLOR);
  private readonly casing = createFillPaint(CASING_COLOR);
  private readonly border = createStrokePaint(CASING_COLOR, 1.2);
  private readonly glyphStroke = createStrokePaint(SYMBOL_STROKE_COLOR, SYMBOL_STROKE_WIDTH);
  private readonly glyphs = new Map<ReportType, SkPath | null>();
  private readonly labelStyle: LabelStyle;

  constructor(typefaces: Typefaces) {
    const font = Skia.Font(typefaces.bold, MARK_FONT_SIZE);
    this.labelStyle = { font, fill: this.fill, halo: createStrokePaint(CASING_COLOR, 3) };
  }

  drawReport(canvas: SkCanvas, { x, y, radiusPt, magnitude, report }: ReportMark): void {
    this.fill.setColor(Skia.Color(REPORT_SYMBOLS[report.type].color));
    canvas.drawCircle(x, y, radiusPt + CASING_WIDTH_PT, this.casing);
    canvas.drawCircle(x, y, radiusPt, this.fill);
    if (magnitude) drawLabel(canvas, magnitude.text, magnitude, this.labelStyle);
    const glyph = this.getGlyph(report.type);
    if (!glyph) return;
    const sizePt = 2 * radiusPt * GLYPH_FRACTION;
    canvas.save();
    canvas.translate(x - sizePt / 2, y - sizePt / 2);
    canvas.scale(sizePt / SYMBOL_BOX_SIZE, sizePt / SYMBOL_BOX_SIZE);
    canvas.drawPath(glyph, this.glyphStroke);
    canvas.restore();
  }

  drawAreaLabel(canvas: SkCanvas, label: AreaLabel): void {
    const height = label.maxY - label.minY;
    const bounds = Skia.XYWHRect(label.minX, label.minY, label.maxX - label.minX, height);
    const pill = Skia.RRectXY(bounds, height / 2, height / 2);
    [this.fill, this.border].forEach((paint) => paint.setColor(Skia.Color(label.color)));
    [this.casing, this.border].forEach((paint) => canvas.drawRRect(pill, paint));
    drawLabel(canvas, label.text, label, this.labelStyle);
  }

  dispose(): void {
    const { font, halo } = this.labelStyle;
    const paints = [this.fill, this.casing, this.border, this.glyphStroke, halo];
    [font, ...paints, ...this.glyphs.values()].forEach((resource) => resource?.dispose());
  }

  private getGlyph(type: ReportType): SkPath | null {
    const glyph = this.glyphs.get(type) ?? Skia.Path.MakeFromSVGString(REPORT_SYMBOLS[type].path);
    this.glyphs.set(type, glyph);
    return glyph;
  }
}
