import type { MapLayerFactory } from '../map/mapLayer';

export const radarLayers: MapLayerFactory[] = [];
