import type { LatLon } from '../geo/greatCircle';

/** `west` exceeds `east` across the antimeridian. */
export function isWithinBounds(
  [west, south, east, north]: readonly [number, number, number, number],
  position: LatLon,
) {
  const width = east >= west ? east - west : east - west + 360;
  return (position.lon - west + 360) % 360 <= width && position.lat >= south && position.lat <= north;
}
