import { ClipOp, FillType, type SkCanvas, Skia, type SkPath } from '@shopify/react-native-skia';

import type { Viewport } from '@/core/geo/mercator';
import { type Area, projectArea } from '@/core/text/areas';
import type { RiskArea } from '@/core/text/outlooks';
import type { ColorScheme } from '@/theme/tokens';

import { CASING_COLOR, drawWithOpacity } from '../features/mapDrawing';
import { createFillPaint, createStrokePaint } from '../map/drawing';
import { OVERSCAN_PT } from '../map/mapLayer';

export type ColoredArea = Pick<RiskArea, 'area' | 'color' | 'hatching'>;

const FILL_OPACITIES = { dark: 0.2, light: 0.34 };
/** From this zoom, one level fills the screen and only has to tint it. */
const STORM_ZOOM = 7;
const STORM_ZOOM_OPACITY_FACTOR = 0.55;
const HATCH_COLORS = { dark: '#FFFFFF66', light: '#12233F73' };
const HATCH_SPACINGS_PT = { sparse: 18, dense: 9, crossed: 9 };
/** A band on the inner side of an outline shows which side the area is on. */
const INNER_BAND_WIDTH_PT = 7;

/** Runs `draw` with the canvas clipped to `area`. */
function drawWithinArea(
  canvas: SkCanvas,
  viewport: Viewport,
  area: Area,
  draw: (path: SkPath) => void,
): void {
  drawAreaPath(viewport, area, (path) => {
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, true);
    draw(path);
    canvas.restore();
  });
}

function drawAreaPath(viewport: Viewport, area: Area, draw: (path: SkPath) => void): void {
  const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
  projectArea(area, viewport).forEach((points) => builder.addPoly(points, true));
  const path = builder.detach();
  draw(path);
  [builder, path].forEach((resource) => resource.dispose());
}

function drawAreaFill(canvas: SkCanvas, viewport: Viewport, area: Area, color: string): void {
  const paint = createFillPaint(color);
  drawAreaPath(viewport, area, (path) => canvas.drawPath(path, paint));
  paint.dispose();
}

function drawAreaOutline(canvas: SkCanvas, viewport: Viewport, area: Area, color: string, widthPt: number) {
  const paints = [createStrokePaint(`${CASING_COLOR}B3`, widthPt + 1.8), createStrokePaint(color, widthPt)];
  drawAreaPath(viewport, area, (path) => paints.forEach((paint) => canvas.drawPath(path, paint)));
  paints.forEach((paint) => paint.dispose());
}

export function drawBandedOutline(canvas: SkCanvas, viewport: Viewport, area: Area, color: string): void {
  const paint = createStrokePaint(`${color}4D`, 2 * INNER_BAND_WIDTH_PT);
  drawWithinArea(canvas, viewport, area, (path) => canvas.drawPath(path, paint));
  paint.dispose();
  drawAreaOutline(canvas, viewport, area, color, 2);
}

function drawHatching(
  canvas: SkCanvas,
  viewport: Viewport,
  { area, hatching }: ColoredArea,
  color: string,
): void {
  if (!hatching) return;
  const paint = createStrokePaint(color, 1);
  const [top, bottom] = [-OVERSCAN_PT, viewport.height + OVERSCAN_PT];
  const run = bottom - top;
  drawWithinArea(canvas, viewport, area, () => {
    for (let x = -OVERSCAN_PT - run; x < viewport.width + OVERSCAN_PT; x += HATCH_SPACINGS_PT[hatching]) {
      canvas.drawLine(x, bottom, x + run, top, paint);
      if (hatching === 'crossed') canvas.drawLine(x, top, x + run, bottom, paint);
    }
  });
  paint.dispose();
}

/** The levels are faded together, so that each shows its own colour and not a mixture with those below. */
export function drawRiskFills(
  canvas: SkCanvas,
  viewport: Viewport,
  areas: ColoredArea[],
  mapStyle: ColorScheme,
) {
  const opacity = FILL_OPACITIES[mapStyle] * (viewport.zoom < STORM_ZOOM ? 1 : STORM_ZOOM_OPACITY_FACTOR);
  drawWithOpacity(canvas, opacity, () => {
    for (const { area, color, hatching } of areas) if (!hatching) drawAreaFill(canvas, viewport, area, color);
  });
  for (const level of areas) drawHatching(canvas, viewport, level, HATCH_COLORS[mapStyle]);
}

export function drawRiskOutlines(canvas: SkCanvas, viewport: Viewport, areas: ColoredArea[]): void {
  for (const { area, color, hatching } of areas)
    drawAreaOutline(canvas, viewport, area, color, hatching ? 1 : 1.8);
}
