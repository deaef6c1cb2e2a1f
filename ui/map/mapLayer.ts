import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point, Viewport } from '@/core/geo/mercator';
import type { Typefaces } from '@/services/typefaces';
import type { Services } from '@/services/types';
import type { AppStore, RootState } from '@/state/store';

/** Layers draw this far beyond each edge of the viewport, so that a pan reveals a finished map. */
export const OVERSCAN_PT = 220;

export interface MapLayerContext {
  store: AppStore;
  services: Services;
  typefaces: Typefaces;
  /** Draws this layer again. Call it when an image or a tile has finished loading. */
  redraw: () => void;
}

/** One stratum of the map. It lives outside React, so that drawing it commits nothing. */
export interface MapLayer<Input = unknown> {
  /** The layer is drawn again when this changes by shallow comparison, and when the camera settles. */
  selectInput(state: RootState): Input;
  /** Draws in screen points of `viewport`. The result is a picture, which is transformed during a gesture. */
  draw(canvas: SkCanvas, viewport: Viewport, input: Input): void;
  /** Returns true when the layer has used the tap. The top layer is asked first. */
  handleTap?(point: Point, viewport: Viewport, input: Input): boolean;
  dispose?(): void;
}

export type MapLayerFactory = (context: MapLayerContext) => MapLayer;

export function isWithinOverscan({ x, y }: Point, { width, height }: Viewport): boolean {
  return x >= -OVERSCAN_PT && x <= width + OVERSCAN_PT && y >= -OVERSCAN_PT && y <= height + OVERSCAN_PT;
}
