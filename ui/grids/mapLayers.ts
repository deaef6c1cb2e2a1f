import type { MapLayerFactory } from '../map/mapLayer';
import { createBarbLayer } from './barbLayer';
import { createFillLayer } from './fillLayer';
import { createIsolineLayer } from './isolineLayer';

export const gridFillLayers: MapLayerFactory[] = [createFillLayer];

export const gridLineLayers: MapLayerFactory[] = [
  (context) => createBarbLayer(context, 'model'),
  (context) => createBarbLayer(context, 'analysis'),
  (context) => createIsolineLayer(context, 'model'),
  (context) => createIsolineLayer(context, 'analysis'),
  (context) => createIsolineLayer(context, 'contour'),
];
