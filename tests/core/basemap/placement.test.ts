import { createBox, placeLabels, type PlacementOptions } from '@/core/basemap/placement';
import type { MapLabel } from '@/core/basemap/tile';
import { getWorldSize, type Viewport } from '@/core/geo/mercator';

const VIEWPORT: Viewport = { x: 0.25, y: 0.4, zoom: 10, width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

/** `offsetPt` is to the east of the viewport's centre. */
function createLabel(name: string, offsetPt: number, fields: Partial<MapLabel> = {}): MapLabel {
  const x = VIEWPORT.x + offsetPt / getWorldSize(VIEWPORT.zoom);
  return { kind: 'town', name, population: 1000, x, y: VIEWPORT.y, ...fields };
}

function placeTestLabels(labels: MapLabel[], options: Partial<PlacementOptions> = {}, viewport = VIEWPORT) {
  const measureLabel = () => ({ width: 50, height: 12 });
  return placeLabels(labels, viewport, { measureLabel, obstacles: [], marginPt: 0, ...options });
}

const getNames = (placed: ReturnType<typeof placeTestLabels>) => placed.map(({ label }) => label.name);

test('the larger of two overlapping towns is kept', () => {
  const labels = [createLabel('Noble', 0), createLabel('Norman', 45, { population: 120_000 })];
  expect(getNames(placeTestLabels(labels))).toEqual(['Norman']);
});

test('towns with room between them are both kept', () => {
  expect(placeTestLabels([createLabel('Noble', 0), createLabel('Norman', 100)])).toHaveLength(2);
});

test('a shield never overlaps a town', () => {
  const labels = [
    createLabel('35', 20, { kind: 'interstate' }),
    createLabel('Moore', 0, { population: 60_000 }),
  ];
  expect(getNames(placeTestLabels(labels))).toEqual(['Moore']);
});

test('a route does not repeat its shield nearby', () => {
  const labels = [0, 100].map((offsetPt) => createLabel('35', offsetPt, { kind: 'interstate' }));
  expect(placeTestLabels(labels)).toHaveLength(1);
});

test('a town moves clear of a marker', () => {
  const [placed] = placeTestLabels([createLabel('Norman', 0)], {
    obstacles: [createBox(CENTER, { width: 8, height: 8 })],
  });
  expect(Math.abs(placed!.center.y - CENTER.y)).toBeGreaterThan(4 + 6);
});

test('a town is dropped rather than moved far from its position', () => {
  const obstacles = [createBox(CENTER, { width: 60, height: 60 })];
  expect(placeTestLabels([createLabel('Norman', 0)], { obstacles })).toEqual([]);
});

test('a village is hidden in the national view', () => {
  expect(placeTestLabels([createLabel('Noble', 0)], {}, { ...VIEWPORT, zoom: 4 })).toEqual([]);
});

test('a town across the antimeridian is placed', () => {
  const [placed] = placeTestLabels([createLabel('Adak', 0, { x: 0.0001 })], {}, { ...VIEWPORT, x: 1 });
  expect(placed!.center.x).toBeCloseTo(226.2, 1);
});
