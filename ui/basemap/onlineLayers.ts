import type { MapLayerFactory } from '../map/mapLayer';

export const onlineGroundLayers: MapLayerFactory[] = [];
export const onlineLineLayers: MapLayerFactory[] = [];
