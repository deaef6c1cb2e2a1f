import { alertLayers } from '../alerts/alertLayer';
import { createHomeLabelLayer } from '../basemap/homeLabelLayer';
import { createGroundLayer, createLineLayer } from '../basemap/shapeLayers';
import { createStrikeLayer } from '../features/lightning/strikeLayer';
import { createStationLayer } from '../features/observation/stationLayer';
import { createStormLabelLayer } from '../features/probability/stormLabelLayer';
import { createStormLayer } from '../features/probability/stormLayer';
import { createSelectionLayer } from '../features/selectionLayer';
import { gridFillLayers, gridLineLayers } from '../grids/mapLayers';
import { inspectorLayers } from '../inspector/crosshairLayer';
import { createLocationLayer } from '../location/locationLayer';
import { createRadarLayer } from '../radar/radarLayer';
import { siteLayers } from '../sites/siteLayers';
import { createDistanceLayer } from '../tracks/distance/distanceLayer';
import { createTrackLineLayer, createTrackSymbolLayer } from '../tracks/trackLayer';
import type { MapLayerFactory } from './mapLayer';

/** The home map's draw order, from bottom to top. */
export const HOME_LAYERS: readonly MapLayerFactory[] = [
  createGroundLayer,
  ...gridFillLayers,
  createRadarLayer,
  createLineLayer,
  ...gridLineLayers,
  ...alertLayers,
  createStormLayer,
  createTrackLineLayer,
  createStrikeLayer,
  createStationLayer,
  createHomeLabelLayer,
  createTrackSymbolLayer,
  ...siteLayers,
  createStormLabelLayer,
  createSelectionLayer,
  createLocationLayer,
  createDistanceLayer,
  ...inspectorLayers,
];
