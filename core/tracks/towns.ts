import type { MapLabel } from '../basemap/tile';
import { getDestination, type LatLon } from '../geo/greatCircle';
import { fromMercator } from '../geo/mercator';
import { HOUR_MS, SECOND_MS } from '../time';
import { type Approach, estimateApproach, type MovingStorm } from './arrival';

/** The radar's own forecast ends here too. */
const PATH_DURATION_MS = HOUR_MS;
const MAX_TOWN_COUNT = 12;

export interface TownArrival extends Approach {
  name: string;
}

export function getPathEnd(storm: MovingStorm): LatLon {
  return getDestination(storm, storm.headingDeg, (storm.speedMps * PATH_DURATION_MS) / SECOND_MS);
}

/** Returns the largest towns in the storm's path, in the order of arrival. */
export function findTownsInPath(storm: MovingStorm, labels: readonly MapLabel[]): TownArrival[] {
  const arrivals = labels
    .filter((label) => label.kind === 'town')
    .map((town) => ({ ...town, ...estimateApproach(storm, fromMercator(town)) }))
    .filter(({ kind, timeMs }) => kind === 'arriving' && timeMs - storm.timeMs <= PATH_DURATION_MS)
    .sort((first, second) => second.population - first.population);
  // Neighbouring tiles repeat the labels near their common edge.
  return arrivals
    .filter((town, index) => arrivals.findIndex(({ name }) => name === town.name) === index)
    .slice(0, MAX_TOWN_COUNT)
    .sort((first, second) => first.timeMs - second.timeMs);
}
