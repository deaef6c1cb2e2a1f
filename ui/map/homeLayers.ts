import { alertLayers } from '../alerts/slots';
import { baseLayers, labelLayers, lineLayers } from '../basemap/slots';
import { featurePointLayers, featurePolygonLayers } from '../features/slots';
import { gridFillLayers, gridLineLayers } from '../grids/slots';
import { inspectorLayers } from '../inspector/slots';
import { locationLayers } from '../location/slots';
import { radarLayers } from '../radar/slots';
import { siteLayers } from '../sites/slots';
import { distanceLayers, trackLayers } from '../tracks/slots';
import type { MapLayerFactory } from './mapLayer';

/** The home map's draw order, from bottom to top. */
export const HOME_LAYERS: readonly MapLayerFactory[] = [
  ...baseLayers,
  ...gridFillLayers,
  ...radarLayers,
  ...lineLayers,
  ...gridLineLayers,
  ...alertLayers,
  ...featurePolygonLayers,
  ...trackLayers,
  ...featurePointLayers,
  ...labelLayers,
  ...siteLayers,
  ...locationLayers,
  ...distanceLayers,
  ...inspectorLayers,
];
