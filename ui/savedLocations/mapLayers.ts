import type { MapLayerFactory } from '../map/mapLayer';

export const savedLocationLayers: MapLayerFactory[] = [];
