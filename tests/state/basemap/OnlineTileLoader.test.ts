import { BASE_ENTITLEMENT, type Tier } from '@/core/billing/entitlement';
import { OnlineTileLoader, type TileFormat } from '@/state/basemap/OnlineTileLoader';
import { setEntitlement } from '@/state/entitlement';
import { selectBaseMap, selectMapStyle, updateSettings } from '@/state/settings';

import { createFakeServices, type FakeResponse } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

jest.useFakeTimers();

const TILE = { z: 9, x: 117, y: 202 };
const PATH = '/tiles/9/117/202';
const createResponse = (text: string) => ({ data: new TextEncoder().encode(text).buffer });
const FORMAT: TileFormat<{ text: string }> = {
  baseMap: 'satellite',
  pathPrefix: '/tiles',
  maxTileCount: 16,
  decodeTile(bytes) {
    const text = new TextDecoder().decode(bytes);
    if (text !== 'tile') throw new Error(`Not a tile: ${text}`);
    return { text };
  },
  disposeTile() {},
};

async function startLoader(response: FakeResponse | null, tier: Tier = 2) {
  const { store, services } = await startStore(createFakeServices({ tier }));
  store.dispatch(updateSettings({ baseMap: 'satellite', mapStyle: 'light' }));
  if (response) services.server.handlers.set(PATH, () => response);
  async function requestTiles(tiles = [TILE]) {
    const loader = new OnlineTileLoader(store, services, FORMAT);
    loader.openRequest().setTiles(tiles);
    await jest.advanceTimersByTimeAsync(0);
    return loader;
  }
  const countRequests = () => services.server.requests.filter(({ url }) => url?.startsWith('/tiles')).length;
  return { store, services, requestTiles, countRequests };
}

test('a locked style makes no request', async () => {
  const { requestTiles, countRequests } = await startLoader(createResponse('tile'), 1);
  await requestTiles();
  expect(countRequests()).toBe(0);
});

test('a downgrade stops the retries', async () => {
  const { store, requestTiles, countRequests } = await startLoader({ status: 502 });
  await requestTiles();
  store.dispatch(setEntitlement({ ...BASE_ENTITLEMENT, tier: 1 }));
  await jest.advanceTimersByTimeAsync(30_000);
  expect(countRequests()).toBe(1);
});

test('a downgrade shows the standard map and keeps the choice', async () => {
  const { store } = await startLoader(null, 1);
  const state = store.getState();
  expect([selectBaseMap(state), state.settings.baseMap]).toEqual(['standard', 'satellite']);
});

test('imagery takes the dark style', async () => {
  const { store } = await startLoader(null);
  expect(selectMapStyle(store.getState())).toBe('dark');
});

test('a viewed tile loads from the device without a connection', async () => {
  const { services, requestTiles } = await startLoader(createResponse('tile'));
  await requestTiles();
  services.server.handlers.clear();
  expect((await requestTiles()).getTile(TILE)).toEqual({ text: 'tile' });
});

test('a corrupt cached tile is downloaded again', async () => {
  const { services, requestTiles } = await startLoader(createResponse('tile'));
  await services.fileCache.write(PATH, Uint8Array.of(1));
  expect((await requestTiles()).getTile(TILE)).toEqual({ text: 'tile' });
});

test('the page of a captive portal is not cached', async () => {
  const { services, requestTiles } = await startLoader(createResponse('<html>'));
  await requestTiles();
  expect(await services.fileCache.read(PATH)).toBeNull();
});

test('a failed tile loads when the connection returns', async () => {
  const { services, requestTiles } = await startLoader(null);
  services.connectivity.emit(false);
  const loader = await requestTiles();
  const offlineStatus = loader.getStatus();
  services.server.handlers.set(PATH, () => createResponse('tile'));
  services.connectivity.emit(true);
  await jest.advanceTimersByTimeAsync(0);
  expect([offlineStatus, loader.getStatus()]).toEqual(['failed', 'ready']);
});

test('a tile outside the coverage is requested once', async () => {
  const { requestTiles, countRequests } = await startLoader({ status: 404 });
  const loader = await requestTiles();
  await jest.advanceTimersByTimeAsync(30_000);
  expect([loader.getStatus(), countRequests()]).toEqual(['outOfCoverage', 1]);
});

test('at most four tiles load at once', async () => {
  const { services, requestTiles, countRequests } = await startLoader(null);
  const tiles = Array.from({ length: 9 }, (_, x) => ({ z: 4, x, y: 0 }));
  for (const { x } of tiles) services.server.handlers.set(`/tiles/4/${x}/0`, () => new Promise(() => {}));
  await requestTiles(tiles);
  expect(countRequests()).toBe(4);
});
