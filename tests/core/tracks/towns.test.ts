import type { MapLabel } from '@/core/basemap/tile';
import { getDestination } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';
import { createCell } from '@/core/tracks/cells';
import { findTownsInPath, getPathOrigins } from '@/core/tracks/towns';

import { createTrack } from '../../support/tracks';

const STORM = { lat: 35, lon: -98, headingDeg: 90, speedMps: 10, timeMs: 0, part: 'center' as const };

function createTown(name: string, bearingDeg: number, distanceKm: number, population = 1000): MapLabel {
  return {
    kind: 'town',
    name,
    population,
    ...toMercator(getDestination(STORM, bearingDeg, distanceKm * 1000)),
  };
}

const findNames = (labels: MapLabel[]) => findTownsInPath([STORM], labels).map(({ name }) => name);

test('towns are in the order of arrival', () => {
  expect(findNames([createTown('Far', 90, 30, 9000), createTown('Near', 100, 10)])).toEqual(['Near', 'Far']);
});

test('towns behind the storm, beside its path or more than an hour ahead are left out', () => {
  const labels = [createTown('Behind', 270, 10), createTown('Beside', 45, 20), createTown('Late', 90, 40)];
  expect(findNames(labels)).toEqual([]);
});

test('a town that two tiles hold is listed once', () => {
  expect(findNames([createTown('Moore', 90, 10), createTown('Moore', 90, 10.01)])).toEqual(['Moore']);
});

test("a town behind the cell's center but ahead of its TVS is listed", () => {
  const tvsPositions = [getDestination(STORM, 270, 15_000)];
  const [cell] = createCell(createTrack(0, { position: STORM, tvs: true, tvsPositions }));
  const towns = findTownsInPath(getPathOrigins(cell!), [createTown('Moore', 270, 10)]);
  expect(towns).toMatchObject([{ name: 'Moore', part: 'tvs' }]);
});

test('a TVS that follows the center has its own arrival', () => {
  const tvs = { ...STORM, ...getDestination(STORM, 270, 5000), part: 'tvs' as const };
  const towns = findTownsInPath([tvs, STORM], [createTown('Moore', 90, 1)]);
  expect(towns.map(({ part }) => part)).toEqual(['center', 'tvs']);
});
