import { ClipOp, Skia } from '@shopify/react-native-skia';

import { ONLINE_CREDIT_LINES } from '@/core/basemap/credits';
import type { Viewport } from '@/core/geo/mercator';
import { selectBaseMap, selectMapStyle } from '@/state/settings';
import { redactPrivateState, selectShareCaption } from '@/state/share';
import { COLORS } from '@/theme/tokens';

import { createSelectionLayer } from '../features/selectionLayer';
import { inspectorLayers } from '../inspector/crosshairLayer';
import { HOME_LAYERS } from '../map/homeLayers';
import type { MapLayerFactory } from '../map/mapLayer';
import { createOffscreenContext, drawLayers, type LayerDependencies } from '../snapshot/drawLayers';
import { renderImage } from '../snapshot/renderImage';
import { createDistanceLayer } from '../tracks/distance/distanceLayer';
import { CaptionPainter, HEADER_HEIGHT } from './CaptionPainter';

/** The sources of the bundled map whose licences require a credit. */
const BUNDLED_CREDIT = 'Map: © OpenStreetMap contributors, GeoNames';

/** The points of a tool are often the user's own position. */
const TOOL_LAYERS: MapLayerFactory[] = [createDistanceLayer, createSelectionLayer, ...inspectorLayers];

export interface ShareImage {
  fileName: string;
  /** The caption as text. */
  description: string;
  bytes: Uint8Array;
  base64: string;
  aspectRatio: number;
}

/** Draws the home map with its caption and legend as a PNG. Null while the map shows no scan. */
export async function renderShareImage(
  dependencies: LayerDependencies,
  viewport: Viewport,
  scale: number,
  onlineCredits = ONLINE_CREDIT_LINES,
): Promise<ShareImage | null> {
  const context = await createOffscreenContext(dependencies);
  const state = redactPrivateState(context.store.getState());
  const caption = selectShareCaption(state);
  if (!caption) return null;

  const { width } = viewport;
  const colors = COLORS[selectMapStyle(state)];
  const mapCredits = {
    standard: [BUNDLED_CREDIT],
    satellite: [BUNDLED_CREDIT, `Imagery: ${onlineCredits.imagery}`],
    transportation: [BUNDLED_CREDIT, `Roads: ${onlineCredits.roads}`],
  }[selectBaseMap(state)];
  const painter = new CaptionPainter(caption, mapCredits, width, context.typefaces, colors);
  const height = HEADER_HEIGHT + viewport.height + painter.footerHeight;
  const layers = HOME_LAYERS.filter((createLayer) => !TOOL_LAYERS.includes(createLayer));
  const encoded = renderImage(
    { width, height, scale, isAccelerated: true },
    (canvas) => {
      canvas.drawColor(Skia.Color(colors.background));
      painter.drawHeader(canvas);
      canvas.translate(0, HEADER_HEIGHT);
      canvas.save();
      canvas.clipRect({ x: 0, y: 0, width, height: viewport.height }, ClipOp.Intersect, false);
      drawLayers(canvas, layers, viewport, context, state);
      canvas.restore();
      canvas.translate(0, viewport.height);
      painter.drawFooter(canvas);
    },
    (image) => ({ bytes: image.encodeToBytes(), base64: image.encodeToBase64() }),
  );
  const { fileName, siteId, siteName, product, date, time } = caption;
  const description = `${siteId} ${siteName}, ${product}, ${date}, ${time}`;
  return { ...encoded, fileName, description, aspectRatio: width / height };
}
