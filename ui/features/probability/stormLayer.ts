import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import { router } from 'expo-router';
import RBush, { type BBox } from 'rbush';

import { findStormAt, getPercent, PROBABILITY_STOPS } from '@/core/features/storms';
import { type Point, projectPosition, unprojectPoint, type Viewport } from '@/core/geo/mercator';
import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { selectHazard } from '@/state/features/options';
import { selectDisplayedStorms, type Storm } from '@/state/features/probabilities';
import { selectLayerOpacity } from '@/state/layers';
import type { RootState } from '@/state/store';

import { createFillPaint, createStrokePaint, measureLabelWidth } from '../../map/drawing';
import { isWithinOverscan, type MapLayer, type MapLayerContext } from '../../map/mapLayer';
import { CASING_COLOR, drawPolygon, drawWithOpacity, findNearestMark } from '../mapDrawing';

const LABEL = { width: 42, height: 20, fontSize: 12.5, gap: 3 };
const TAP_RADIUS_PT = 22;
// Zoomed out, a label is larger than its storm, so only a notable probability gets one.
const ALL_LABELS_ZOOM = 7;
const NOTABLE_PERCENT = 20;

const selectInput = (state: RootState) => ({
  storms: selectDisplayedStorms(state),
  hazard: selectHazard(state),
  opacity: selectLayerOpacity(state, 'probability'),
});

type Input = ReturnType<typeof selectInput>;

/** The position is the centre of the label, above the outline's northernmost corner. */
interface StormMark extends Point {
  storm: Storm;
  percent: number | null;
  outline: Point[];
}

/** Returns the storms near the viewport, most probable last. */
function getMarks(viewport: Viewport, { storms, hazard }: Input): StormMark[] {
  const marks = storms.flatMap((storm) => {
    const outline = (storm.geometry.coordinates[0] ?? []).map(([lon, lat]) =>
      projectPosition(viewport, { lat, lon }),
    );
    if (!outline.some((point) => isWithinOverscan(point, viewport))) return [];
    const top = outline.reduce((highest, point) => (point.y < highest.y ? point : highest));
    return [
      {
        storm,
        outline,
        percent: getPercent(storm, hazard),
        x: top.x,
        y: top.y - LABEL.height / 2 - LABEL.gap,
      },
    ];
  });
  return marks.sort((first, second) => (first.percent ?? 0) - (second.percent ?? 0));
}

function selectLabelledMarks(marks: readonly StormMark[], zoom: number): StormMark[] {
  const occupied = new RBush<BBox>();
  return [...marks].reverse().filter(({ x, y, percent }) => {
    const box = { minX: x, minY: y, maxX: x + LABEL.width, maxY: y + LABEL.height };
    const isNotable = percent !== null && (zoom >= ALL_LABELS_ZOOM || percent >= NOTABLE_PERCENT);
    if (!isNotable || occupied.collides(box)) return false;
    occupied.insert(box);
    return true;
  });
}

const getMarkColor = ({ percent }: StormMark) =>
  Skia.Color(formatColor(getScaleColor(PROBABILITY_STOPS, percent ?? 0)));

export function createStormLayer({ typefaces }: MapLayerContext): MapLayer<Input> {
  const font = Skia.Font(typefaces.bold, LABEL.fontSize);
  const [casing, line] = [createStrokePaint(CASING_COLOR, 1), createStrokePaint(CASING_COLOR, 1)];
  const [labelFill, labelText] = [createFillPaint(CASING_COLOR), createFillPaint(CASING_COLOR)];

  function drawOutline(canvas: SkCanvas, mark: StormMark, zoom: number) {
    const widthPt = (1.6 + 0.016 * (mark.percent ?? 0)) * (zoom < ALL_LABELS_ZOOM ? 0.65 : 1);
    line.setColor(getMarkColor(mark));
    line.setStrokeWidth(widthPt);
    casing.setStrokeWidth(widthPt + 2.4);
    drawPolygon(canvas, mark.outline, [casing, line]);
  }

  function drawPercent(canvas: SkCanvas, mark: StormMark) {
    const text = `${mark.percent}%`;
    const textWidth = measureLabelWidth(text, font);
    const width = textWidth + 12;
    const rect = { x: mark.x - width / 2, y: mark.y - LABEL.height / 2, width, height: LABEL.height };
    const pill = { rect, rx: LABEL.height / 2, ry: LABEL.height / 2 };
    labelFill.setColor(getMarkColor(mark));
    casing.setStrokeWidth(2.4);
    for (const paint of [casing, labelFill]) canvas.drawRRect(pill, paint);
    canvas.drawText(text, mark.x - textWidth / 2, mark.y + LABEL.fontSize * 0.35, labelText, font);
  }

  return {
    selectInput,
    draw(canvas, viewport, input) {
      const marks = getMarks(viewport, input);
      if (marks.length === 0) return;
      drawWithOpacity(canvas, input.opacity, () => {
        for (const mark of marks) drawOutline(canvas, mark, viewport.zoom);
        for (const mark of selectLabelledMarks(marks, viewport.zoom)) drawPercent(canvas, mark);
      });
    },
    handleTap(point, viewport, input) {
      const storm =
        findStormAt(input.storms, unprojectPoint(viewport, point)) ??
        findNearestMark(getMarks(viewport, input), point, TAP_RADIUS_PT)?.storm;
      if (storm) router.push({ pathname: '/features/storm', params: { id: storm.id } });
      return storm !== undefined;
    },
    dispose: () => [font, casing, line, labelFill, labelText].forEach((resource) => resource.dispose()),
  };
}
