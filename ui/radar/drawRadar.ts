import { type SkCanvas, Skia, type SkRect, type SkRuntimeEffect } from '@shopify/react-native-skia';

import { EARTH_RADIUS_M, getDestination, type LatLon, toRadians } from '@/core/geo/greatCircle';
import { getWorldSize, projectPosition, type Viewport } from '@/core/geo/mercator';
import type { RadarPalette } from '@/core/radar/palettes';

import { createNearestShader } from '../map/codeImages';
import type { RadarFrame } from './RadarFrame';
import { RADAR_SHADER_SOURCE } from './radarShader';

export interface RadarDrawing {
  frame: RadarFrame;
  site: LatLon;
  palette: RadarPalette;
  /** Ignored for a palette of categories. */
  isSmoothed: boolean;
  /** Gates with a lower value are transparent. */
  minValue?: number | null;
}

let compiledEffect: SkRuntimeEffect | null = null;

function getEffect(): SkRuntimeEffect {
  compiledEffect ??= Skia.RuntimeEffect.Make(RADAR_SHADER_SOURCE);
  if (!compiledEffect) throw new Error('RADAR_SHADER_SOURCE does not compile');
  return compiledEffect;
}

/** The shader's series hold only near the site, so it must not run outside these bounds. */
function getCoverageBounds(viewport: Viewport, { frame: { geometry }, site }: RadarDrawing): SkRect {
  const rangeM = geometry.gateStartM + geometry.gateCount * geometry.gateSizeM;
  const top = projectPosition(viewport, getDestination(site, 0, rangeM)).y;
  const bottom = projectPosition(viewport, getDestination(site, 180, rangeM)).y;
  const lonRadians = Math.asin(Math.sin(rangeM / EARTH_RADIUS_M) / Math.cos(toRadians(site.lat)));
  const halfWidth = (lonRadians / (2 * Math.PI)) * getWorldSize(viewport.zoom);
  return {
    x: projectPosition(viewport, site).x - halfWidth,
    y: top,
    width: 2 * halfWidth,
    height: bottom - top,
  };
}

/** In the order that the shader declares them. */
function getUniforms(viewport: Viewport, drawing: RadarDrawing): number[] {
  const { frame, site, palette, isSmoothed, minValue } = drawing;
  const { tilt, gateStartM, gateSizeM, gateCount } = frame.geometry;
  const sitePoint = projectPosition(viewport, site);
  return Object.values({
    siteX: sitePoint.x,
    siteY: sitePoint.y,
    radiansPerPoint: (2 * Math.PI) / getWorldSize(viewport.zoom),
    siteSinhY: Math.tan(toRadians(site.lat)),
    siteCoshY: 1 / Math.cos(toRadians(site.lat)),
    sinTilt: Math.sin(toRadians(tilt)),
    cosTilt: Math.cos(toRadians(tilt)),
    gateStartM,
    gateSizeM,
    gateCount,
    rowCount: frame.rowCount,
    startAzimuthTurns: frame.startAzimuthDeg / 360,
    isSmoothed: Number(isSmoothed && !palette.categories),
    minCode: frame.findMinCode(minValue ?? -Infinity),
  });
}

export function drawRadar(canvas: SkCanvas, viewport: Viewport, drawing: RadarDrawing): void {
  const { frame, palette } = drawing;
  const children = [frame.codeImage, frame.rowLookupImage, frame.getPaletteImage(palette)].map(
    createNearestShader,
  );
  const shader = getEffect().makeShaderWithChildren(getUniforms(viewport, drawing), children);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(getCoverageBounds(viewport, drawing), paint);
  for (const resource of [paint, shader, ...children]) resource.dispose();
}
