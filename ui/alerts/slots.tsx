import type { LatLon } from '@/core/geo/greatCircle';

import type { MapLayerFactory } from '../map/mapLayer';

export const alertLayers: MapLayerFactory[] = [];

export function AlertLayerRows() {
  return null;
}

export function AlertCountButton() {
  return null;
}

export function AlertBanners() {
  return null;
}

export function CoveringAlerts(_props: { position: LatLon }) {
  return null;
}
