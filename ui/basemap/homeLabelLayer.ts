import { STATION_OBSTACLES } from '../features/observation/stationPlacement';
import { createIsolineObstacles } from '../grids/isolineLayer';
import { LOCATION_OBSTACLES } from '../location/locationLayer';
import type { MapLayerContext } from '../map/mapLayer';
import { createMarkerObstacles } from '../sites/markerLayer';
import { selectSiteMarkers } from '../sites/siteLayers';
import { createLabelLayer } from './labelLayer';

/** Labels that keep clear of the radar sites, the location dot, the station plots and the isoline labels. */
export function createHomeLabelLayer(context: MapLayerContext) {
  return createLabelLayer(context, [
    createMarkerObstacles(context, selectSiteMarkers),
    LOCATION_OBSTACLES,
    STATION_OBSTACLES,
    ...createIsolineObstacles(context),
  ]);
}
