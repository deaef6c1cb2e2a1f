import type { MapLayerFactory } from '../map/mapLayer';

export const textAreaLayers: MapLayerFactory[] = [];
export const stormReportLayers: MapLayerFactory[] = [];
