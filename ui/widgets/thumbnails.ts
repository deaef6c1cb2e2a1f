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

/** Most refreshes change neither the scan nor the nearby warnings. */
const images = new LRUCache<string, string>({ max: 48 });

function renderOnce(inputs: unknown[], render: () => string): string {
  const key = JSON.stringify(inputs);
  const image = images.get(key) ?? render();
  images.set(key, image);
  return image;
}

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
  const markerObstacles = {
    selectInput: () => null,
    getBoxes: () => (target ? [createBox(projectPosition(viewport, target.position), LABEL_FREE_SIZE)] : []),
  };
  const upperLayers: MapLayerFactory[] = [
    createLineLayer,
    () => createLabelLayer(context, [markerObstacles]),
  ];
  return renderOnce([viewport, loaded?.scan.dataPath, style], () =>
    renderImage(
      { ...viewport, scale: IMAGE_SCALE },
      (canvas) => {
        drawLayers(canvas, [createGroundLayer], viewport, context, state);
        if (loaded && target?.site) {
          const frame = new RadarFrame(loaded.data);
          // The shader is the costly part on the CPU, so it runs once for each point instead of each pixel.
          const drawing = { frame, site: target.site, ...style };
          renderImage(
            { ...viewport, scale: 1 },
            (radarCanvas) => drawRadar(radarCanvas, viewport, drawing),
            (radarImage) => canvas.drawImage(radarImage, 0, 0),
          );
          frame.dispose();
        }
        drawLayers(canvas, upperLayers, viewport, context, state);
      },
      (rendered) => rendered.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
    ),
  );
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
  const { kind, position } = target;
  return renderOnce([viewport, kind, position, warnings], () =>
    renderImage(
      { ...viewport, scale: IMAGE_SCALE },
      (canvas) => {
        drawThinOutlines(canvas, viewport, warnings);
        if (kind === 'saved') drawPin(canvas, projectPosition(viewport, position));
        if (kind === 'device') createLocationLayer().draw(canvas, viewport, position);
      },
      (rendered) => rendered.encodeToBase64(),
    ),
  );
}
