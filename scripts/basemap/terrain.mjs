import { readFile } from 'node:fs/promises';

import { area } from '@turf/area';
import { bbox } from '@turf/bbox';

import { intersectsRegion, MAX_WORLD_LEVEL } from './regions.mjs';
import { createFeature, getNaturalEarthPath, readShapefile } from './shapefile.mjs';

const MIN_LAKE_AREA_M2 = 1e6;
// The Canadian Shield and the tundra have enough small lakes to fill the size budget alone.
const MIN_NORTHERN_LAKE_AREA_M2 = 25e6;

function isLakeIncluded(ring) {
  const [longitude, latitude] = ring[0];
  const isNorthern = longitude < -50 && latitude > 49;
  const lake = createFeature('Polygon', [ring]);
  const minAreaM2 = isNorthern ? MIN_NORTHERN_LAKE_AREA_M2 : MIN_LAKE_AREA_M2;
  return intersectsRegion(bbox(lake)) && area(lake) >= minAreaM2;
}

async function readDetailedLand() {
  const url = new URL(import.meta.resolve('@geo-maps/earth-lands-100m/map.geo.json'));
  const [multiPolygon] = JSON.parse(await readFile(url, 'utf8')).geometries;
  return multiPolygon.coordinates.map(([shore, ...lakes]) =>
    createFeature('Polygon', [shore, ...lakes.filter(isLakeIncluded)]),
  );
}

export async function readTerrainSources(dataDirectory) {
  const getPath = (name) => getNaturalEarthPath(dataDirectory, name);
  const eraseLakes = `-erase "${getPath('physical/ne_10m_lakes')}"`;
  return [
    {
      layer: 'land',
      maxLevel: MAX_WORLD_LEVEL,
      features: await readShapefile(getPath('physical/ne_10m_land'), eraseLakes),
    },
    { layer: 'land', minLevel: MAX_WORLD_LEVEL + 1, features: await readDetailedLand() },
    {
      layer: 'urban',
      minLevel: 5,
      features: await readShapefile(getPath('cultural/ne_10m_urban_areas')),
    },
    {
      // Above level 6 these centre lines are visibly offset from the boundaries that follow them.
      layer: 'river',
      minLevel: 4,
      maxLevel: 6,
      features: await readShapefile(getPath('physical/ne_10m_rivers_lake_centerlines')),
    },
  ];
}
