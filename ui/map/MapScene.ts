import type { SkPicture } from '@shopify/react-native-skia';

import type { Point, Viewport } from '@/core/geo/mercator';
import { type Unsubscribe, watchState } from '@/state/subscriptions';

import { recordPicture } from './drawing';
import { type MapLayer, type MapLayerContext, type MapLayerFactory, OVERSCAN_PT } from './mapLayer';

export interface SceneFrame {
  picture: SkPicture;
  /** The viewport that the picture was drawn for. */
  viewport: Viewport;
}

interface LayerEntry {
  layer: MapLayer;
  picture: SkPicture | null;
  unsubscribe: Unsubscribe;
}

/** Records each layer into a picture, and records again only the layers whose input has changed. */
export class MapScene {
  private readonly entries: LayerEntry[];
  private viewport: Viewport | null = null;
  private frameRequest: number | null = null;
  private isDisposed = false;

  constructor(
    factories: readonly MapLayerFactory[],
    private readonly context: Omit<MapLayerContext, 'redraw'>,
    private readonly onFrame: (frame: SceneFrame) => void,
  ) {
    this.entries = factories.map((createLayer) => {
      const redraw = () => this.invalidate(entry);
      const layer = createLayer({ ...context, redraw });
      const entry: LayerEntry = { layer, picture: null, unsubscribe: () => {} };
      entry.unsubscribe = watchState(context.store, (state) => layer.selectInput(state), redraw);
      return entry;
    });
  }

  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
    this.entries.forEach((entry) => this.invalidate(entry));
  }

  handleTap(point: Point, viewport: Viewport): boolean {
    const state = this.context.store.getState();
    const topEntry = this.entries.findLast(({ layer }) =>
      layer.handleTap?.(point, viewport, layer.selectInput(state)),
    );
    return topEntry !== undefined;
  }

  dispose(): void {
    this.isDisposed = true;
    if (this.frameRequest !== null) cancelAnimationFrame(this.frameRequest);
    for (const { layer, picture, unsubscribe } of this.entries) {
      unsubscribe();
      picture?.dispose();
      layer.dispose?.();
    }
  }

  private invalidate(entry: LayerEntry): void {
    if (this.isDisposed) return;
    entry.picture?.dispose();
    entry.picture = null;
    this.frameRequest ??= requestAnimationFrame(() => this.render());
  }

  private render(): void {
    this.frameRequest = null;
    const { viewport } = this;
    if (!viewport) return;
    const state = this.context.store.getState();
    const bounds = {
      x: -OVERSCAN_PT,
      y: -OVERSCAN_PT,
      width: viewport.width + 2 * OVERSCAN_PT,
      height: viewport.height + 2 * OVERSCAN_PT,
    };
    const picture = recordPicture(bounds, (sceneCanvas) => {
      for (const entry of this.entries) {
        const { layer } = entry;
        entry.picture ??= recordPicture(bounds, (canvas) =>
          layer.draw(canvas, viewport, layer.selectInput(state)),
        );
        sceneCanvas.drawPicture(entry.picture);
      }
    });
    this.onFrame({ picture, viewport });
  }
}
