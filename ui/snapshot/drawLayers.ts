import type { SkCanvas } from '@shopify/react-native-skia';

import type { Viewport } from '@/core/geo/mercator';
import type { RootState } from '@/state/store';

import { connectTileCache } from '../basemap/TileCache';
import type { MapLayerContext, MapLayerFactory } from '../map/mapLayer';

export type LayerDependencies = Pick<MapLayerContext, 'store' | 'services' | 'typefaces'>;

/** A layer context for drawing once, without a view. Resolves when the base map can be read. */
export async function createOffscreenContext(dependencies: LayerDependencies): Promise<MapLayerContext> {
  const context = { ...dependencies, redraw: () => {} };
  await connectTileCache(context).opened;
  return context;
}

/** Draws each layer once, from bottom to top, with the input that it selects from `state`. */
export function drawLayers(
  canvas: SkCanvas,
  factories: readonly MapLayerFactory[],
  viewport: Viewport,
  context: MapLayerContext,
  state: RootState = context.store.getState(),
): void {
  for (const createLayer of factories) {
    const layer = createLayer(context);
    layer.draw(canvas, viewport, layer.selectInput(state));
    layer.dispose?.();
  }
}
