import type { MapLayerFactory } from '../map/mapLayer';
import { createRadarLayer } from './radarLayer';

export const radarLayers: MapLayerFactory[] = [createRadarLayer];
