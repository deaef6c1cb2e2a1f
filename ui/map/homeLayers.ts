import type { PaneIndex } from '@/state/panes/slice';

import { alertLayers } from '../alerts/alertLayer';
import { createHomeLabelLayer } from '../basemap/homeLabelLayer';
import { onlineGroundLayers, onlineLineLayers } from '../basemap/onlineLayers';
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
import { savedLocationLayers } from '../savedLocations/mapLayers';
import { siteLayers } from '../sites/siteLayers';
import { stormReportLayers, textAreaLayers, textFillLayers } from '../text/mapLayers';
import { createDistanceLayer } from '../tracks/distance/distanceLayer';
import { createTrackLineLayer, createTrackSymbolLayer } from '../tracks/trackLayer';
import type { MapLayerFactory } from './mapLayer';

/** The home map's draw order, from bottom to top. */
export const HOME_LAYERS: readonly MapLayerFactory[] = [
  createGroundLayer,
  ...onlineGroundLayers,
  ...gridFillLayers,
  ...textFillLayers,
  createRadarLayer,
  ...onlineLineLayers,
  createLineLayer,
  ...gridLineLayers,
  ...textAreaLayers,
  ...alertLayers,
  createStormLayer,
  createTrackLineLayer,
  createStrikeLayer,
  ...stormReportLayers,
  createStationLayer,
  createHomeLabelLayer,
  createTrackSymbolLayer,
  ...siteLayers,
  createStormLabelLayer,
  createSelectionLayer,
  ...savedLocationLayers,
  createLocationLayer,
  createDistanceLayer,
  ...inspectorLayers,
];

export function getPaneLayers(paneIndex: PaneIndex): MapLayerFactory[] {
  const createPaneRadarLayer: MapLayerFactory = (context) => createRadarLayer(context, paneIndex);
  return HOME_LAYERS.map((createLayer) =>
    createLayer === createRadarLayer ? createPaneRadarLayer : createLayer,
  );
}
