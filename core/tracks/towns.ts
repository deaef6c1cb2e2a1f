import type { MapLabel } from '../basemap/tile';
import { getDestination, type LatLon } from '../geo/greatCircle';
import { fromMercator } from '../geo/mercator';
import { HOUR_MS, SECOND_MS } from '../time';
import { type Approach, estimateApproach, type MovingStorm } from './arrival';
import type { Cell } from './cells';

/** The radar's own forecast ends here too. */
const PATH_DURATION_MS = HOUR_MS;
const MAX_ARRIVAL_COUNT = 12;

export type StormPart = 'center' | 'mesocyclone' | 'tvs';

export interface PathOrigin extends MovingStorm {
  part: StormPart;
}

export interface TownArrival extends Approach {
  name: string;
  part: StormPart;
}

interface RotatingCell extends Cell {
  tvsPositions: LatLon[];
  circulations: (LatLon & { meso: boolean })[];
}

const compareTimes = (first: Approach, second: Approach) => first.timeMs - second.timeMs;

/** A TVS has its own entry, so that a town never looks passed while a TVS is still to come. */
const isSameEvent = (first: TownArrival, second: TownArrival) =>
  first.name === second.name && (first.part === 'tvs') === (second.part === 'tvs');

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

/** Returns the first arrival at each of the largest towns in the paths of `origins`, earliest first. */
export function findTownsInPath(origins: readonly PathOrigin[], labels: readonly MapLabel[]): TownArrival[] {
  const towns = labels.filter((label) => label.kind === 'town');
  const arrivals = origins.flatMap((origin) => getArrivals(origin, towns)).sort(compareTimes);
  return arrivals
    .filter((town, index) => arrivals.findIndex((other) => isSameEvent(other, town)) === index)
    .sort((first, second) => second.population - first.population)
    .slice(0, MAX_ARRIVAL_COUNT)
    .sort(compareTimes);
}
