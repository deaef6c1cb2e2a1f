import { lineChunk } from '@turf/line-chunk';

import { MAX_LEVEL } from './regions.mjs';
import { createFeature, getNaturalEarthPath, readShapefile } from './shapefile.mjs';

const ROAD_MIN_LEVELS = { motorway: 4, primary: 6, secondary: 7, local: 8 };
const SHIELD_MIN_LEVELS = { interstate: 6, freeway: 7, federal: 7, route: 8 };
/** Distance between shield candidates at MAX_LEVEL; it doubles with each lower level. */
const SHIELD_SPACING_KM = 9;
const ROUTE_NUMBER_PATTERN = /^[A-Z]?\d{1,3}[A-Z]?$/;

// mapshaper expressions that give each road its layer, shield design and route number.
const NORTH_AMERICA_COMMANDS = `
  -rename-fields category=class
  -filter "!['Ferry','Winter','Trail'].includes(type) && !['U/C','Closed'].includes(category)"
  -each "layer = ['Freeway','Tollway'].includes(type) || category === 'Interstate' ? 'motorway'
           : category === 'Federal' || type === 'Primary' ? 'primary'
           : category === 'State' || type === 'Secondary' ? 'secondary' : 'local',
         shield = prefix === 'I' ? 'interstate' : prefix === 'US' ? 'federal'
           : layer === 'motorway' ? 'freeway' : 'route'"`;
const OTHER_CONTINENT_COMMANDS = `
  -filter "['Europe','Oceania','Asia'].includes(continent) && !/Ferry|Track/.test(type)"
  -each "layer = type === 'Major Highway' ? 'motorway' : 'primary',
         shield = layer === 'motorway' ? 'freeway' : 'route',
         number = local || label"`;

async function readRoads(dataDirectory, dissolveFields) {
  const readFile = (name, commands) =>
    readShapefile(
      getNaturalEarthPath(dataDirectory, `cultural/${name}`),
      `${commands} -dissolve ${dissolveFields} -explode`,
    );
  return [
    ...(await readFile('ne_10m_roads_north_america', NORTH_AMERICA_COMMANDS)),
    ...(await readFile('ne_10m_roads', OTHER_CONTINENT_COMMANDS)),
  ];
}

/** Returns the middle vertex of each `spacingKm` section of `route`. */
function createShieldFeature(route, spacingKm) {
  const points = lineChunk(route, spacingKm).features.map(
    ({ geometry: { coordinates } }) => coordinates[Math.floor(coordinates.length / 2)],
  );
  const { shield, number } = route.properties;
  return createFeature('MultiPoint', points, { kind: shield, name: number });
}

function createShieldSource(routes, level) {
  const spacingKm = SHIELD_SPACING_KM * 2 ** (MAX_LEVEL - level);
  const features = routes
    .filter(({ properties }) => level >= SHIELD_MIN_LEVELS[properties.shield])
    .map((route) => createShieldFeature(route, spacingKm));
  return { layer: 'shield', minLevel: level, maxLevel: level, features };
}

export async function readRoadSources(dataDirectory) {
  const roads = await readRoads(dataDirectory, 'layer');
  const routes = (await readRoads(dataDirectory, 'shield,number')).filter(({ properties }) =>
    ROUTE_NUMBER_PATTERN.test(properties.number),
  );
  return [
    ...Object.entries(ROAD_MIN_LEVELS).map(([layer, minLevel]) => ({
      layer,
      minLevel,
      features: roads.filter(({ properties }) => properties.layer === layer),
    })),
    ...[...new Set(Object.values(SHIELD_MIN_LEVELS))].map((level) => createShieldSource(routes, level)),
  ];
}
