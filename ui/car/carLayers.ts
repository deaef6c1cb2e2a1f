import { isWarning, selectActiveAlerts } from '@/state/alerts/selectors';

import { createAlertOutlineLayer } from '../alerts/alertOutlineLayer';
import { createLabelLayer } from '../basemap/labelLayer';
import { createGroundLayer, createLineLayer } from '../basemap/shapeLayers';
import { LINE_STYLES } from '../basemap/shapeStyles';
import { createLocationLayer, LOCATION_OBSTACLES } from '../location/locationLayer';
import type { MapLayerFactory } from '../map/mapLayer';
import { createRadarLayer } from '../radar/radarLayer';
import { magnifyLayer } from '../surfaces/magnifyLayer';

const MAGNIFICATION = 1.2;
const MAIN_LINE_LAYERS = ['land', 'state', 'country', 'primary', 'motorway'];

/** Coasts, borders and main roads, as strong at every zoom as the phone draws them at street level. */
const CAR_LINE_STYLES = LINE_STYLES.filter(
  ({ layer, color }) => MAIN_LINE_LAYERS.includes(layer) && color !== 'halo',
).map((style) => ({ ...style, opacity: { ...style.opacity, from: style.opacity.to } }));

const layers: MapLayerFactory[] = [
  createGroundLayer,
  createRadarLayer,
  (context) => createLineLayer(context, CAR_LINE_STYLES),
  () => ({
    ...createAlertOutlineLayer(),
    selectInput: (state) => selectActiveAlerts(state).filter(isWarning),
  }),
  (context) => createLabelLayer(context, [LOCATION_OBSTACLES]),
  createLocationLayer,
];

export const CAR_LAYERS = layers.map((createLayer) => magnifyLayer(createLayer, MAGNIFICATION));
