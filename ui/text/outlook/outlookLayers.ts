import { unprojectPoint } from '@/core/geo/mercator';
import { findRisksAt } from '@/core/text/outlooks';
import { selectLayerOpacity } from '@/state/layers';
import { selectMapStyle } from '@/state/settings';
import type { RootState } from '@/state/store';
import { selectRiskAreas } from '@/state/text/outlooks';

import { drawWithOpacity } from '../../features/mapDrawing';
import type { MapLayer } from '../../map/mapLayer';
import { drawRiskFills, drawRiskOutlines } from '../areaDrawing';
import { openOutlook } from '../navigation';

const selectInput = (state: RootState) => ({
  areas: selectRiskAreas(state),
  opacity: selectLayerOpacity(state, 'outlook'),
  mapStyle: selectMapStyle(state),
});

type OutlookLayer = MapLayer<ReturnType<typeof selectInput>>;

/** Lies under the radar, so that it does not tint the radar's colours. */
export function createOutlookFillLayer(): OutlookLayer {
  return {
    selectInput,
    draw(canvas, viewport, { areas, opacity, mapStyle }) {
      if (areas.length > 0)
        drawWithOpacity(canvas, opacity, () => drawRiskFills(canvas, viewport, areas, mapStyle));
    },
  };
}

export function createOutlookLineLayer(): OutlookLayer {
  return {
    selectInput,
    draw(canvas, viewport, { areas, opacity }) {
      if (areas.length > 0) drawWithOpacity(canvas, opacity, () => drawRiskOutlines(canvas, viewport, areas));
    },
    handleTap(point, viewport, { areas }) {
      const position = unprojectPoint(viewport, point);
      const isInside = findRisksAt(areas, position).length > 0;
      if (isInside) openOutlook(position);
      return isInside;
    },
  };
}
