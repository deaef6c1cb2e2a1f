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
/** Labels gather near the middle of the part of the map that the panel leaves clear. */
const ANCHOR_HEIGHT_FRACTION = 0.42;
const INSET_PT = 3;

export interface ReportMark extends Point, BBox {
  report: StormReport;
  radiusPt: number;
  magnitude: string;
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

function createReportMarks(viewport: Viewport, { reports, units }: MarkInput): ReportMark[] {
  const radiusPt = viewport.zoom < FULL_SIZE_ZOOM ? 7 : 10;
  return reports.flatMap((report) => {
    const point = projectPosition(viewport, report);
    if (!isWithinOverscan(point, viewport)) return [];
    const magnitude = viewport.zoom < MAGNITUDE_MIN_ZOOM ? '' : formatMagnitudeText(report, units);
    const box = createBox(point, Math.max(2 * radiusPt, magnitude.length * CHARACTER_WIDTH_PT), 2 * radiusPt);
    return { ...box, maxY: box.maxY + (magnitude ? MARK_FONT_SIZE + 2 : 0), report, radiusPt, magnitude };
  });
}

function createAreaLabels(viewport: Viewport, { discussions, riskAreas }: MarkInput): AreaLabel[] {
  const anchor = { x: viewport.width / 2, y: viewport.height * ANCHOR_HEIGHT_FRACTION };
  const labels = [
    ...discussions.map(({ id, geometry, properties }) => ({
      text: formatDiscussionLabel(properties),
      color: getDiscussionStyle(properties).color,
      area: geometry.coordinates,
      discussionId: id,
    })),
    ...riskAreas
      .filter((level) => !level.hatching)
      .map(({ shortName, color, area }) => ({ text: shortName, color, area }))
      .reverse(),
  ];
  return labels.flatMap((label) => {
    const point = findNearestOutlinePoint(projectArea(label.area, viewport), anchor);
    if (!point || !isWithinOverscan(point, viewport)) return [];
    return { ...label, ...createBox(point, label.text.length * CHARACTER_WIDTH_PT + 16, LABEL_HEIGHT_PT) };
  });
}

/** Leaves out each mark that would overlap a more important one. */
export function placeMarks(viewport: Viewport, input: MarkInput) {
  const index = new RBush<BBox>();
  const reserveBox = (box: BBox) => !index.collides(box) && index.insert(box);
  const reports = createReportMarks(viewport, input).filter(reserveBox);
  return { reports, labels: createAreaLabels(viewport, input).filter(reserveBox) };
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
  getBoxes(viewport, input) {
    const { reports, labels } = placeMarks(viewport, input);
    return [...reports, ...labels];
  },
};
