import { Skia } from '@shopify/react-native-skia';
import { PbfWriter } from 'pbf';

import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import { toMercator } from '@/core/geo/mercator';
import { setEntitlement } from '@/state/entitlement';
import { type BaseMap, updateSettings } from '@/state/settings';
import { createStore } from '@/state/store';
import { onlineGroundLayers, onlineLineLayers } from '@/ui/basemap/onlineLayers';
import { createGroundLayer, createLineLayer } from '@/ui/basemap/shapeLayers';
import { LINE_STYLES } from '@/ui/basemap/shapeStyles';
import type { MapLayerFactory } from '@/ui/map/mapLayer';

import { createFakeServices, type FakeResponse } from '../../support/fakeServices';
import { loadTestTypefaces, renderPixels } from '../../support/skia';

jest.useFakeTimers();

/** Interstate 35 crosses this view of Moore. */
const VIEWPORT = { ...toMercator({ lat: 35.34, lon: -97.49 }), zoom: 13, width: 300, height: 4 };
const DARK_LAND = '10,17,30,255';
const TINTED_RED = '158,0,0,255';
const TRANSPARENT = '0,0,0,0';
const GROUND_LAYERS = [createGroundLayer, ...onlineGroundLayers];
const MOTORWAY_STYLES = LINE_STYLES.filter(({ layer }) => layer === 'motorway');
const createMotorwayLayer: MapLayerFactory = (context) => createLineLayer(context, MOTORWAY_STYLES);

function createRedTile(): FakeResponse {
  const surface = Skia.Surface.Make(256, 256)!;
  surface.getCanvas().drawColor(Skia.Color('red'));
  return { data: Uint8Array.from(surface.makeImageSnapshot().encodeToBytes()).buffer };
}

/** A vector tile that covers its whole square and has no roads. */
function createRoadlessTile(): FakeResponse {
  const writer = new PbfWriter();
  const squareCommands = [9, 0, 0, 26, 8192, 0, 0, 8192, 8191, 0, 15];
  const writeFeature = () => writer.writePackedVarint(4, squareCommands);
  const writeLayer = () => {
    writer.writeStringField(1, 'coverage');
    writer.writeMessage(2, writeFeature, null);
  };
  writer.writeMessage(3, writeLayer, null);
  return { data: Uint8Array.from(writer.finish()).buffer };
}

/** Returns the distinct colours of one row once the tiles have loaded, and the requested zoom levels. */
async function renderMap(
  baseMap: BaseMap,
  factories: MapLayerFactory[],
  respond: (z: number) => FakeResponse,
) {
  const services = createFakeServices({ tier: 2 });
  const getLevel = (path = '') => Number(path.split('/')[3]);
  services.server.handlers.get = (path) => () => respond(getLevel(path));
  const store = await createStore(services);
  store.dispatch(setEntitlement({ ...BASE_ENTITLEMENT, tier: 2 }));
  store.dispatch(updateSettings({ baseMap }));
  const context = { store, services, typefaces: loadTestTypefaces(), redraw() {} };
  const layers = factories.map((createLayer) => createLayer(context));
  const draw = () =>
    renderPixels(VIEWPORT, (canvas) =>
      layers.forEach((layer) => layer.draw(canvas, VIEWPORT, layer.selectInput(store.getState()))),
    );
  draw();
  await jest.advanceTimersByTimeAsync(100);
  const getPixel = draw();
  const colors = [...new Set(Array.from({ length: VIEWPORT.width }, (_, x) => getPixel(x, 2).join()))];
  return { colors, levels: services.server.requests.map(({ url }) => getLevel(url)) };
}

test('imagery covers the bundled map', async () => {
  expect((await renderMap('satellite', GROUND_LAYERS, createRedTile)).colors).toEqual([TINTED_RED]);
});

test('no imagery request goes beyond zoom 12', async () => {
  expect(Math.max(...(await renderMap('satellite', GROUND_LAYERS, createRedTile)).levels)).toBe(12);
});

test('global imagery stands in outside the detailed coverage', async () => {
  const { colors } = await renderMap('satellite', GROUND_LAYERS, (z) =>
    z > 8 ? { status: 404 } : createRedTile(),
  );
  expect(colors).toEqual([TINTED_RED]);
});

test('the bundled map shows where imagery fails', async () => {
  expect((await renderMap('satellite', GROUND_LAYERS, () => ({ status: 502 }))).colors).toEqual([DARK_LAND]);
});

test('the standard map makes no request', async () => {
  expect(
    (await renderMap('standard', [...GROUND_LAYERS, ...onlineLineLayers], createRedTile)).levels,
  ).toEqual([]);
});

test('a road tile replaces the bundled roads inside its coverage', async () => {
  const { colors } = await renderMap(
    'transportation',
    [...onlineLineLayers, createMotorwayLayer],
    createRoadlessTile,
  );
  expect(colors).toEqual([TRANSPARENT]);
});

test('the bundled roads stay outside the coverage', async () => {
  const { colors } = await renderMap('transportation', [...onlineLineLayers, createMotorwayLayer], () => ({
    status: 404,
  }));
  expect(colors).not.toEqual([TRANSPARENT]);
});
