import { getBearingDeg, getDistanceM, type LatLon, normalizeLongitude, toRadians } from '../geo/greatCircle';
import { containsPosition, toLatLon } from './geometry';
import type { AlertFields } from './types';

export interface AlertOffset<Alert> {
  alert: Alert;
  /** To the closest point of the outline; 0 inside it. */
  distanceM: number;
  /** Null inside the outline. */
  bearingDeg: number | null;
}

/** Returns the closest point of each edge, in an equirectangular projection centred on `origin`. */
function getClosestEdgePoints(ring: LatLon[], origin: LatLon): LatLon[] {
  const lonWeight = Math.cos(toRadians(origin.lat)) ** 2;
  return ring.map((start, index) => {
    const end = ring[index + 1] ?? start;
    const [edgeLon, edgeLat] = [end.lon - start.lon, end.lat - start.lat];
    const dotProduct =
      normalizeLongitude(origin.lon - start.lon) * edgeLon * lonWeight + (origin.lat - start.lat) * edgeLat;
    const ratio = Math.min(1, Math.max(0, dotProduct / (edgeLon ** 2 * lonWeight + edgeLat ** 2 || 1)));
    return { lat: start.lat + ratio * edgeLat, lon: start.lon + ratio * edgeLon };
  });
}

/** Of several alerts that cover `origin`, the first wins. Alerts without an outline are skipped. */
export function findNearestAlert<Alert extends AlertFields>(
  alerts: readonly Alert[],
  origin: LatLon,
): AlertOffset<Alert> | null {
  let nearest: AlertOffset<Alert> | null = null;
  for (const alert of alerts) {
    if (containsPosition(alert, origin)) return { alert, distanceM: 0, bearingDeg: null };
    for (const ring of alert.polygon.flat()) {
      for (const point of getClosestEdgePoints(ring.map(toLatLon), origin)) {
        const distanceM = getDistanceM(origin, point);
        if (!nearest || distanceM < nearest.distanceM) {
          nearest = { alert, distanceM, bearingDeg: getBearingDeg(origin, point) };
        }
      }
    }
  }
  return nearest;
}
