import { projectPosition } from '@/core/geo/mercator';
import { type SelectedPosition, selectSelectedPosition } from '@/state/features/selection';
import { COLORS } from '@/theme/tokens';

import { createStrokePaint } from '../map/drawing';
import type { MapLayer } from '../map/mapLayer';
import { CASING_COLOR } from './mapDrawing';

const RING_RADIUS_PT = 9;

export function createSelectionLayer(): MapLayer<SelectedPosition | null> {
  const paints = [createStrokePaint(CASING_COLOR, 5), createStrokePaint(COLORS.dark.accent, 2.5)];
  return {
    selectInput: selectSelectedPosition,
    draw(canvas, viewport, position) {
      if (!position) return;
      const { x, y } = projectPosition(viewport, position);
      paints.forEach((paint) => canvas.drawCircle(x, y, position.radiusPt ?? RING_RADIUS_PT, paint));
    },
    dispose: () => paints.forEach((paint) => paint.dispose()),
  };
}
