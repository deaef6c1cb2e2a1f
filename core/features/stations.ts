import RBush, { type BBox } from 'rbush';

import { getDistanceM, type LatLon } from '../geo/greatCircle';
import { getWorldSize, type Point, type Size, toMercator } from '../geo/mercator';
import { MINUTE_MS } from '../time';

export const MAX_REPORT_AGE_MS = 90 * MINUTE_MS;
const STRONG_GUST_MPS = 18;

export interface StationReport {
  timeMs: number;
  geometry: { coordinates: [lon: number, lat: number] };
  properties: {
    stationId: string;
    temperatureC: number | null;
    windSpeedMps: number | null;
    windGustMps: number | null;
  };
}

export interface Station<Report extends StationReport = StationReport> {
  position: LatLon;
  mercator: Point;
  /** Oldest first. */
  reports: Report[];
}

export function getStationPosition({ geometry }: Pick<StationReport, 'geometry'>): LatLon {
  const [lon, lat] = geometry.coordinates;
  return { lat, lon };
}

/** Strong gusts come first, then complete reports, then larger airports, whose identifiers have no digit. */
function getPriority(reports: readonly StationReport[]): number {
  const values = reports.map((report) => report.properties);
  const hasStrongGust = values.some(({ windGustMps }) => (windGustMps ?? 0) >= STRONG_GUST_MPS);
  const isComplete = values.some(
    ({ temperatureC, windSpeedMps }) => temperatureC !== null && windSpeedMps !== null,
  );
  const isLargeAirport = !/\d/.test(values[0]?.stationId ?? '');
  return 4 * Number(hasStrongGust) + 2 * Number(isComplete) + Number(isLargeAirport);
}

/** Groups reports, given oldest first, by station. The result is in order of priority for the map. */
export function groupStations<Report extends StationReport>(reports: readonly Report[]): Station<Report>[] {
  const stations = new Map<string, Station<Report>>();
  for (const report of reports) {
    const { stationId } = report.properties;
    if (!stations.has(stationId)) {
      const position = getStationPosition(report);
      stations.set(stationId, { position, mercator: toMercator(position), reports: [] });
    }
    stations.get(stationId)?.reports.push(report);
  }
  return [...stations]
    .map(([id, station]) => ({ id, station, priority: getPriority(station.reports) }))
    .sort((first, second) => second.priority - first.priority || (first.id < second.id ? -1 : 1))
    .map(({ station }) => station);
}

export function getCurrentReport<Report extends StationReport>(
  { reports }: Station<Report>,
  timeMs: number,
): Report | undefined {
  return reports.findLast((report) => report.timeMs <= timeMs && timeMs - report.timeMs <= MAX_REPORT_AGE_MS);
}

/** Keeps the stations whose plots of `size` do not overlap. Neither a pan nor a loop step changes the choice. */
export function thinStations<Item extends Station>(
  stations: readonly Item[],
  zoom: number,
  size: Size,
): Item[] {
  const worldSize = getWorldSize(zoom);
  const occupied = new RBush<BBox>();
  return stations.filter(({ mercator }) => {
    // The seam is moved from the antimeridian, which has stations on both sides, to the Indian Ocean.
    const [minX, minY] = [((mercator.x + 0.3) % 1) * worldSize, mercator.y * worldSize];
    const box = { minX, minY, maxX: minX + size.width, maxY: minY + size.height };
    if (occupied.collides(box)) return false;
    occupied.insert(box);
    return true;
  });
}

export function findNearestReport<Report extends StationReport>(
  stations: readonly Station<Report>[],
  position: LatLon,
  timeMs: number,
  maxDistanceM: number,
): { report: Report; distanceM: number } | null {
  let nearest = null;
  for (const station of stations) {
    const distanceM = getDistanceM(position, station.position);
    if (distanceM > (nearest?.distanceM ?? maxDistanceM)) continue;
    const report = getCurrentReport(station, timeMs);
    if (report) nearest = { report, distanceM };
  }
  return nearest;
}
