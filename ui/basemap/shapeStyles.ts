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

/** Over the radar, from bottom to top. The land's outline keeps the coast visible under a hurricane. */
export const LINE_STYLES: ShapeStyle[] = [
  {
    layer: 'land',
    color: 'coast',
    opacity: createRamp(3, 0.35, 8, 0.45),
    width: createRamp(3, 0.5, 10, 0.9),
  },
  {
    layer: 'county',
    color: 'county',
    opacity: createRamp(5.5, 0.12, 9, 0.34),
    width: createRamp(6, 0.5, 11, 1),
  },
  {
    layer: 'state',
    color: 'border',
    opacity: createRamp(3, 0.3, 7, 0.65),
    width: createRamp(3, 0.6, 9, 1.6),
  },
  { layer: 'country', color: 'border', opacity: createRamp(3, 0.5, 7, 0.8), width: createRamp(3, 0.8, 9, 2) },
  {
    layer: 'local',
    color: 'road',
    opacity: createRamp(8.5, 0.1, 12, 0.35),
    width: createRamp(9, 0.5, 14, 1.6),
  },
  {
    layer: 'secondary',
    color: 'road',
    opacity: createRamp(7.5, 0.1, 12, 0.45),
    width: createRamp(8, 0.5, 14, 2),
  },
  {
    layer: 'primary',
    color: 'road',
    opacity: createRamp(6.5, 0.14, 12, 0.55),
    width: createRamp(7, 0.6, 14, 2.4),
  },
  {
    layer: 'motorway',
    color: 'road',
    opacity: createRamp(4.5, 0.16, 10, 0.66),
    width: createRamp(5, 0.6, 14, 2.8),
  },
];
