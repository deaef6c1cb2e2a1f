import type { MapLayerFactory } from '../map/mapLayer';
import { createCrosshairLayer } from './crosshairLayer';

export const inspectorLayers: MapLayerFactory[] = [createCrosshairLayer];
