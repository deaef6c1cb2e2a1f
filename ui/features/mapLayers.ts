import type { MapLayerFactory } from '../map/mapLayer';
import { createStrikeLayer } from './lightning/strikeLayer';
import { createStationLayer } from './observation/stationLayer';
import { createStormLayer } from './probability/stormLayer';

export const featurePolygonLayers: MapLayerFactory[] = [createStormLayer];
export const featurePointLayers: MapLayerFactory[] = [createStrikeLayer, createStationLayer];
