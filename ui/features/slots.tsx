import type { LatLon } from '@/core/geo/greatCircle';

import type { MapLayerFactory } from '../map/mapLayer';

export const featurePolygonLayers: MapLayerFactory[] = [];
export const featurePointLayers: MapLayerFactory[] = [];

export function LightningRow() {
  return null;
}

export function ObservationRow() {
  return null;
}

export function ProbabilityRow() {
  return null;
}

export function FeatureStatusChips() {
  return null;
}

export function FeatureReadouts(_props: { position: LatLon }) {
  return null;
}
