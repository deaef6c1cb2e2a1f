import { STATION_OBSTACLES } from '../features/observation/stationPlacement';
import { createIsolineObstacles } from '../grids/isolineLayer';
import { LOCATION_OBSTACLES } from '../location/locationLayer';
import type { MapLayerContext } from '../map/mapLayer';
import { createSavedLocationObstacles } from '../savedLocations/mapLayers';
import { createMarkerObstacles } from '../sites/markerLayer';
import { selectSiteMarkers } from '../sites/siteLayers';
import { TEXT_MARK_OBSTACLES } from '../text/marks';
import { TRACK_OBSTACLES } from '../tracks/trackLayer';
import { createLabelLayer } from './labelLayer';

/** Labels that keep clear of the markers and labels of the other layers. */
export function createHomeLabelLayer(context: MapLayerContext) {
  return createLabelLayer(context, [
    createMarkerObstacles(context, selectSiteMarkers),
    LOCATION_OBSTACLES,
    createSavedLocationObstacles(context),
    STATION_OBSTACLES,
    TRACK_OBSTACLES,
    TEXT_MARK_OBSTACLES,
    ...createIsolineObstacles(context),
  ]);
}
