import { ClipOp, type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Viewport } from '@/core/geo/mercator';
import { selectMapStyle } from '@/state/settings';
import type { ColorScheme } from '@/theme/tokens';

import { createFillPaint, createStrokePaint } from '../map/drawing';
import type { MapLayer, MapLayerContext } from '../map/mapLayer';
import { MAP_COLORS, type MapColors } from './mapColors';
import { getOnlineTiles, getVisibleRoadTiles } from './onlineTiles';
import {
  evaluateRamp,
  GROUND_STYLES,
  isRoadStyle,
  LINE_STYLES,
  type ShapeStyle,
  TRANSPORTATION_STYLES,
} from './shapeStyles';
import { connectTileCache, type VisibleTile } from './TileCache';

function drawShapes(
  canvas: SkCanvas,
  tiles: VisibleTile[],
  styles: ShapeStyle[],
  colors: MapColors,
  { zoom }: Viewport,
) {
  const visibleStyles = styles.filter(({ opacity }) => evaluateRamp(opacity, zoom) > 0);
  const paints = visibleStyles.map(({ layer, color, opacity, width }) => {
    const paint = width ? createStrokePaint(colors[color], 1) : createFillPaint(colors[color]);
    paint.setAlphaf(evaluateRamp(opacity, zoom));
    return { layer, paint, widthPt: width ? evaluateRamp(width, zoom) : 0 };
  });
  for (const { paths, clip, origin, scale } of tiles) {
    canvas.save();
    // Without anti-aliasing each pixel belongs to exactly one tile, so no seam shows.
    canvas.clipRect(clip, ClipOp.Intersect, false);
    canvas.translate(origin.x, origin.y);
    canvas.scale(scale, scale);
    for (const { layer, paint, widthPt } of paints) {
      const path = paths.get(layer);
      if (!path) continue;
      paint.setStrokeWidth(widthPt / scale);
      canvas.drawPath(path, paint);
    }
    canvas.restore();
  }
  paints.forEach(({ paint }) => paint.dispose());
}

/** Land and water. */
export function createGroundLayer(context: MapLayerContext): MapLayer<ColorScheme> {
  const cache = connectTileCache(context);
  return {
    selectInput: selectMapStyle,
    draw(canvas, viewport, mapStyle) {
      const colors = MAP_COLORS[mapStyle];
      const tiles = cache.getVisibleTiles(viewport);
      canvas.drawColor(Skia.Color(tiles.length > 0 ? colors.water : colors.land));
      drawShapes(canvas, tiles, GROUND_STYLES, colors, viewport);
    },
  };
}

function excludeCoverage(canvas: SkCanvas, roadTiles: VisibleTile[]) {
  for (const { paths, origin, scale } of roadTiles) {
    const coverage = paths.get('coverage');
    if (!coverage) continue;
    canvas.translate(origin.x, origin.y);
    canvas.scale(scale, scale);
    canvas.clipPath(coverage, ClipOp.Difference, false);
    canvas.scale(1 / scale, 1 / scale);
    canvas.translate(-origin.x, -origin.y);
  }
}

/** Coasts, boundaries and roads. Loaded transportation tiles replace the bundled roads where they have data. */
export function createLineLayer(
  context: MapLayerContext,
  styles: ShapeStyle[] = LINE_STYLES,
): MapLayer<ColorScheme> {
  const cache = connectTileCache(context);
  const { roads } = getOnlineTiles(context);
  const boundaryStyles = styles.filter((style) => !isRoadStyle(style));
  const onlineStyles = TRANSPORTATION_STYLES.filter(({ layer }) =>
    styles.some((style) => style.layer === layer),
  );
  return {
    selectInput: selectMapStyle,
    draw(canvas, viewport, mapStyle) {
      const colors = MAP_COLORS[mapStyle];
      const [tiles, roadTiles] = [cache.getVisibleTiles(viewport), getVisibleRoadTiles(roads, viewport)];
      drawShapes(canvas, tiles, boundaryStyles, colors, viewport);
      canvas.save();
      excludeCoverage(canvas, roadTiles);
      drawShapes(canvas, tiles, styles.filter(isRoadStyle), colors, viewport);
      canvas.restore();
      drawShapes(canvas, roadTiles, onlineStyles, colors, viewport);
    },
    dispose: roads.subscribe(context.redraw),
  };
}
