import { findStormAt } from '@/core/features/storms';
import { unprojectPoint } from '@/core/geo/mercator';

import { createStrokePaint } from '../../map/drawing';
import type { MapLayer } from '../../map/mapLayer';
import { CASING_COLOR, drawPolygon, drawWithOpacity, findNearestMark } from '../mapDrawing';
import {
  DETAIL_ZOOM,
  getMarkColor,
  getStormMarks,
  openStorm,
  selectStormInput,
  type StormInput,
} from './stormMarks';

// Lets a finger hit a storm that is only a few points wide.
const TAP_RADIUS_PT = 16;

export function createStormLayer(): MapLayer<StormInput> {
  const [casing, line] = [createStrokePaint(CASING_COLOR, 1), createStrokePaint(CASING_COLOR, 1)];
  return {
    selectInput: selectStormInput,
    draw(canvas, viewport, input) {
      if (input.storms.length === 0) return;
      drawWithOpacity(canvas, input.opacity, () => {
        for (const mark of getStormMarks(viewport, input)) {
          const widthPt = (2 + 0.012 * (mark.percent ?? 0)) * (viewport.zoom < DETAIL_ZOOM ? 0.75 : 1);
          line.setColor(getMarkColor(mark));
          line.setStrokeWidth(widthPt);
          casing.setStrokeWidth(widthPt + 2.4);
          drawPolygon(canvas, mark.outline, [casing, line]);
        }
      });
    },
    handleTap: (point, viewport, input) =>
      openStorm(
        findStormAt(input.storms, unprojectPoint(viewport, point)) ??
          findNearestMark(getStormMarks(viewport, input), point, TAP_RADIUS_PT)?.storm,
      ),
    dispose: () => [casing, line].forEach((paint) => paint.dispose()),
  };
}
