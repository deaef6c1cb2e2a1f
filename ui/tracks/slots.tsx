import type { MapLayerFactory } from '../map/mapLayer';
import { createDistanceLayer } from './distance/distanceLayer';
import { createTrackLineLayer, createTrackSymbolLayer } from './trackLayer';

export { DistanceToolRow } from './distance/DistanceToolRow';
export { TrackLayerRow } from './TrackStatus';

export const trackLayers: MapLayerFactory[] = [createTrackLineLayer];
export const distanceLayers: MapLayerFactory[] = [createTrackSymbolLayer, createDistanceLayer];
