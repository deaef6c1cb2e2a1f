import { type SkCanvas, type SkFont } from '@shopify/react-native-skia';

import type { Viewport } from '@/core/geo/mercator';
import { findTappedMarker, type Marker, type PlacedMarker, placeMarkers } from '@/core/sites/markers';
import { formatSiteId } from '@/core/sites/sites';
import { selectMapStyle } from '@/state/settings';
import type { RootState } from '@/state/store';
import { COLORS, type ColorScheme, PRIMARY_GRADIENT } from '@/theme/tokens';

import type { ObstacleSource } from '../basemap/labelLayer';
import { createMapFont } from '../basemap/LabelPainter';
import { MAP_COLORS } from '../basemap/mapColors';
import { createFillPaint, createStrokePaint, measureLabelWidth } from '../map/drawing';
import { type MapLayer, type MapLayerContext, OVERSCAN_PT } from '../map/mapLayer';

const FONT_SIZE_PT = 10.5;
const DOT_RADIUS_PT = 2.6;
const RING_RADIUS_PT = 4;

type SelectMarkers = (state: RootState) => readonly Marker[];

interface MarkerInput {
  markers: readonly Marker[];
  mapStyle: ColorScheme;
}

function createPaints(mapStyle: ColorScheme) {
  const colors = COLORS[mapStyle];
  const { halo, city } = MAP_COLORS[mapStyle];
  return {
    accent: createFillPaint(colors.accent),
    dotHalo: createStrokePaint(halo, 2),
    ring: createStrokePaint(city, 1.6),
    ringHalo: createStrokePaint(halo, 4),
    pill: createFillPaint(colors.floating),
    pillOutline: createStrokePaint(`${colors.accent}80`, 1),
    selectedPill: createFillPaint(PRIMARY_GRADIENT[1]),
    selectedOutline: createStrokePaint(colors.onPrimary, 1.5),
    selectedText: createFillPaint(colors.onPrimary),
  };
}

type Paints = ReturnType<typeof createPaints>;

function drawPill(
  canvas: SkCanvas,
  { marker, center, box }: PlacedMarker,
  font: SkFont,
  paints: Paints,
): void {
  const [fill, outline, text] = marker.isSelected
    ? [paints.selectedPill, paints.selectedOutline, paints.selectedText]
    : [paints.pill, paints.pillOutline, paints.accent];
  const rect = { x: box.minX, y: box.minY, width: box.maxX - box.minX, height: box.maxY - box.minY };
  const pill = { rect, rx: rect.height / 2, ry: rect.height / 2 };
  canvas.drawRRect(pill, fill);
  canvas.drawRRect(pill, outline);
  const x = center.x - measureLabelWidth(formatSiteId(marker.id), font) / 2;
  canvas.drawText(formatSiteId(marker.id), x, center.y + 0.35 * FONT_SIZE_PT, text, font);
}

function drawMarker(canvas: SkCanvas, placed: PlacedMarker, font: SkFont, paints: Paints): void {
  if (placed.shape === 'pill') return drawPill(canvas, placed, font, paints);
  const [radius, halo, paint] =
    placed.shape === 'ring'
      ? [RING_RADIUS_PT, paints.ringHalo, paints.ring]
      : [DOT_RADIUS_PT, paints.dotHalo, paints.accent];
  canvas.drawCircle(placed.center.x, placed.center.y, radius, halo);
  canvas.drawCircle(placed.center.x, placed.center.y, radius, paint);
}

function placeWithFont(markers: readonly Marker[], viewport: Viewport, font: SkFont): PlacedMarker[] {
  return placeMarkers(markers, viewport, {
    measureText: (text) => measureLabelWidth(text, font),
    marginPt: OVERSCAN_PT,
  });
}

export function createMarkerObstacles(
  { typefaces }: MapLayerContext,
  selectMarkers: SelectMarkers,
): ObstacleSource<readonly Marker[]> {
  const font = createMapFont(typefaces.bold, FONT_SIZE_PT);
  return {
    selectInput: selectMarkers,
    getBoxes: (viewport, markers) => placeWithFont(markers, viewport, font).map(({ box }) => box),
  };
}

export function createMarkerLayer(
  { typefaces }: MapLayerContext,
  selectMarkers: SelectMarkers,
  onPress: (id: string, viewport: Viewport) => void,
): MapLayer<MarkerInput> {
  const font = createMapFont(typefaces.bold, FONT_SIZE_PT);
  const paints = { dark: createPaints('dark'), light: createPaints('light') };
  return {
    selectInput: (state) => ({ markers: selectMarkers(state), mapStyle: selectMapStyle(state) }),
    draw(canvas, viewport, { markers, mapStyle }) {
      for (const placed of placeWithFont(markers, viewport, font))
        drawMarker(canvas, placed, font, paints[mapStyle]);
    },
    handleTap(point, viewport, { markers }) {
      const marker = findTappedMarker(placeWithFont(markers, viewport, font), point);
      if (marker) onPress(marker.id, viewport);
      return marker !== undefined;
    },
  };
}
