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
import { locationLayers } from '../location/slots';
import { radarLayers } from '../radar/radarLayer';
import { siteLayers } from '../sites/siteLayers';
import { distanceLayers, trackLayers } from '../tracks/slots';
import type { MapLayerFactory } from './mapLayer';

/** The home map's draw order, from bottom to top. */
export const HOME_LAYERS: readonly MapLayerFactory[] = [
  createGroundLayer,
  ...gridFillLayers,
  ...radarLayers,
  createLineLayer,
  ...gridLineLayers,
  ...alertLayers,
  createStormLayer,
  ...trackLayers,
  createStrikeLayer,
  createStationLayer,
  createHomeLabelLayer,
  ...siteLayers,
  createStormLabelLayer,
  createSelectionLayer,
  ...locationLayers,
  ...distanceLayers,
  ...inspectorLayers,
];
