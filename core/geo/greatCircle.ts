export const EARTH_RADIUS_M = 6_371_000;

export interface LatLon {
  lat: number;
  lon: number;
}

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Returns the equivalent longitude from -180 up to 180. */
export function normalizeLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Haversine distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial bearing, clockwise from true north, from 0 up to 360. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const [fromLat, toLat, lonDelta] = [toRadians(from.lat), toRadians(to.lat), toRadians(to.lon - from.lon)];
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

export function getDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const [lat, bearing, arc] = [toRadians(from.lat), toRadians(bearingDeg), distanceM / EARTH_RADIUS_M];
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: toDegrees(Math.asin(sinLat)), lon: normalizeLongitude(from.lon + toDegrees(lonDelta)) };
}

export function getCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS.at(Math.round(bearingDeg / 22.5) % 16) ?? '';
}
