import type { MapLayerFactory } from '../map/mapLayer';
import { createRangeRingLayer, createSiteMarkerLayer } from './siteLayers';

export { PickRadarHint } from './PickRadarHint';

export const siteLayers: MapLayerFactory[] = [createRangeRingLayer, createSiteMarkerLayer];
