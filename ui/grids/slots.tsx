import type { LatLon } from '@/core/geo/greatCircle';

import type { MapLayerFactory } from '../map/mapLayer';

export const gridFillLayers: MapLayerFactory[] = [];
export const gridLineLayers: MapLayerFactory[] = [];

export function GridLayerRow(_props: { kind: 'satellite' | 'mosaic' | 'analysis' | 'model' | 'contour' }) {
  return null;
}

export function GridStatusChips() {
  return null;
}

export function GridReadouts(_props: { position: LatLon }) {
  return null;
}
