import type { MapLayerFactory } from '../map/mapLayer';
import { createHomeLabelLayer } from './homeLabelLayer';
import { createGroundLayer, createLineLayer } from './shapeLayers';

export const baseLayers: MapLayerFactory[] = [createGroundLayer];
export const lineLayers: MapLayerFactory[] = [createLineLayer];
export const labelLayers: MapLayerFactory[] = [createHomeLabelLayer];
