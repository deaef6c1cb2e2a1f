import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import { router } from 'expo-router';

import { projectPosition, unprojectPoint } from '@/core/geo/mercator';
import { updateFeatureOptions } from '@/state/features/options';
import type { FeatureLayerId } from '@/state/features/windowQuery';
import { setLayerOpacity } from '@/state/layers';
import { createStrikeLayer } from '@/ui/features/lightning/strikeLayer';
import { createStationLayer } from '@/ui/features/observation/stationLayer';
import { STATION_OBSTACLES } from '@/ui/features/observation/stationPlacement';
import { createStormLayer } from '@/ui/features/probability/stormLayer';
import type { MapLayerFactory } from '@/ui/map/mapLayer';

import {
  CENTER,
  createMetadata,
  createReport,
  createStorm,
  createStormBody,
  createStrikeBody,
  createStrikeColumns,
  VIEWPORT,
} from '../../support/featureResponses';
import { loadTestTypefaces, renderPixels } from '../../support/skia';
import { startFeatureLayer } from '../../support/startFeatureLayer';

jest.useFakeTimers();

const FACTORIES: Record<FeatureLayerId, MapLayerFactory> = {
  lightning: createStrikeLayer,
  observation: createStationLayer,
  probability: createStormLayer,
};
const STORM_EDGE = projectPosition(VIEWPORT, { ...CENTER, lon: CENTER.lon + 0.2 });

async function startMapLayer(id: FeatureLayerId, data: object) {
  const { store, services } = await startFeatureLayer(id, { data });
  const layer = FACTORIES[id]({ store, services, typefaces: loadTestTypefaces(), redraw: () => {} });
  const draw = (canvas: SkCanvas, viewport = VIEWPORT) =>
    layer.draw(canvas, viewport, layer.selectInput(store.getState()));
  const tap = (x: number, y: number) =>
    layer.handleTap?.({ x, y }, VIEWPORT, layer.selectInput(store.getState()));
  return { store, draw, tap, getPixel: (x: number, y: number) => renderPixels(VIEWPORT, draw)(x, y) };
}

const startStation = (values: Parameters<typeof createReport>[1]) =>
  startMapLayer('observation', { ...createMetadata(), features: [createReport(5, values)] });

test('20,000 strikes are drawn in one call', async () => {
  const viewport = { ...VIEWPORT, width: 1000, height: 500 };
  const getPosition = (index: number) =>
    unprojectPoint(viewport, { x: 5 * (index % 200), y: 5 * Math.floor(index / 200) });
  const agesMin = Array.from({ length: 20_000 }, (_, index) => 14 - index / 2000);
  const { draw } = await startMapLayer('lightning', {
    ...createMetadata(),
    ...createStrikeColumns(agesMin, getPosition),
  });
  const canvas = { drawVertices: jest.fn() };
  const makeVertices = jest.spyOn(Skia, 'MakeVertices');
  draw(canvas as unknown as SkCanvas, viewport);
  expect(canvas.drawVertices).toHaveBeenCalledTimes(1);
  expect(makeVertices.mock.calls[0]?.[1]).toHaveLength(20_000 * 3);
});

test('a strike fades with age', async () => {
  const alphas = [];
  for (const ageMin of [0, 9, 14, 16]) {
    alphas.push((await startMapLayer('lightning', createStrikeBody([ageMin]))).getPixel(100, 100)[3]);
  }
  expect(alphas).toEqual([255, expect.closeTo(185, -1.5), expect.closeTo(102, -1), 0]);
});

test('a tap beside a strike is left to the layers below', async () => {
  expect((await startMapLayer('lightning', createStrikeBody([1]))).tap(115, 100)).toBe(false);
});

test('an outline has the colour of the chosen hazard', async () => {
  const { store, getPixel } = await startMapLayer('probability', createStormBody([createStorm(1, 100)]));
  expect(getPixel(STORM_EDGE.x, STORM_EDGE.y)).toEqual([0xfb, 0xd9, 0xff, 255]);
  store.dispatch(updateFeatureOptions({ hazard: 'tornado' }));
  expect(getPixel(STORM_EDGE.x, STORM_EDGE.y)).toEqual([0x98, 0xa3, 0xb5, 255]);
});

test('the opacity applies to an outline', async () => {
  const { store, getPixel } = await startMapLayer('probability', createStormBody([createStorm(1, 100)]));
  store.dispatch(setLayerOpacity({ id: 'probability', opacity: 0.4 }));
  expect(getPixel(STORM_EDGE.x, STORM_EDGE.y)[3]).toBe(102);
});

test('a tap inside an outline opens that storm', async () => {
  (await startMapLayer('probability', createStormBody([createStorm(1, 50)]))).tap(100, 110);
  expect(router.push).toHaveBeenCalledWith({ pathname: '/features/storm', params: { id: '7-1' } });
});

test('the staff of a barb points into the wind', async () => {
  const { getPixel } = await startStation({ windDirectionDeg: 180 });
  expect([getPixel(100, 115)[3], getPixel(100, 85)[3]]).toEqual([255, 0]);
});

test('a variable wind has no staff', async () => {
  expect((await startStation({ windDirectionDeg: null })).getPixel(100, 85)[3]).toBe(0);
});

test('a scattered sky fills the right half of the circle', async () => {
  const { getPixel } = await startStation({ skyCover: 'SCT' });
  expect([getPixel(97, 100)[0], getPixel(102, 100)[0]]).toEqual([0x06, 0xf2]);
});

test('a plotted station is an obstacle for place names', async () => {
  const { store } = await startStation({});
  const boxes = STATION_OBSTACLES.getBoxes(VIEWPORT, STATION_OBSTACLES.selectInput(store.getState()));
  expect(boxes).toEqual([{ minX: 74, maxX: 124, minY: 85, maxY: 115 }]);
});
