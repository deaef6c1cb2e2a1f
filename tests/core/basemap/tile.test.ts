import { openArchive } from '@/core/basemap/archive';
import { decodeTile } from '@/core/basemap/tile';
import sites from '@/core/generated/sites.json';
import { getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { fromMercator, toMercator } from '@/core/geo/mercator';

import { createFakeBasemap } from '../../support/fakeBasemap';

const MOORE = { lat: 35.3395, lon: -97.4867 };

function getAddress(position: LatLon) {
  const { x, y } = toMercator(position);
  return { z: 8, x: Math.floor(x * 256), y: Math.floor(y * 256) };
}

const openBundledArchive = async () => openArchive(await createFakeBasemap().openFile());

async function decodeTileAt(position: LatLon) {
  return decodeTile((await openBundledArchive()).readTile(getAddress(position)), getAddress(position));
}

test('a town decodes within 50 m of its position', async () => {
  const { labels } = await decodeTileAt(MOORE);
  const moore = labels.find(({ name }) => name === 'Moore')!;
  expect(getDistanceM(fromMercator(moore), MOORE)).toBeLessThan(50);
});

test('an interstate carries its route number', async () => {
  const { labels } = await decodeTileAt(MOORE);
  expect(labels).toContainEqual(expect.objectContaining({ kind: 'interstate', name: '35' }));
});

test('a US tile has land, counties and roads', async () => {
  const { shapes } = await decodeTileAt(MOORE);
  expect(shapes.map(({ layer }) => layer)).toEqual(expect.arrayContaining(['land', 'county', 'motorway']));
});

test('open water decodes to nothing', async () => {
  expect(await decodeTileAt({ lat: 26, lon: -90 })).toMatchObject({ shapes: [], labels: [] });
});

test.each([
  ['Toronto', 43.7001, -79.4163],
  ['Dededo Village', 13.5178, 144.8391],
  ['Århus', 56.1567, 10.2108],
  ['Jyväskylä', 62.2415, 25.7209],
  ['Berlin', 52.5244, 13.4105],
  ['Sydney', -33.8679, 151.2073],
])('%s is labelled', async (name, lat, lon) => {
  expect((await decodeTileAt({ lat, lon })).labels.map((label) => label.name)).toContain(name);
});

test('every radar site has full detail', async () => {
  const archive = await openBundledArchive();
  expect(sites.filter((site) => archive.findStoredTile(getAddress(site)).z < 8)).toEqual([]);
});
