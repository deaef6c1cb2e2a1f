import {
  PaintStyle,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPicture,
  type SkRect,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { Point } from '@/core/geo/mercator';

export function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(color: string, width: number): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

export interface LabelStyle {
  font: SkFont;
  fill: SkPaint;
  halo: SkPaint;
}

export function measureLabelWidth(text: string, font: SkFont): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** Draws `text` with a halo, centred on `center`. */
export function drawLabel(
  canvas: SkCanvas,
  text: string,
  center: Point,
  { font, fill, halo }: LabelStyle,
): void {
  const x = center.x - measureLabelWidth(text, font) / 2;
  const baselineY = center.y + font.getSize() * 0.35;
  canvas.drawText(text, x, baselineY, halo, font);
  canvas.drawText(text, x, baselineY, fill, font);
}

/** The caller disposes the picture. It keeps its own references to the paths and images that it draws. */
export function recordPicture(bounds: SkRect, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
