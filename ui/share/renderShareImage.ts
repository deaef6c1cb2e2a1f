import { ClipOp, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { ONLINE_CREDIT_LINES } from '@/core/basemap/credits';
import type { Viewport } from '@/core/geo/mercator';
import { selectVisiblePaneIndices } from '@/state/panes/slice';
import { selectBaseMap, selectMapStyle } from '@/state/settings';
import { redactPrivateState, selectShareCaption } from '@/state/share';
import { COLORS } from '@/theme/tokens';

import { createSelectionLayer } from '../features/selectionLayer';
import { inspectorLayers } from '../inspector/crosshairLayer';
import { getPaneLayers } from '../map/homeLayers';
import type { MapLayerFactory } from '../map/mapLayer';
import { createOffscreenContext, drawLayers, type LayerDependencies } from '../snapshot/drawLayers';
import { renderImage } from '../snapshot/renderImage';
import { createDistanceLayer } from '../tracks/distance/distanceLayer';
import { CaptionPainter, HEADER_HEIGHT } from './CaptionPainter';

/** The sources of the bundled map whose licences require a credit. */
const BUNDLED_CREDIT = 'Map: © OpenStreetMap contributors, GeoNames';

const COLUMN_GAP = 4;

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

/** Draws each visible pane that has a scan, with its caption and legend, as one PNG. Null without a scan. */
export async function renderShareImage(
  dependencies: LayerDependencies,
  viewport: Viewport,
  scale: number,
  onlineCredits = ONLINE_CREDIT_LINES,
  maxColumnCount = 1,
): Promise<ShareImage | null> {
  const context = await createOffscreenContext(dependencies);
  const state = redactPrivateState(context.store.getState());
  const colors = COLORS[selectMapStyle(state)];
  const mapCredits = {
    standard: [BUNDLED_CREDIT],
    satellite: [BUNDLED_CREDIT, `Imagery: ${onlineCredits.imagery}`],
    transportation: [BUNDLED_CREDIT, `Roads: ${onlineCredits.roads}`],
  }[selectBaseMap(state)];
  const panes = selectVisiblePaneIndices(state).flatMap((paneIndex) => {
    const caption = selectShareCaption(state, paneIndex);
    if (!caption) return [];
    const painter = new CaptionPainter(caption, mapCredits, viewport.width, context.typefaces, colors);
    const layers = getPaneLayers(paneIndex).filter((createLayer) => !TOOL_LAYERS.includes(createLayer));
    return { caption, painter, layers };
  });
  if (!panes[0]) return null;

  function drawPane(canvas: SkCanvas, painter: CaptionPainter, layers: MapLayerFactory[]): void {
    painter.drawHeader(canvas);
    canvas.translate(0, HEADER_HEIGHT);
    canvas.save();
    canvas.clipRect({ x: 0, y: 0, width: viewport.width, height: viewport.height }, ClipOp.Intersect, false);
    drawLayers(canvas, layers, viewport, context, state);
    canvas.restore();
    canvas.translate(0, viewport.height);
    painter.drawFooter(canvas);
  }

  const columnCount = Math.min(maxColumnCount, panes.length);
  const paneHeight =
    HEADER_HEIGHT + viewport.height + Math.max(...panes.map(({ painter }) => painter.footerHeight));
  const width = columnCount * (viewport.width + COLUMN_GAP) - COLUMN_GAP;
  const height = Math.ceil(panes.length / columnCount) * paneHeight;
  const encoded = renderImage(
    { width, height, scale, isAccelerated: true },
    (canvas) => {
      canvas.drawColor(Skia.Color(colors.background));
      for (const [index, { painter, layers }] of panes.entries()) {
        const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
        canvas.save();
        canvas.translate(column * (viewport.width + COLUMN_GAP), row * paneHeight);
        drawPane(canvas, painter, layers);
        canvas.restore();
      }
    },
    (image) => ({ bytes: image.encodeToBytes(), base64: image.encodeToBase64() }),
  );
  const { fileName, siteId, siteName, date, time } = panes[0].caption;
  const products = panes.map(({ caption }) => caption.product).join(', ');
  const description = `${siteId} ${siteName}, ${products}, ${date}, ${time}`;
  return { ...encoded, fileName, description, aspectRatio: width / height };
}
