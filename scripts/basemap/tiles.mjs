import GeoJsonVt from 'geojson-vt';
import vtpbf from 'vt-pbf';

import { listTiles, MAX_LEVEL } from './regions.mjs';

const POINT_TYPE = 1;
const POLYGON_TYPE = 3;
/** Below MAX_LEVEL, a tile keeps the largest town of each cell in a grid of this many columns. */
const TOWN_GRID_SIZE = 12;

/** Lengths are in tile units. MAX_LEVEL is magnified to street level, so it keeps more detail. */
function getLevelOptions(level) {
  return level === MAX_LEVEL
    ? { extent: 8192, tolerance: 4, buffer: 40, minRingArea: 400 }
    : { extent: 2048, tolerance: 2, buffer: 16, minRingArea: 200 };
}

function getRingArea(ring) {
  const doubleArea = ring
    .slice(1)
    .reduce((sum, [x, y], index) => sum + ring[index][0] * y - x * ring[index][1], 0);
  return Math.abs(doubleArea) / 2;
}

/** Moves the edge where the sources cut land at 180° into the buffer, so that it is not drawn as a coast. */
function hideAntimeridianEdge(ring, { level, x: column }) {
  const { extent, buffer } = getLevelOptions(level);
  return ring.map(([x, y]) => {
    if (column === 0 && x <= 0) return [-buffer, y];
    return column === 2 ** level - 1 && x >= extent ? [extent + buffer, y] : [x, y];
  });
}

/** The app draws a layer as one path, so one feature without properties is enough. */
function mergeShapes(features, tile) {
  const { type } = features[0];
  const parts = features.flatMap((feature) => feature.geometry);
  const geometry =
    type === POLYGON_TYPE
      ? parts
          .filter((ring) => getRingArea(ring) >= getLevelOptions(tile.level).minRingArea)
          .map((ring) => hideAntimeridianEdge(ring, tile))
      : parts;
  return geometry.length > 0 ? [{ type, geometry, tags: {} }] : [];
}

/** Drops the points in the buffer, which belong to a neighbouring tile. */
function clipPoints(features, { extent }) {
  const isInside = (point) => point.every((value) => value >= 0 && value < extent);
  return features
    .map((feature) => ({ ...feature, geometry: feature.geometry.filter(isInside) }))
    .filter((feature) => feature.geometry.length > 0);
}

function selectLargestTowns(towns, { extent }) {
  const townsByCell = new Map();
  for (const town of [...towns].sort((a, b) => a.tags.population - b.tags.population)) {
    const cell = town.geometry[0].map((value) => Math.floor((value / extent) * TOWN_GRID_SIZE));
    townsByCell.set(cell.join(), town);
  }
  return [...townsByCell.values()];
}

function reduceFeatures(layer, features, tile) {
  const options = getLevelOptions(tile.level);
  if (features.length === 0) return [];
  if (features[0].type !== POINT_TYPE) return mergeShapes(features, tile);
  const points = clipPoints(features, options);
  return layer === 'town' && tile.level < MAX_LEVEL ? selectLargestTowns(points, options) : points;
}

/** Cuts `sources` into the Mapbox Vector Tiles of `level`. Open water gives an empty tile. */
export function encodeLevel(sources, level) {
  const { extent, tolerance, buffer } = getLevelOptions(level);
  const tiles = listTiles(level).map((tile) => ({ ...tile, layers: {} }));
  for (const { layer, features, minLevel = 0, maxLevel = MAX_LEVEL } of sources) {
    if (level < minLevel || level > maxLevel) continue;
    // geojson-vt does not simplify at maxZoom, so maxZoom is one level higher.
    const index = new GeoJsonVt(
      { type: 'FeatureCollection', features },
      { extent, tolerance, buffer, maxZoom: level + 1, indexMaxZoom: 0 },
    );
    for (const { x, y, layers } of tiles) {
      const reduced = reduceFeatures(layer, index.getTile(level, x, y)?.features ?? [], { level, x });
      if (reduced.length > 0) (layers[layer] ??= { features: [] }).features.push(...reduced);
    }
  }
  return tiles.map(({ layers, ...tile }) => ({
    ...tile,
    bytes: vtpbf.fromGeojsonVt(layers, { version: 2, extent }),
  }));
}
