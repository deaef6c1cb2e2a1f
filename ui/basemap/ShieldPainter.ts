import { type SkCanvas, type SkFont, Skia, type SkPaint, type SkPath } from '@shopify/react-native-skia';

import type { ShieldKind } from '@/core/basemap/tile';
import type { Point, Size } from '@/core/geo/mercator';

import { createFillPaint, createStrokePaint, measureLabelWidth } from '../map/drawing';
import type { MapColors } from './mapColors';

/** The outlines are centred on the origin in a square of this size, and stretch for longer numbers. */
const OUTLINE_SIZE_PT = 18;
const DIGIT_WIDTH_PT = 5.5;
const OUTLINES = {
  interstate: 'M-7-9Q-3.5-7.4 0-9Q3.5-7.4 7-9Q9.4-5.5 9-1Q8.4 6.5 0 9.5Q-8.4 6.5-9-1Q-9.4-5.5-7-9Z',
  federal:
    'M-6.5-8Q-3-6.6 0-8Q3-6.6 6.5-8L8.6-5.6Q7.4-3.5 8.6 1.5Q9 6.4 3.5 6.8Q1.2 7 0 8.6Q-1.2 7-3.5 6.8Q-9 6.4-8.6 1.5Q-7.4-3.5-8.6-5.6Z',
  route: 'M-4.5-7H4.5Q8.5-7 8.5-3V3Q8.5 7 4.5 7H-4.5Q-8.5 7-8.5 3V-3Q-8.5-7-4.5-7Z',
};
const INTERSTATE_CROWN = 'M-7-9Q-3.5-7.4 0-9Q3.5-7.4 7-9Q8.3-7 8.75-4.8H-8.75Q-8.3-7-7-9Z';

// Muted from the road sign's blue and red, because saturated colour is reserved for data and hazards.
const INTERSTATE_COLORS = { body: '#2B4C86', crown: '#A8505A', outline: '#E6ECF5', text: '#FFFFFF' };

interface ShieldDesign {
  shapes: [SkPath, SkPaint][];
  text: SkPaint;
  baselineY: number;
}

export function getShieldSize(routeNumber: string): Size {
  return {
    width: OUTLINE_SIZE_PT + Math.max(0, routeNumber.length - 2) * DIGIT_WIDTH_PT,
    height: OUTLINE_SIZE_PT,
  };
}

function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new Error(`Invalid SVG path: ${svgPath}`);
  return path;
}

function createInterstateDesign(): ShieldDesign {
  const outline = parsePath(OUTLINES.interstate);
  return {
    shapes: [
      [outline, createFillPaint(INTERSTATE_COLORS.body)],
      [parsePath(INTERSTATE_CROWN), createFillPaint(INTERSTATE_COLORS.crown)],
      [outline, createStrokePaint(INTERSTATE_COLORS.outline, 0.9)],
    ],
    text: createFillPaint(INTERSTATE_COLORS.text),
    baselineY: 4.2,
  };
}

function createPlainDesign(kind: 'federal' | 'route', colors: MapColors): ShieldDesign {
  const outline = parsePath(OUTLINES[kind]);
  return {
    shapes: [
      [outline, createFillPaint(colors.shield)],
      [outline, createStrokePaint(colors.shieldOutline, 0.8)],
    ],
    text: createFillPaint(colors.shieldText),
    baselineY: 3.3,
  };
}

export class ShieldPainter {
  private readonly designs: Record<ShieldKind, ShieldDesign>;

  constructor(
    private readonly font: SkFont,
    colors: MapColors,
  ) {
    this.designs = {
      interstate: createInterstateDesign(),
      freeway: createPlainDesign('route', colors),
      federal: createPlainDesign('federal', colors),
      route: createPlainDesign('route', colors),
    };
  }

  drawShield(canvas: SkCanvas, kind: ShieldKind, routeNumber: string, center: Point): void {
    const { shapes, text, baselineY } = this.designs[kind];
    canvas.save();
    canvas.translate(center.x, center.y);
    canvas.scale(getShieldSize(routeNumber).width / OUTLINE_SIZE_PT, 1);
    for (const [path, paint] of shapes) canvas.drawPath(path, paint);
    canvas.restore();
    const x = center.x - measureLabelWidth(routeNumber, this.font) / 2;
    canvas.drawText(routeNumber, x, center.y + baselineY, text, this.font);
  }
}
