import type { MapLayerFactory } from '../map/mapLayer';

export const baseLayers: MapLayerFactory[] = [];
export const lineLayers: MapLayerFactory[] = [];
export const labelLayers: MapLayerFactory[] = [];
