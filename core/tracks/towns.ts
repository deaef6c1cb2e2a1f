import type { MapLabel } from '../basemap/tile';
import { getDestination, type LatLon } from '../geo/greatCircle';
import { fromMercator } from '../geo/mercator';
import { HOUR_MS, SECOND_MS } from '../time';
import { type Approach, estimateApproach, type MovingStorm } from './arrival';
import type { Cell } from './cells';

/** The radar's own forecast ends here too. */
const PATH_DURATION_MS = HOUR_MS;
const MAX_TOWN_COUNT = 12;

export type StormPart = 'center' | 'mesocyclone' | 'tvs';

export interface PathOrigin extends MovingStorm {
  part: StormPart;
}

export interface TownArrival extends Approach {
  name: string;
  /** The part of the storm that arrives first. */
  part: StormPart;
}

interface RotatingCell extends Cell {
  tvsPositions: LatLon[];
  circulations: (LatLon & { meso: boolean })[];
}

const compareTimes = (first: Approach, second: Approach) => first.timeMs - second.timeMs;

/** A tornado can be 15 km from the cell's center, so each signature has a path. Empty without a motion. */
export function getPathOrigins(cell: RotatingCell): PathOrigin[] {
  const { motion, timeMs } = cell;
  if (!motion) return [];
  const createOrigins = (part: StormPart, positions: LatLon[]) =>
    positions.map(({ lat, lon }) => ({ lat, lon, timeMs, part, ...motion }));
  return [
    ...createOrigins('tvs', cell.tvsPositions),
    ...createOrigins(
      'mesocyclone',
      cell.circulations.filter(({ meso }) => meso),
    ),
    ...createOrigins('center', [cell]),
  ];
}

export function getPathEnd(storm: MovingStorm): LatLon {
  return getDestination(storm, storm.headingDeg, (storm.speedMps * PATH_DURATION_MS) / SECOND_MS);
}

function getArrivals(origin: PathOrigin, towns: MapLabel[]) {
  return towns
    .map((town) => ({ ...town, part: origin.part, ...estimateApproach(origin, fromMercator(town)) }))
    .filter(({ kind, timeMs }) => kind === 'arriving' && timeMs - origin.timeMs <= PATH_DURATION_MS);
}

/** Returns the largest towns in the path of any of `origins`, each with its first arrival, earliest first. */
export function findTownsInPath(origins: readonly PathOrigin[], labels: readonly MapLabel[]): TownArrival[] {
  const towns = labels.filter((label) => label.kind === 'town');
  const arrivals = origins.flatMap((origin) => getArrivals(origin, towns)).sort(compareTimes);
  return arrivals
    .filter((town, index) => arrivals.findIndex(({ name }) => name === town.name) === index)
    .sort((first, second) => second.population - first.population)
    .slice(0, MAX_TOWN_COUNT)
    .sort(compareTimes);
}
