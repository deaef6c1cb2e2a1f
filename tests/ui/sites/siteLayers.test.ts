import sites from '@/core/generated/sites.json';
import { getDestination, type LatLon } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';
import { selectCameraTarget, setCameraTarget } from '@/state/map';
import { selectSite, setSite } from '@/state/sites/slice';
import { createRangeRingLayer, createSiteMarkerLayer } from '@/ui/sites/siteLayers';

import { loadTestTypefaces, renderPixels } from '../../support/skia';
import { startStore } from '../../support/startStore';

const SIZE = { width: 41, height: 41 };

const getSite = (id: string) => sites.find((site) => site.id === id)!;
const createViewport = (center: LatLon, zoom: number) => ({ ...toMercator(center), zoom, ...SIZE });

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-05-20T21:00:00Z') }));

async function tapSite(id: string, zoom: number) {
  const { store, services } = await startStore();
  store.dispatch(setSite('KTLX'));
  store.dispatch(setCameraTarget(null));
  const layer = createSiteMarkerLayer({ store, services, typefaces: loadTestTypefaces(), redraw() {} });
  layer.handleTap!({ x: 20, y: 20 }, createViewport(getSite(id), zoom), layer.selectInput(store.getState()));
  return store.getState();
}

test('a tap selects a neighbouring site', async () => {
  expect(selectSite(await tapSite('KINX', 7))?.id).toBe('KINX');
});

test('a tap at storm scale keeps the camera', async () => {
  expect(selectCameraTarget(await tapSite('KINX', 7))).toBeNull();
});

test('a tap at regional scale moves the camera', async () => {
  expect(selectCameraTarget(await tapSite('KINX', 5))).not.toBeNull();
});

test('a closed site has no marker to tap', async () => {
  expect(selectSite(await tapSite('KLIX', 9))?.id).toBe('KTLX');
});

test('the range ring passes through the range of the site', () => {
  const site = getSite('PGUA');
  const viewport = createViewport(getDestination(site, 90, site.rangeM), 9);
  const getPixel = renderPixels(SIZE, (canvas) =>
    createRangeRingLayer().draw(canvas, viewport, { site, mapStyle: 'dark' }),
  );
  expect([17, 20, 23].map((x) => getPixel(x, 20)[3]! > 0)).toEqual([false, true, false]);
});
