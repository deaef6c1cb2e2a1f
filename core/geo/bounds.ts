import type { LatLon } from './greatCircle';

/** `bounds` is west, south, east, north. West exceeds east across the antimeridian. */
export function isWithinBounds(bounds: readonly number[], { lat, lon }: LatLon): boolean {
  const [west = 0, south = 0, east = 0, north = 0] = bounds;
  const width = east >= west ? east - west : east - west + 360;
  return (lon - west + 360) % 360 <= width && lat >= south && lat <= north;
}
