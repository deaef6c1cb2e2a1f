import type { MapLayerFactory } from '../map/mapLayer';

export const outlookLayers: MapLayerFactory[] = [];
export const stormReportLayers: MapLayerFactory[] = [];

export function TextLayerRows() {
  return null;
}

export function TextProductsRow() {
  return null;
}
