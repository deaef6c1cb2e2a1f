import type { MapLayerFactory } from '../map/mapLayer';

export const inspectorLayers: MapLayerFactory[] = [];
