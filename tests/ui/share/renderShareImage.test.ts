import { toMercator } from '@/core/geo/mercator';
import { setArchiveWindow } from '@/state/archive/slice';
import { setUserPosition } from '@/state/location/slice';
import { setInspectedPosition } from '@/state/map';
import { openPanes } from '@/state/panes/actions';
import { addLocation } from '@/state/savedLocations/slice';
import { updateSettings } from '@/state/settings';
import { selectShareCaption } from '@/state/share';
import { setSite } from '@/state/sites/slice';
import { startFrameCache } from '@/ui/radar/FrameCache';
import { renderShareImage } from '@/ui/share/renderShareImage';

import { createAlertList, MOORE, NOW_MS } from '../../support/alerts';
import { createFakeRadar } from '../../support/fakeRadar';
import { createFakeServices } from '../../support/fakeServices';
import { HOME } from '../../support/savedLocations';
import { loadTestTypefaces } from '../../support/skia';
import { startStore } from '../../support/startStore';

const VIEWPORT = { ...toMercator(MOORE), zoom: 9, width: 160, height: 80 };

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function startMap(frameCount = 1) {
  const services = createFakeServices({ tier: 2 });
  const radar = createFakeRadar(services.server);
  radar.publishLoop(frameCount);
  services.server.handlers.set('/alerts', () => ({ data: createAlertList([]) }));
  const { store } = await startStore(services);
  startFrameCache(store, services);
  store.dispatch(updateSettings({ timeDisplay: 'utc' }));
  store.dispatch(setSite('KTLX'));
  await jest.advanceTimersByTimeAsync(100);
  const render = () => renderShareImage({ store, services, typefaces: loadTestTypefaces() }, VIEWPORT, 1);
  return { store, services, radar, render, getCaption: () => selectShareCaption(store.getState()) };
}

test('the image is named and described by its site, product and time', async () => {
  expect(await (await startMap()).render()).toMatchObject({
    fileName: 'couplet-KTLX-REF-20260520T2100Z.png',
    description: 'KTLX Oklahoma City, Reflectivity · 0.5°, May 20, 2026, 21:00 UTC',
  });
});

test('the position, a saved location and the inspected point change no byte of the image', async () => {
  const { store, render } = await startMap();
  const expected = (await render())!.base64;

  store.dispatch(setUserPosition(MOORE));
  store.dispatch(addLocation(HOME));
  store.dispatch(setInspectedPosition(MOORE));

  expect((await render())!.base64).toBe(expected);
});

test('the image has each pane', async () => {
  const { store, radar, render } = await startMap();
  radar.publishLoop(1, { productCode: 'VEL' });

  store.dispatch(openPanes(2));
  await jest.advanceTimersByTimeAsync(100);

  expect((await render())?.description).toContain('Reflectivity · 0.5°, Velocity · 0.5°');
});

test('there is no image without a scan', async () => {
  expect(await (await startMap(0)).render()).toBeNull();
});

test('the caption reports that warnings are unavailable', async () => {
  const { services, getCaption } = await startMap();
  services.server.handlers.delete('/alerts');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getCaption()?.notice).toMatch(/^Warnings unavailable/);
});

test('the caption marks a frame of the archive', async () => {
  const { store, getCaption } = await startMap();

  store.dispatch(setArchiveWindow({ startMs: NOW_MS - 3_600_000, endMs: NOW_MS, timeMs: NOW_MS }));
  await jest.advanceTimersByTimeAsync(100);

  expect(getCaption()).toMatchObject({ isArchive: true, date: 'May 20, 2026' });
});
