import type { LatLon } from './greatCircle';

/** Four decimals resolve about 10 m. */
export function formatCoordinates({ lat, lon }: LatLon, decimalCount = 4): string {
  const formatAngle = (angleDeg: number) => `${Math.abs(angleDeg).toFixed(decimalCount)}°`;
  return `${formatAngle(lat)}${lat < 0 ? 'S' : 'N'}, ${formatAngle(lon)}${lon < 0 ? 'W' : 'E'}`;
}
