import mapshaper from 'mapshaper';

const NATURAL_EARTH_DIRECTORY = 'share/cartopy/shapefiles/natural_earth';

export function getNaturalEarthPath(dataDirectory, name) {
  return `${dataDirectory}/${NATURAL_EARTH_DIRECTORY}/${name}.shp`;
}

/** Reads the shapefile at `path`, applies mapshaper `commands` and returns GeoJSON features. */
export async function readShapefile(path, commands = '') {
  const output = await mapshaper.applyCommands(
    `-quiet -i "${path}" ${commands} -o output.json format=geojson geojson-type=FeatureCollection`,
  );
  return JSON.parse(output['output.json']).features.filter((feature) => feature.geometry);
}

export function createFeature(type, coordinates, properties = {}) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}
