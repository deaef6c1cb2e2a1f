/** Zoom levels up to this one cover the world; higher levels cover only REGION_BOUNDS. */
export const MAX_WORLD_LEVEL = 4;
export const MAX_LEVEL = 8;

/** [west, south, east, north] in degrees, with a radar's range added around each region. */
export const REGION_BOUNDS = {
  contiguousUsAndCanada: [-130, 22.5, -49, 59.5],
  alaska: [-180, 51, -130, 71.5],
  westernAleutians: [172, 51, 180, 54],
  hawaii: [-161, 18, -154, 23],
  puertoRico: [-70, 16.5, -63, 20],
  guam: [144, 12.5, 146.5, 16],
  koreaAndOkinawa: [124, 24, 131, 39.5],
  germanyAndDenmark: [3, 46, 17, 59.5],
  finland: [17, 58.5, 33, 70.5],
  australia: [112, -44, 154, -10],
};

export function intersectsRegion([west, south, east, north]) {
  return Object.values(REGION_BOUNDS).some(
    (region) => west < region[2] && east > region[0] && south < region[3] && north > region[1],
  );
}

function getTileBounds({ level, x, y }) {
  const tileCount = 2 ** level;
  const getLongitude = (column) => (column / tileCount) * 360 - 180;
  const getLatitude = (row) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / tileCount))) * 180) / Math.PI;
  return [getLongitude(x), getLatitude(y + 1), getLongitude(x + 1), getLatitude(y)];
}

/** Lists the tiles that the archive holds at `level`. */
export function listTiles(level) {
  const tiles = [];
  for (let x = 0; x < 2 ** level; x++) {
    for (let y = 0; y < 2 ** level; y++) tiles.push({ level, x, y });
  }
  return tiles.filter((tile) => level <= MAX_WORLD_LEVEL || intersectsRegion(getTileBounds(tile)));
}
