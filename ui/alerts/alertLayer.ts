import { containsPosition } from '@/core/alerts/geometry';
import { unprojectPoint } from '@/core/geo/mercator';
import type { Alert } from '@/state/alerts/types';

import type { MapLayer, MapLayerFactory } from '../map/mapLayer';
import { createAlertOutlineLayer } from './alertOutlineLayer';
import { openAlertDetail } from './navigation';

/** A tap this far outside an outline still selects it. */
const TAP_MARGIN_PT = 10;
const TAP_OFFSETS = [-TAP_MARGIN_PT, 0, TAP_MARGIN_PT];

export function createAlertLayer(): MapLayer<readonly Alert[]> {
  return {
    ...createAlertOutlineLayer(),
    handleTap({ x, y }, viewport, alerts) {
      const positions = TAP_OFFSETS.flatMap((offsetX) =>
        TAP_OFFSETS.map((offsetY) => unprojectPoint(viewport, { x: x + offsetX, y: y + offsetY })),
      );
      const tapped = alerts.find((alert) => positions.some((position) => containsPosition(alert, position)));
      if (tapped) openAlertDetail(tapped);
      return tapped !== undefined;
    },
  };
}

export const alertLayers: MapLayerFactory[] = [createAlertLayer];
