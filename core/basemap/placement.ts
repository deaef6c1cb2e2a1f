import RBush, { type BBox } from 'rbush';

import { type Point, projectMercator, type Size, type Viewport } from '../geo/mercator';
import type { MapLabel } from './tile';

interface LabelRule {
  minZoom: number;
  maxZoom: number;
  /** Ranks the label as a town of this population. */
  priority: number;
}

const RULES: Record<Exclude<MapLabel['kind'], 'town'>, LabelRule> = {
  region: { minZoom: 4.5, maxZoom: 6.3, priority: 90_000 },
  interstate: { minZoom: 6.5, maxZoom: Infinity, priority: 15_000 },
  freeway: { minZoom: 7.5, maxZoom: Infinity, priority: 8000 },
  federal: { minZoom: 8.2, maxZoom: Infinity, priority: 900 },
  route: { minZoom: 9.5, maxZoom: Infinity, priority: 0 },
};

/** Free space around a label, which sets the density of the map. */
const LABEL_GAP_PT = 16;
const OBSTACLE_GAP_PT = 2;
const SAME_ROUTE_GAP_PT = 170;
/** A town's name moves off its centre, by one line at most, to clear a marker. */
const TOWN_OFFSETS_Y_PT = [0, -6, 6, -12, 12, -18, 18];

export interface PlacedLabel {
  label: MapLabel;
  /** Centre on the screen. */
  center: Point;
}

export interface PlacementOptions {
  measureLabel(label: MapLabel): Size;
  /** Screen areas that no label may touch. */
  obstacles: readonly BBox[];
  /** Labels are also placed this far outside the viewport. */
  marginPt: number;
}

export function createBox(center: Point, { width, height }: Size, gapPt = 0): BBox {
  const [halfWidth, halfHeight] = [width / 2 + gapPt, height / 2 + gapPt];
  return {
    minX: center.x - halfWidth,
    minY: center.y - halfHeight,
    maxX: center.x + halfWidth,
    maxY: center.y + halfHeight,
  };
}

export function isInViewport({ x, y }: Point, { width, height }: Size, marginPt: number): boolean {
  return x >= -marginPt && x <= width + marginPt && y >= -marginPt && y <= height + marginPt;
}

function isShownAtZoom({ kind, population }: MapLabel, zoom: number): boolean {
  if (kind === 'town') return zoom >= 8 || population >= 600_000 / 5.5 ** (zoom - 3);
  return zoom >= RULES[kind].minZoom && zoom < RULES[kind].maxZoom;
}

/** The fraction orders equal labels by position alone and without direction, so that a pan keeps them in place. */
function getPriority({ kind, population, x, y }: MapLabel): number {
  return (kind === 'town' ? population : RULES[kind].priority) + (((x + y) * 1e6) % 1);
}

function listCandidates(labels: readonly MapLabel[], viewport: Viewport, marginPt: number) {
  return labels
    .filter((label) => isShownAtZoom(label, viewport.zoom))
    .map((label) => ({ label, anchor: projectMercator(viewport, label), priority: getPriority(label) }))
    .filter(({ anchor }) => isInViewport(anchor, viewport, marginPt))
    .sort((first, second) => second.priority - first.priority);
}

function repeatsRoute(label: MapLabel, anchor: Point, placed: readonly PlacedLabel[]): boolean {
  return (
    label.kind !== 'town' &&
    placed.some(
      ({ label: other, center }) =>
        other.name === label.name &&
        other.kind === label.kind &&
        Math.hypot(center.x - anchor.x, center.y - anchor.y) < SAME_ROUTE_GAP_PT,
    )
  );
}

/** Keeps each label, in order of rank, that touches neither an obstacle nor a label already kept. */
export function placeLabels(
  labels: readonly MapLabel[],
  viewport: Viewport,
  { measureLabel, obstacles, marginPt }: PlacementOptions,
): PlacedLabel[] {
  const obstacleIndex = new RBush<BBox>().load(obstacles);
  const labelIndex = new RBush<BBox>();
  const placed: PlacedLabel[] = [];
  for (const { label, anchor } of listCandidates(labels, viewport, marginPt)) {
    // This test rejects most candidates before the costlier text measurement.
    if (labelIndex.collides(createBox(anchor, { width: 0, height: 0 }, LABEL_GAP_PT))) continue;
    if (repeatsRoute(label, anchor, placed)) continue;
    const size = measureLabel(label);
    const center = (label.kind === 'town' ? TOWN_OFFSETS_Y_PT : [0])
      .map((offsetY) => ({ x: anchor.x, y: anchor.y + offsetY }))
      .find((point) => !obstacleIndex.collides(createBox(point, size, OBSTACLE_GAP_PT)));
    if (!center || labelIndex.collides(createBox(center, size, LABEL_GAP_PT))) continue;
    labelIndex.insert(createBox(center, size));
    placed.push({ label, center });
  }
  return placed;
}
