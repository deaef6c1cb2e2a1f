import { LOCATION_OBSTACLES } from '../location/locationLayer';
import type { MapLayerFactory } from '../map/mapLayer';
import { createMarkerObstacles } from '../sites/markerLayer';
import { selectSiteMarkers } from '../sites/siteLayers';
import { createLabelLayer } from './labelLayer';
import { createGroundLayer, createLineLayer } from './shapeLayers';

export const baseLayers: MapLayerFactory[] = [createGroundLayer];
export const lineLayers: MapLayerFactory[] = [createLineLayer];
export const labelLayers: MapLayerFactory[] = [
  (context) =>
    createLabelLayer(context, [createMarkerObstacles(context, selectSiteMarkers), LOCATION_OBSTACLES]),
];
