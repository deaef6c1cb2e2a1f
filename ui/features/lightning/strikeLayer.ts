import { BlendMode, type SkCanvas, Skia, type SkPaint, VertexMode } from '@shopify/react-native-skia';
import { router } from 'expo-router';

import { getStrike, projectStrikes } from '@/core/features/strikes';
import type { Point, Viewport } from '@/core/geo/mercator';
import { type DisplayedStrikes, selectDisplayedStrikes } from '@/state/features/lightning';
import { selectLayerOpacity } from '@/state/layers';
import type { RootState } from '@/state/store';

import { type MapLayer, OVERSCAN_PT } from '../../map/mapLayer';
import { findNearestMark } from '../mapDrawing';
import { createSpritePaint, SPRITE_COUNT, SPRITE_TEXTURE_TRIANGLES, SPRITE_TRIANGLE } from './strikeSprites';

// Strikes lie over warnings and storm outlines, so a near miss has to reach those.
const TAP_RADIUS_PT = 10;
// Below this zoom, full-size marks would hide the storms that they belong to.
const FULL_SIZE_ZOOM = 8;
const MIN_SCALE = 0.65;

const selectInput = (state: RootState) => ({
  displayed: selectDisplayedStrikes(state),
  opacity: selectLayerOpacity(state, 'lightning'),
});

/** Draws all strikes as one mesh, oldest underneath. */
function drawStrikes(
  canvas: SkCanvas,
  viewport: Viewport,
  { strikes, timeMs, historyMs }: DisplayedStrikes,
  paint: SkPaint,
) {
  const scale = Math.max(MIN_SCALE, Math.min(1, 1 - 0.2 * (FULL_SIZE_ZOOM - viewport.zoom)));
  const positions: Point[] = [];
  const textureCoordinates: Point[] = [];
  for (const { index, x, y } of projectStrikes(strikes, viewport, OVERSCAN_PT)) {
    const ageFraction = (timeMs - (strikes.timesMs[index] ?? 0)) / historyMs;
    const spriteIndex = Math.min(SPRITE_COUNT - 1, Math.floor(ageFraction * SPRITE_COUNT));
    for (const corner of SPRITE_TRIANGLE)
      positions.push({ x: x + corner.x * scale, y: y + corner.y * scale });
    textureCoordinates.push(...(SPRITE_TEXTURE_TRIANGLES[spriteIndex] ?? []));
  }
  if (positions.length === 0) return;
  const vertices = Skia.MakeVertices(VertexMode.Triangles, positions, textureCoordinates);
  canvas.drawVertices(vertices, BlendMode.SrcOver, paint);
  vertices.dispose();
}

export function createStrikeLayer(): MapLayer<ReturnType<typeof selectInput>> {
  let paint: SkPaint | undefined;
  return {
    selectInput,
    draw(canvas, viewport, { displayed, opacity }) {
      if (!displayed) return;
      paint ??= createSpritePaint();
      paint.setAlphaf(opacity);
      drawStrikes(canvas, viewport, displayed, paint);
    },
    handleTap(point, viewport, { displayed }) {
      if (!displayed) return false;
      const mark = findNearestMark(projectStrikes(displayed.strikes, viewport, 0), point, TAP_RADIUS_PT);
      if (!mark) return false;
      const { timeMs, lat, lon, peakKA } = getStrike(displayed.strikes, mark.index);
      router.push({
        pathname: '/features/strike',
        params: { timeMs, lat, lon, ...(peakKA !== null && { peakKA }) },
      });
      return true;
    },
    dispose: () => paint?.dispose(),
  };
}
