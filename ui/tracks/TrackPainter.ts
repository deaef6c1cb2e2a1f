import { type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import type { Point } from '@/core/geo/mercator';
import { getHailLevel, isSevere } from '@/core/tracks/cells';
import type { Typefaces } from '@/services/typefaces';

import { CASING_COLOR, drawPolygon } from '../features/mapDrawing';
import { createFillPaint, createStrokePaint, drawLabel, type LabelStyle } from '../map/drawing';
import { type CellMark, getCellIdCenter } from './cellMarks';

const WHITE = '#FFFFFF';
const TVS_COLOR = '#FF3B3B';
const HAIL_COLOR = '#3DF57A';
const TICK_HALF_LENGTH_PT = 4;
/** Closer ticks would merge into a bar. */
const MIN_TICK_SPACING_PT = 6;
const RING_RADIUS_PT = 10;
/** From this zoom, a filled TVS symbol would hide the gates of the velocity couplet that it marks. */
const OPEN_TVS_ZOOM = 10;

/** A negative `radiusPt` points the triangle down. */
function getTriangle({ x, y }: Point, radiusPt: number): Point[] {
  const [halfWidth, baseY] = [radiusPt * 0.9, y + radiusPt * 0.6];
  return [
    { x, y: y - radiusPt },
    { x: x + halfWidth, y: baseY },
    { x: x - halfWidth, y: baseY },
  ];
}

/** Strokes a line from `start` through `points`, with a tick across each of them. */
function drawTickedLine(canvas: SkCanvas, start: Point, points: Point[], paints: SkPaint[]): void {
  for (const paint of paints) {
    points.forEach(({ x, y }, index) => {
      const previous = points[index - 1] ?? start;
      canvas.drawLine(previous.x, previous.y, x, y, paint);
      const lengthPt = Math.hypot(x - previous.x, y - previous.y);
      if (lengthPt < MIN_TICK_SPACING_PT) return;
      const tickX = ((previous.y - y) / lengthPt) * TICK_HALF_LENGTH_PT;
      const tickY = ((x - previous.x) / lengthPt) * TICK_HALF_LENGTH_PT;
      canvas.drawLine(x - tickX, y - tickY, x + tickX, y + tickY, paint);
    });
  }
}

export class TrackPainter {
  private readonly paints = {
    casing: createStrokePaint(`${CASING_COLOR}CC`, 4.2),
    line: createStrokePaint(WHITE, 1.8),
    thinCasing: createStrokePaint(`${CASING_COLOR}99`, 2.8),
    thinLine: createStrokePaint(`${WHITE}E6`, 1.1),
    dark: createFillPaint(`${CASING_COLOR}CC`),
    white: createFillPaint(WHITE),
    hail: createFillPaint(HAIL_COLOR),
    hailLine: createStrokePaint(HAIL_COLOR, 1.6),
    tvs: createFillPaint(TVS_COLOR),
    tvsLine: createStrokePaint(TVS_COLOR, 2),
    tvsEdge: createStrokePaint(WHITE, 4),
    tvsCasing: createStrokePaint(`${CASING_COLOR}CC`, 6),
    halo: createStrokePaint(`${CASING_COLOR}E6`, 3),
  };
  private readonly label: LabelStyle;

  constructor(typefaces: Typefaces) {
    this.label = { font: Skia.Font(typefaces.bold, 10.5), fill: this.paints.white, halo: this.paints.halo };
  }

  drawTrack(canvas: SkCanvas, mark: CellMark): void {
    const { casing, line, thinCasing, thinLine } = this.paints;
    for (const point of mark.past) this.drawDot(canvas, point, 1.1);
    drawTickedLine(
      canvas,
      mark,
      mark.forecast,
      isSevere(mark.cell) ? [casing, line] : [thinCasing, thinLine],
    );
  }

  drawSymbols(canvas: SkCanvas, mark: CellMark, zoom: number): void {
    const { casing, line, dark, hail, hailLine, tvs, tvsLine, tvsEdge, tvsCasing } = this.paints;
    const hailLevel = getHailLevel(mark.cell);
    if (hailLevel === 'severe') drawPolygon(canvas, getTriangle(mark, 7), [casing, hail, hailLine]);
    else if (hailLevel === 'likely') drawPolygon(canvas, getTriangle(mark, 5.5), [casing, dark, hailLine]);
    else this.drawDot(canvas, mark, 3);
    for (const { x, y } of mark.mesocyclones) {
      for (const paint of [casing, line]) canvas.drawCircle(x, y, RING_RADIUS_PT, paint);
    }
    for (const point of mark.vortices) {
      if (zoom < OPEN_TVS_ZOOM) drawPolygon(canvas, getTriangle(point, -9), [casing, tvs, line]);
      else drawPolygon(canvas, getTriangle(point, -26), [tvsCasing, tvsEdge, tvsLine]);
    }
  }

  drawCellId(canvas: SkCanvas, mark: CellMark): void {
    drawLabel(canvas, mark.cell.cellId, getCellIdCenter(mark), this.label);
  }

  dispose(): void {
    [...Object.values(this.paints), this.label.font].forEach((resource) => resource.dispose());
  }

  private drawDot(canvas: SkCanvas, { x, y }: Point, radiusPt: number): void {
    canvas.drawCircle(x, y, radiusPt * 1.2 + 0.8, this.paints.dark);
    canvas.drawCircle(x, y, radiusPt, this.paints.white);
  }
}
