import type { MapLayerFactory } from '../map/mapLayer';

export const siteLayers: MapLayerFactory[] = [];

export function PickRadarHint() {
  return null;
}
