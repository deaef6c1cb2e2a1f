import { z } from 'zod';

import type { MapLabel } from '../basemap/tile';
import { formatCoordinates } from '../geo/coordinates';
import { getDistanceM, type LatLon } from '../geo/greatCircle';
import { fromMercator } from '../geo/mercator';

export const MAX_LOCATION_COUNT = 30;
export const MAX_NAME_LENGTH = 40;
/** The zoom at which the map opens on a location. */
export const LOCATION_ZOOM = 8;
const MAX_TOWN_DISTANCE_M = 60_000;

export interface SavedLocation extends LatLon {
  id: string;
  name: string;
  /** Ascending in the list. A deletion leaves a gap. */
  order: number;
}

export const locationFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});

/** The name of the nearest town among `labels`, or the coordinates where no town is near. */
export function getDefaultName(labels: readonly MapLabel[], position: LatLon): string {
  const [nearest] = labels
    .filter((label) => label.kind === 'town')
    .map((town) => ({ name: town.name, distanceM: getDistanceM(position, fromMercator(town)) }))
    .filter(({ distanceM }) => distanceM <= MAX_TOWN_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.name.slice(0, MAX_NAME_LENGTH) ?? formatCoordinates(position, 2);
}
