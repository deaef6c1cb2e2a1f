import type { MapLayerFactory } from '../map/mapLayer';

export const locationLayers: MapLayerFactory[] = [];

export function LocateButton() {
  return null;
}

export function LocationBanners() {
  return null;
}
