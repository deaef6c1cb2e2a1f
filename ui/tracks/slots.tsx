import type { MapLayerFactory } from '../map/mapLayer';

export const trackLayers: MapLayerFactory[] = [];
export const distanceLayers: MapLayerFactory[] = [];

export function TrackLayerRow() {
  return null;
}

export function DistanceToolRow() {
  return null;
}
