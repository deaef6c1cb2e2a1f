import { ImageFormat, type SkCanvas } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import { createBox } from '@/core/basemap/placement';
import type { LatLon } from '@/core/geo/greatCircle';
import { projectPosition, toMercator, type Viewport } from '@/core/geo/mercator';
import { IMAGE_SCALE, type WidgetFormat } from '@/core/widgets/types';
import type { Alert } from '@/state/alerts/types';
import { selectRadarPalette } from '@/state/palettes/selectors';
import { selectMinReflectivityDbz } from '@/state/radarOptions/selectors';
import { selectSettings } from '@/state/settings';
import type { RootState } from '@/state/store';
import type { LoadedScan } from '@/state/widgets/scans';
import type { WidgetTarget } from '@/state/widgets/target';

import { createAlertOutlineLayer } from '../alerts/alertOutlineLayer';
import { createLabelLayer } from '../basemap/labelLayer';
import { createGroundLayer, createLineLayer } from '../basemap/shapeLayers';
import { createLocationLayer } from '../location/locationLayer';
import type { MapLayerContext, MapLayerFactory } from '../map/mapLayer';
import { drawRadar } from '../radar/drawRadar';
import { RadarFrame } from '../radar/RadarFrame';
import { drawPin } from '../savedLocations/mapLayers';
import { drawLayers } from '../snapshot/drawLayers';
import { renderImage } from '../snapshot/renderImage';

const JPEG_QUALITY = 80;
/** At the map's own width, nested outlines would hide the storm in a thumbnail. */
const OUTLINE_SCALE = 0.6;
/** Town names keep out of this area around the location, which is most of a small widget. */
const LABEL_FREE_SIZE = { width: 64, height: 64 };

/** Warnings change more often than scans, and the radar shader is the costly part of a snapshot. */
const frameImages = new LRUCache<string, string>({ max: 24 });

/** Rounded to about 1 km, so that the jitter of a position fix does not cause a new drawing. */
export function getThumbnailViewport({ lat, lon }: LatLon, { sizePt, zoom }: WidgetFormat): Viewport {
  const center = { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
  return { ...toMercator(center), zoom, width: sizePt, height: sizePt };
}

/** Every surface has a dark background, and an online base map would request the tiles around the location. */
const applyDarkStyle = (state: RootState): RootState => ({
  ...state,
  settings: { ...state.settings, mapStyle: 'dark', baseMap: 'standard' },
});

/** The base map, with the scan where there is one, as a base64 JPEG. */
export function renderFrame(
  context: MapLayerContext,
  viewport: Viewport,
  target: WidgetTarget | null,
  loaded?: LoadedScan,
): string {
  const state = applyDarkStyle(context.store.getState());
  const style = {
    palette: selectRadarPalette(state, 'REF'),
    isSmoothed: selectSettings(state).smoothing,
    minValue: selectMinReflectivityDbz(state),
  };
  const cacheKey = JSON.stringify([viewport, loaded?.scan.dataPath, style]);
  const cachedImage = frameImages.get(cacheKey);
  if (cachedImage) return cachedImage;

  const markerObstacles = {
    selectInput: () => null,
    getBoxes: () => (target ? [createBox(projectPosition(viewport, target.position), LABEL_FREE_SIZE)] : []),
  };
  const upperLayers: MapLayerFactory[] = [
    createLineLayer,
    () => createLabelLayer(context, [markerObstacles]),
  ];
  const image = renderImage(
    { ...viewport, scale: IMAGE_SCALE },
    (canvas) => {
      drawLayers(canvas, [createGroundLayer], viewport, context, state);
      if (loaded && target?.site) {
        const frame = new RadarFrame(loaded.data);
        drawRadar(canvas, viewport, { frame, site: target.site, ...style });
        frame.dispose();
      }
      drawLayers(canvas, upperLayers, viewport, context, state);
    },
    (rendered) => rendered.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
  );
  frameImages.set(cacheKey, image);
  return image;
}

function drawThinOutlines(canvas: SkCanvas, viewport: Viewport, warnings: readonly Alert[]): void {
  const enlargedViewport = {
    ...viewport,
    zoom: viewport.zoom - Math.log2(OUTLINE_SCALE),
    width: viewport.width / OUTLINE_SCALE,
    height: viewport.height / OUTLINE_SCALE,
  };
  canvas.save();
  canvas.scale(OUTLINE_SCALE, OUTLINE_SCALE);
  createAlertOutlineLayer().draw(canvas, enlargedViewport, warnings);
  canvas.restore();
}

/** The outlines of `warnings` and the marker of `target`, as a transparent base64 PNG. */
export function renderOverlay(viewport: Viewport, target: WidgetTarget, warnings: readonly Alert[]): string {
  return renderImage(
    { ...viewport, scale: IMAGE_SCALE },
    (canvas) => {
      drawThinOutlines(canvas, viewport, warnings);
      if (target.kind === 'saved') drawPin(canvas, projectPosition(viewport, target.position));
      if (target.kind === 'device') createLocationLayer().draw(canvas, viewport, target.position);
    },
    (rendered) => rendered.encodeToBase64(),
  );
}
