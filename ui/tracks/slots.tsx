import type { MapLayerFactory } from '../map/mapLayer';
import { createDistanceLayer } from './distance/distanceLayer';
import { createTrackLayer } from './trackLayer';

export { DistancePanel } from './distance/DistancePanel';
export { DistanceToolRow } from './distance/DistanceToolRow';
export { TrackLayerRow, TrackStatusChip } from './TrackStatus';

export const trackLayers: MapLayerFactory[] = [createTrackLayer];
export const distanceLayers: MapLayerFactory[] = [createDistanceLayer];
