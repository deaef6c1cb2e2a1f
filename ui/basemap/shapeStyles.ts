import type { ShapeLayer } from '@/core/basemap/tile';

import type { MapColors } from './mapColors';

/** Changes linearly from `from` to `to` across `zooms`, and is constant outside them. */
export interface ZoomRamp {
  zooms: [number, number];
  from: number;
  to: number;
}

export interface ShapeStyle {
  layer: ShapeLayer;
  color: keyof MapColors;
  opacity: ZoomRamp;
  /** Stroke width in points. Without it the shape is filled. */
  width?: ZoomRamp;
}

export function evaluateRamp({ zooms: [startZoom, endZoom], from, to }: ZoomRamp, zoom: number): number {
  const progress = Math.max(0, Math.min(1, (zoom - startZoom) / (endZoom - startZoom)));
  return from + (to - from) * progress;
}

function createRamp(startZoom: number, from: number, endZoom: number, to: number): ZoomRamp {
  return { zooms: [startZoom, endZoom], from, to };
}

const OPAQUE = createRamp(0, 1, 1, 1);

/** Under the radar, from bottom to top. Urban outlines are too coarse to show at street level. */
export const GROUND_STYLES: ShapeStyle[] = [
  { layer: 'land', color: 'land', opacity: OPAQUE },
  { layer: 'urban', color: 'urban', opacity: createRamp(9, 1, 11, 0) },
  { layer: 'river', color: 'river', opacity: OPAQUE, width: createRamp(4.5, 0.6, 7.5, 1.2) },
];

const CASING_WIDTH_PT = 1.6;

function createLine(layer: ShapeLayer, color: keyof MapColors, opacity: ZoomRamp, width: ZoomRamp) {
  return { layer, color, opacity, width };
}

const HIGHWAY_STYLES = [
  createLine('secondary', 'road', createRamp(7.5, 0.1, 12, 0.55), createRamp(8, 0.5, 14, 2)),
  createLine('primary', 'road', createRamp(6.5, 0.14, 12, 0.65), createRamp(7, 0.6, 14, 2.4)),
  createLine('motorway', 'road', createRamp(4.5, 0.16, 11, 0.78), createRamp(5, 0.6, 14, 2.8)),
];

/** At storm scale, a casing keeps the highways legible over bright echoes. */
function createCasing({ layer, width }: Required<ShapeStyle>): ShapeStyle {
  return createLine(layer, 'halo', createRamp(9, 0, 11, 0.5), {
    ...width,
    from: width.from + CASING_WIDTH_PT,
    to: width.to + CASING_WIDTH_PT,
  });
}

const TRANSPORTATION_ROAD_STYLES = [
  createLine('local', 'road', createRamp(7.5, 0.2, 11, 0.55), createRamp(8, 0.6, 14, 2)),
  createLine('secondary', 'road', createRamp(7.5, 0.35, 11, 0.75), createRamp(8, 0.8, 14, 2.6)),
  createLine('primary', 'road', createRamp(7.5, 0.5, 11, 0.85), createRamp(8, 1.1, 14, 3.2)),
  createLine('motorway', 'road', createRamp(7.5, 0.7, 11, 0.95), createRamp(8, 1.6, 14, 4.2)),
];

/** The roads of the online tiles, which are stronger than the bundled ones that they replace. */
export const TRANSPORTATION_STYLES = [
  ...TRANSPORTATION_ROAD_STYLES.map(createCasing),
  ...TRANSPORTATION_ROAD_STYLES,
];

export function isRoadStyle({ layer }: ShapeStyle): boolean {
  return TRANSPORTATION_ROAD_STYLES.some((style) => style.layer === layer);
}

/** Over the radar, from bottom to top. The land's outline keeps the coast visible under a hurricane. */
export const LINE_STYLES: ShapeStyle[] = [
  createLine('land', 'coast', createRamp(5.5, 0.75, 7.5, 0.32), createRamp(3, 0.8, 10, 1)),
  createLine('county', 'county', createRamp(5.5, 0.12, 9, 0.36), createRamp(6, 0.5, 11, 1)),
  createLine('state', 'border', createRamp(3, 0.3, 7, 0.65), createRamp(3, 0.6, 9, 1.6)),
  createLine('country', 'border', createRamp(3, 0.5, 7, 0.8), createRamp(3, 0.8, 9, 2)),
  createLine('local', 'road', createRamp(8.5, 0.1, 12, 0.4), createRamp(9, 0.5, 14, 1.6)),
  ...HIGHWAY_STYLES.map(createCasing),
  ...HIGHWAY_STYLES,
];
