import type { MapLayerFactory } from '../map/mapLayer';
import { createStrikeLayer } from './lightning/strikeLayer';
import { createStationLayer } from './observation/stationLayer';
import { createStormLabelLayer } from './probability/stormLabelLayer';
import { createStormLayer } from './probability/stormLayer';
import { createSelectionLayer } from './selectionLayer';

export const featurePolygonLayers: MapLayerFactory[] = [createStormLayer];
export const featurePointLayers: MapLayerFactory[] = [
  createStrikeLayer,
  createStationLayer,
  createStormLabelLayer,
  createSelectionLayer,
];
