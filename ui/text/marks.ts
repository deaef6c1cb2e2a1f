import { createSelector } from '@reduxjs/toolkit';
import RBush, { type BBox } from 'rbush';

import type { LatLon } from '@/core/geo/greatCircle';
import { type Point, projectPosition, unprojectPoint, type Viewport } from '@/core/geo/mercator';
import { type Area, findNearestOutlinePoint, isWithinArea, projectArea } from '@/core/text/areas';
import { formatMagnitudeText } from '@/core/text/stormReports';
import { selectUnits } from '@/state/settings';
import { selectDisplayedDiscussions } from '@/state/text/discussions';
import { selectRiskAreas } from '@/state/text/outlooks';
import { selectDisplayedReports, type StormReport } from '@/state/text/stormReports';

import type { ObstacleSource } from '../basemap/labelLayer';
import { isWithinOverscan } from '../map/mapLayer';
import { formatDiscussionLabel, getDiscussionStyle } from './discussion/discussionStyles';

export const MARK_FONT_SIZE = 11;
const CHARACTER_WIDTH_PT = 6.2;
const LABEL_HEIGHT_PT = 18;
const MAGNITUDE_MIN_ZOOM = 7;
const FULL_SIZE_ZOOM = 6.5;
const MAGNITUDE_OFFSET_PT = 8;
/** A label lies on its outline, nearest to the first of these fractions of the viewport that has room. */
const LABEL_ANCHORS = [
  { x: 0.5, y: 0.4 },
  { x: 0.8, y: 0.3 },
  { x: 0.2, y: 0.3 },
  { x: 0.8, y: 0.55 },
];
const INSET_PT = 3;

export interface ReportMark extends Point {
  report: StormReport;
  radiusPt: number;
  magnitude: (Point & { text: string }) | null;
}

export interface AreaLabel extends Point, BBox {
  text: string;
  color: string;
  area: Area;
  /** Undefined for a level of an outlook. */
  discussionId?: string;
}

export const selectMarkInput = createSelector(
  selectDisplayedReports,
  selectDisplayedDiscussions,
  selectRiskAreas,
  selectUnits,
  (reports, discussions, riskAreas, units) => ({ reports, discussions, riskAreas, units }),
);
export type MarkInput = ReturnType<typeof selectMarkInput>;

function createBox({ x, y }: Point, width: number, height: number): Point & BBox {
  return { x, y, minX: x - width / 2, maxX: x + width / 2, minY: y - height / 2, maxY: y + height / 2 };
}

/** Claims the box and returns true, unless it overlaps an earlier one. */
type ReserveBox = (box: BBox) => boolean;

/** Every symbol is placed before any magnitude, so that a magnitude never displaces a report. */
function placeReports(
  viewport: Viewport,
  { reports, units }: MarkInput,
  reserveBox: ReserveBox,
): ReportMark[] {
  const radiusPt = viewport.zoom < FULL_SIZE_ZOOM ? 7 : 10;
  const symbols = reports
    .map((report) => ({ report, ...projectPosition(viewport, report) }))
    .filter(
      (mark) => isWithinOverscan(mark, viewport) && reserveBox(createBox(mark, 2 * radiusPt, 2 * radiusPt)),
    );
  return symbols.map(({ report, x, y }) => {
    const text = viewport.zoom < MAGNITUDE_MIN_ZOOM ? '' : formatMagnitudeText(report, units);
    const center = { x, y: y + radiusPt + MAGNITUDE_OFFSET_PT };
    const box = createBox(center, text.length * CHARACTER_WIDTH_PT, MARK_FONT_SIZE);
    return { report, x, y, radiusPt, magnitude: text !== '' && reserveBox(box) ? { ...center, text } : null };
  });
}

function placeAreaLabels(viewport: Viewport, input: MarkInput, reserveBox: ReserveBox): AreaLabel[] {
  const labels = [
    ...input.discussions.map(({ id, geometry, properties }) => ({
      text: formatDiscussionLabel(properties),
      color: getDiscussionStyle(properties).color,
      area: geometry.coordinates,
      discussionId: id,
    })),
    ...input.riskAreas
      .filter((level) => !level.hatching)
      .map(({ shortName, color, area }) => ({ text: shortName, color, area }))
      .reverse(),
  ];
  return labels.flatMap((label) => {
    const rings = projectArea(label.area, viewport);
    for (const { x, y } of LABEL_ANCHORS) {
      const point = findNearestOutlinePoint(rings, { x: x * viewport.width, y: y * viewport.height });
      if (!point || !isWithinOverscan(point, viewport)) continue;
      const box = createBox(point, label.text.length * CHARACTER_WIDTH_PT + 16, LABEL_HEIGHT_PT);
      if (reserveBox(box)) return { ...label, ...box };
    }
    return [];
  });
}

/** Leaves out each mark that would overlap a more important one. */
export function placeMarks(viewport: Viewport, input: MarkInput) {
  const index = new RBush<BBox>();
  function reserveBox(box: BBox): boolean {
    const isFree = !index.collides(box);
    if (isFree) index.insert(box);
    return isFree;
  }
  const reports = placeReports(viewport, input, reserveBox);
  return { reports, labels: placeAreaLabels(viewport, input, reserveBox), boxes: index.all() };
}

/** A label lies on its outline. This is the position beside it that is inside the area. */
export function getLabelPosition(label: AreaLabel, viewport: Viewport): LatLon {
  const offsets = [-INSET_PT, INSET_PT];
  const positions = offsets.flatMap((offsetX) =>
    offsets.map((offsetY) => unprojectPoint(viewport, { x: label.x + offsetX, y: label.y + offsetY })),
  );
  return positions.find((position) => isWithinArea(label.area, position)) ?? unprojectPoint(viewport, label);
}

export const TEXT_MARK_OBSTACLES: ObstacleSource<MarkInput> = {
  selectInput: selectMarkInput,
  getBoxes: (viewport, input) => placeMarks(viewport, input).boxes,
};
