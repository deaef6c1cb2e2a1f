import type { MapLayerFactory } from '../map/mapLayer';
import { createBarbLayer } from './barbLayer';
import { createFillLayer } from './fillLayer';
import { createIsolineLayer, ISOLINE_KINDS } from './isolineLayer';

export const gridFillLayers: MapLayerFactory[] = [createFillLayer];

export const gridLineLayers: MapLayerFactory[] = [
  (context) => createBarbLayer(context, 'model'),
  (context) => createBarbLayer(context, 'analysis'),
  ...ISOLINE_KINDS.map(
    (kind): MapLayerFactory =>
      (context) =>
        createIsolineLayer(context, kind),
  ),
];
