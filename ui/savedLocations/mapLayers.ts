import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { createBox } from '@/core/basemap/placement';
import type { LatLon } from '@/core/geo/greatCircle';
import { type Point, projectPosition, type Viewport } from '@/core/geo/mercator';
import type { SavedLocation } from '@/core/savedLocations/locations';
import { selectSavedLocations } from '@/state/savedLocations/slice';
import { selectMapStyle } from '@/state/settings';
import { COLORS, type ColorScheme, PRIMARY_GRADIENT } from '@/theme/tokens';

import type { ObstacleSource } from '../basemap/labelLayer';
import { createMapFont } from '../basemap/LabelPainter';
import { MAP_COLORS } from '../basemap/mapColors';
import { createFillPaint, createStrokePaint, drawLabel, measureLabelWidth } from '../map/drawing';
import { isWithinOverscan, type MapLayer, type MapLayerContext, type MapLayerFactory } from '../map/mapLayer';

const PIN_SIZE = { width: 16, height: 22 };
/** Its tip is at the origin. */
const PIN_PATH = 'M0 0C-3 -4 -7.5 -8 -7.5 -13A7.5 7.5 0 1 1 7.5 -13C7.5 -8 3 -4 0 0Z';
const FONT_SIZE_PT = 12;
const NAME_OFFSET_PT = 31;
const NAME_MIN_ZOOM = 6;
const MAX_DRAWN_NAME_LENGTH = 20;

function shortenName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_DRAWN_NAME_LENGTH
    ? `${characters.slice(0, MAX_DRAWN_NAME_LENGTH - 1).join('')}…`
    : name;
}

const getNameCenter = ({ x, y }: Point): Point => ({ x, y: y - NAME_OFFSET_PT });

function getPinBox(viewport: Viewport, position: LatLon) {
  const { x, y } = projectPosition(viewport, position);
  return createBox({ x, y: y - PIN_SIZE.height / 2 }, PIN_SIZE);
}

export function drawPin(canvas: SkCanvas, tip: Point): void {
  const path = Skia.Path.MakeFromSVGString(PIN_PATH);
  if (!path) throw new Error('PIN_PATH is not an SVG path');
  const paints = [
    createStrokePaint(MAP_COLORS.dark.halo, 4),
    createFillPaint(PRIMARY_GRADIENT[0]),
    createStrokePaint(COLORS.dark.onPrimary, 1.6),
  ];
  const centerPaint = createFillPaint(COLORS.dark.onPrimary);
  canvas.save();
  canvas.translate(tip.x, tip.y);
  paints.forEach((paint) => canvas.drawPath(path, paint));
  canvas.drawCircle(0, -13, 2.6, centerPaint);
  canvas.restore();
  [path, centerPaint, ...paints].forEach((resource) => resource.dispose());
}

export function createSavedLocationObstacles({
  typefaces,
}: MapLayerContext): ObstacleSource<readonly SavedLocation[]> {
  const font = createMapFont(typefaces.bold, FONT_SIZE_PT);
  return {
    selectInput: selectSavedLocations,
    getBoxes: (viewport, locations) =>
      locations.flatMap((location) => {
        const size = { width: measureLabelWidth(shortenName(location.name), font), height: FONT_SIZE_PT };
        const nameBox = createBox(getNameCenter(projectPosition(viewport, location)), size);
        return [getPinBox(viewport, location), ...(viewport.zoom >= NAME_MIN_ZOOM ? [nameBox] : [])];
      }),
  };
}

function createSavedLocationLayer({
  typefaces,
}: MapLayerContext): MapLayer<{ locations: readonly SavedLocation[]; mapStyle: ColorScheme }> {
  const font = createMapFont(typefaces.bold, FONT_SIZE_PT);
  const createLabelStyle = (mapStyle: ColorScheme) => ({
    font,
    fill: createFillPaint(COLORS[mapStyle].accent),
    halo: createStrokePaint(MAP_COLORS[mapStyle].halo, 4),
  });
  const labelStyles = { dark: createLabelStyle('dark'), light: createLabelStyle('light') };
  return {
    selectInput: (state) => ({ locations: selectSavedLocations(state), mapStyle: selectMapStyle(state) }),
    draw(canvas, viewport, { locations, mapStyle }) {
      for (const location of locations) {
        const tip = projectPosition(viewport, location);
        if (!isWithinOverscan(tip, viewport)) continue;
        drawPin(canvas, tip);
        if (viewport.zoom >= NAME_MIN_ZOOM)
          drawLabel(canvas, shortenName(location.name), getNameCenter(tip), labelStyles[mapStyle]);
      }
    },
  };
}

export const savedLocationLayers: MapLayerFactory[] = [createSavedLocationLayer];
