import type { Insets } from '../geo/camera';
import { getWorldSize, type Viewport } from '../geo/mercator';

/** The image's centre lies on a grid of this spacing. */
export const CENTER_GRID_PT = 64;

/**
 * The part of `viewport` that `insets` leave free. Its centre is snapped to a grid, because the locate button
 * and a saved location centre the map on a position that the image must not reveal.
 */
export function getSharedViewport(viewport: Viewport, { top, right, bottom, left }: Insets): Viewport {
  const worldSize = getWorldSize(viewport.zoom);
  const snapCoordinate = (coordinate: number, offsetPt: number) =>
    (Math.round((coordinate * worldSize + offsetPt) / CENTER_GRID_PT) * CENTER_GRID_PT) / worldSize;
  return {
    x: snapCoordinate(viewport.x, (left - right) / 2),
    y: snapCoordinate(viewport.y, (top - bottom) / 2),
    zoom: viewport.zoom,
    width: Math.round(viewport.width - left - right),
    height: Math.round(viewport.height - top - bottom),
  };
}
