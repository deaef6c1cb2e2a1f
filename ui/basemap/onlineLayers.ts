import { BlendMode, ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { getImageryLevel, listImageryTiles, listRoadTiles } from '@/core/basemap/onlineTiles';
import { getTilePatches } from '@/core/grids/tiles';

import { type MapLayer, type MapLayerContext, type MapLayerFactory, OVERSCAN_PT } from '../map/mapLayer';
import { getOnlineTiles } from './onlineTiles';

/** Multiplies the imagery, so that green terrain is never mistaken for light rain. */
const IMAGERY_TINT = '#9EA1AD';

function createImageryLayer(context: MapLayerContext): MapLayer<boolean> {
  const { imagery } = getOnlineTiles(context);
  const request = imagery.openRequest();
  const unsubscribe = imagery.subscribe(context.redraw);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setColorFilter(Skia.ColorFilter.MakeBlend(Skia.Color(IMAGERY_TINT), BlendMode.Modulate));
  return {
    selectInput: (state) => imagery.isActive(state),
    draw(canvas, viewport, isActive) {
      request.setTiles(isActive ? listImageryTiles(viewport, OVERSCAN_PT) : []);
      if (!isActive) return;
      const level = getImageryLevel(viewport.zoom);
      const patches = getTilePatches(
        viewport,
        level,
        OVERSCAN_PT,
        (tile) => imagery.getTile(tile) !== undefined,
      );
      for (const { source, clip } of patches) {
        const image = imagery.getTile(source);
        if (!image) continue;
        const bounds = { x: 0, y: 0, width: image.width(), height: image.height() };
        canvas.save();
        canvas.clipRect(clip, ClipOp.Intersect, false);
        canvas.drawImageRectOptions(image, bounds, source.rect, FilterMode.Linear, MipmapMode.None, paint);
        canvas.restore();
      }
    },
    dispose() {
      request.close();
      unsubscribe();
      paint.dispose();
    },
  };
}

/** Only loads. The line and label layers draw the tiles, because these replace the bundled roads and shields. */
function createRoadLoadingLayer(context: MapLayerContext): MapLayer<boolean> {
  const { roads } = getOnlineTiles(context);
  const request = roads.openRequest();
  return {
    selectInput: (state) => roads.isActive(state),
    draw: (_canvas, viewport, isActive) => request.setTiles(isActive ? listRoadTiles(viewport) : []),
    dispose: request.close,
  };
}

/** Only a map with these layers makes base map requests. */
export const onlineGroundLayers: MapLayerFactory[] = [createImageryLayer];
export const onlineLineLayers: MapLayerFactory[] = [createRoadLoadingLayer];
