import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import RBush, { type BBox } from 'rbush';

import type { Viewport } from '@/core/geo/mercator';

import { createFillPaint, createStrokePaint, measureLabelWidth } from '../../map/drawing';
import type { MapLayer, MapLayerContext } from '../../map/mapLayer';
import { CASING_COLOR, drawWithOpacity, findNearestMark } from '../mapDrawing';
import {
  DETAIL_ZOOM,
  getMarkColor,
  getStormMarks,
  openStorm,
  selectStormInput,
  type StormInput,
  type StormMark,
} from './stormMarks';

const LABEL = { maxWidth: 46, height: 20, padding: 6, gap: 3, fontSize: 12.5 };
const TAP_RADIUS_PT = 22;
/** The least probability that is labelled below DETAIL_ZOOM. */
const NOTABLE_PERCENT = 20;

/** Returns marks at the centres of labels that do not overlap. The higher probability has priority. */
function getLabels(viewport: Viewport, input: StormInput): StormMark[] {
  const occupied = new RBush<BBox>();
  const minPercent = viewport.zoom < DETAIL_ZOOM ? NOTABLE_PERCENT : 0;
  return getStormMarks(viewport, input)
    .reverse()
    .filter(({ x, y, percent }) => {
      const box = { minX: x, minY: y, maxX: x + LABEL.maxWidth, maxY: y + LABEL.height };
      if (percent === null || percent < minPercent || occupied.collides(box)) return false;
      occupied.insert(box);
      return true;
    })
    .map((mark) => ({ ...mark, y: mark.y - LABEL.gap - LABEL.height / 2 }));
}

/** Lies above strikes and stations, so that a storm stays readable and tappable when it is full of them. */
export function createStormLabelLayer({ typefaces }: MapLayerContext): MapLayer<StormInput> {
  const font = Skia.Font(typefaces.bold, LABEL.fontSize);
  const casing = createStrokePaint(CASING_COLOR, 2.4);
  const [fill, textFill] = [createFillPaint(CASING_COLOR), createFillPaint(CASING_COLOR)];

  function drawPercent(canvas: SkCanvas, mark: StormMark) {
    const text = `${mark.percent}%`;
    const width = measureLabelWidth(text, font) + 2 * LABEL.padding;
    const rect = { x: mark.x - width / 2, y: mark.y - LABEL.height / 2, width, height: LABEL.height };
    fill.setColor(getMarkColor(mark));
    for (const paint of [casing, fill])
      canvas.drawRRect({ rect, rx: LABEL.height / 2, ry: LABEL.height / 2 }, paint);
    canvas.drawText(text, rect.x + LABEL.padding, mark.y + LABEL.fontSize * 0.35, textFill, font);
  }

  return {
    selectInput: selectStormInput,
    draw(canvas, viewport, input) {
      if (input.storms.length === 0) return;
      drawWithOpacity(canvas, input.opacity, () =>
        getLabels(viewport, input).forEach((mark) => drawPercent(canvas, mark)),
      );
    },
    handleTap: (point, viewport, input) =>
      openStorm(findNearestMark(getLabels(viewport, input), point, TAP_RADIUS_PT)?.storm),
    dispose: () => [font, casing, fill, textFill].forEach((resource) => resource.dispose()),
  };
}
