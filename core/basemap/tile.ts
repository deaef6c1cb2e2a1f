import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import type { Point } from '../geo/mercator';
import type { TileAddress } from '../geo/tiles';

const SHAPE_LAYERS = [
  'land',
  'urban',
  'river',
  'county',
  'state',
  'country',
  'local',
  'secondary',
  'primary',
  'motorway',
  // Only in online road tiles: the area where they replace the bundled roads.
  'coverage',
] as const;
const LABEL_LAYERS = ['town', 'region', 'shield'] as const;

export type ShapeLayer = (typeof SHAPE_LAYERS)[number];
export const POLYGON_LAYERS: readonly ShapeLayer[] = ['land', 'urban', 'coverage'];
export type ShieldKind = 'interstate' | 'freeway' | 'federal' | 'route';

/** `x` and `y` are in Web Mercator. */
export interface MapLabel extends Point {
  kind: 'town' | 'region' | ShieldKind;
  name: string;
  /** Zero for anything but a town. */
  population: number;
}

export interface BasemapTile {
  /** Width of the tile in the units of `shapes`, which reach slightly past its edges. */
  extent: number;
  shapes: { layer: ShapeLayer; lines: Point[][] }[];
  labels: MapLabel[];
}

function listFeatures(layer: VectorTileLayer | undefined) {
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

function decodeLabels(layer: VectorTileLayer | undefined, address: TileAddress): MapLabel[] {
  const tileCount = 2 ** address.z;
  return listFeatures(layer).flatMap((feature) => {
    const { kind = layer?.name, name, population = 0 } = feature.properties;
    return feature
      .loadGeometry()
      .flat()
      .map((point) => ({
        kind: kind as MapLabel['kind'],
        name: String(name),
        population: Number(population),
        x: (address.x + point.x / feature.extent) / tileCount,
        y: (address.y + point.y / feature.extent) / tileCount,
      }));
  });
}

export function decodeTile(bytes: Uint8Array, address: TileAddress): BasemapTile {
  const { layers } = new VectorTile(new PbfReader(bytes));
  return {
    extent: Object.values(layers)[0]?.extent ?? 1,
    shapes: SHAPE_LAYERS.filter((layer) => layer in layers).map((layer) => ({
      layer,
      lines: listFeatures(layers[layer]).flatMap((feature) => feature.loadGeometry()),
    })),
    labels: LABEL_LAYERS.flatMap((layer) => decodeLabels(layers[layer], address)),
  };
}
