import RBush, { type BBox } from 'rbush';

import { createBox, isInViewport } from '../basemap/placement';
import type { LatLon } from '../geo/greatCircle';
import { type Point, projectPosition, type Size, type Viewport } from '../geo/mercator';
import { formatSiteId } from './sites';

const PILL_HEIGHT_PT = 20;
const PILL_PADDING_PT = 7;
const PILL_GAP_PT = 3;
const DOT_SIZE: Size = { width: 7, height: 7 };
const RING_SIZE: Size = { width: 12, height: 12 };
/** Dots are dense and lie over warnings, which take taps too, so their targets are smaller. */
const TAP_RADIUS_PT = { pill: 26, dot: 16, ring: 0 };

export interface Marker extends LatLon {
  id: string;
  isSelected: boolean;
  minZoom: number;
  /** From this zoom the marker is a pill that shows `id`. */
  labelMinZoom: number;
}

export interface PlacedMarker {
  marker: Marker;
  shape: 'pill' | 'dot' | 'ring';
  center: Point;
  box: BBox;
}

interface MarkerOptions {
  measureText(text: string): number;
  /** Markers are also placed this far outside the viewport. */
  marginPt: number;
}

/** Earlier markers win. A pill without room becomes a dot, and a covered dot waits for a higher zoom. */
export function placeMarkers(
  markers: readonly Marker[],
  viewport: Viewport,
  { measureText, marginPt }: MarkerOptions,
): PlacedMarker[] {
  const index = new RBush<BBox>();
  const placed: PlacedMarker[] = [];
  function placeShape(marker: Marker, center: Point, shape: PlacedMarker['shape'], size: Size): boolean {
    if (index.collides(createBox(center, size, shape === 'pill' ? PILL_GAP_PT : 0))) return false;
    const box = createBox(center, size);
    index.insert(box);
    placed.push({ marker, shape, center, box });
    return true;
  }
  for (const marker of markers) {
    const center = projectPosition(viewport, marker);
    if (viewport.zoom < marker.minZoom || !isInViewport(center, viewport, marginPt)) continue;
    if (viewport.zoom >= marker.labelMinZoom) {
      const size = {
        width: measureText(formatSiteId(marker.id)) + 2 * PILL_PADDING_PT,
        height: PILL_HEIGHT_PT,
      };
      if (placeShape(marker, center, 'pill', size)) continue;
    }
    if (marker.isSelected) placeShape(marker, center, 'ring', RING_SIZE);
    else placeShape(marker, center, 'dot', DOT_SIZE);
  }
  return placed;
}

export function findTappedMarker(placed: readonly PlacedMarker[], point: Point): Marker | undefined {
  return placed
    .map(({ marker, shape, center }) => ({
      marker,
      shape,
      distancePt: Math.hypot(center.x - point.x, center.y - point.y),
    }))
    .filter(({ shape, distancePt }) => distancePt < TAP_RADIUS_PT[shape])
    .sort((first, second) => first.distancePt - second.distancePt)[0]?.marker;
}
