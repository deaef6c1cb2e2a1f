import { selectIsLayerActive } from '@/state/layers';
import { selectCameraTarget, setViewport } from '@/state/map';
import { radarApi } from '@/state/radar/api';
import { selectProductListParams } from '@/state/radar/productList';
import { selectIsPlaying, selectProductCode, selectTilt } from '@/state/radar/selectors';
import { selectSite, setSite } from '@/state/sites/slice';
import { createStore } from '@/state/store';
import { startTvEffects, TOOLBAR_TIMEOUT_MS } from '@/state/tv/effects';
import { selectVisibleMenu } from '@/state/tv/menus';
import {
  pressRemoteKey,
  type RemoteKey,
  selectIsBackHandled,
  TOOLBAR_BUTTONS,
  type ToolbarButton,
} from '@/state/tv/remote';
import { selectTvWarningNotice } from '@/state/tv/warnings';

import { createAlert, createAlertList, FAILED_FEEDS, NOW_MS } from '../../support/alerts';
import { createFakeRadar } from '../../support/fakeRadar';
import { createFakeServices } from '../../support/fakeServices';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.clearAllTimers());

async function startTv({
  siteId = 'KTLX' as string | null,
  alertList = createAlertList([createAlert()]),
} = {}) {
  const services = createFakeServices();
  createFakeRadar(services.server).publishLoop(2);
  services.server.handlers.set('/alerts', () => ({ data: alertList }));
  const store = await createStore(services);
  if (siteId) store.dispatch(setSite(siteId));
  store.dispatch(setViewport({ x: 0.23, y: 0.39, zoom: 8, width: 960, height: 540 }));
  startTvEffects(store, services);
  await jest.advanceTimersByTimeAsync(0);
  const pressKeys = (...keys: RemoteKey[]) => keys.forEach((key) => store.dispatch(pressRemoteKey(key)));
  const pressButton = (button: ToolbarButton) =>
    pressKeys(...Array<RemoteKey>(TOOLBAR_BUTTONS.indexOf(button)).fill('right'), 'select');
  function getFocusedTitle() {
    const menu = selectVisibleMenu(store.getState());
    return menu?.items[menu.focusedIndex]?.title;
  }
  return { store, services, getState: store.getState, pressKeys, pressButton, getFocusedTitle };
}

describe('first launch', () => {
  it('chooses a radar by region', async () => {
    const { getState, pressKeys } = await startTv({ siteId: null });
    pressKeys('select', 'select');
    expect(selectSite(getState())?.state).toBe('AL');
  });

  it('leaves the app on Back instead of showing an empty map', async () => {
    const { getState } = await startTv({ siteId: null });
    expect(selectIsBackHandled(getState())).toBe(false);
  });
});

describe('toolbar', () => {
  it('pauses the loop, which plays from the start', async () => {
    const { getState, pressButton } = await startTv();
    pressButton('play');
    expect(selectIsPlaying(getState())).toBe(false);
  });

  it('hides when the remote is idle', async () => {
    const { getState } = await startTv();
    await jest.advanceTimersByTimeAsync(TOOLBAR_TIMEOUT_MS);
    expect(getState().tv.mode).toBe('hidden');
  });

  it('returns on Select without activating a button', async () => {
    const { getState, pressKeys } = await startTv();
    pressKeys('back', 'select');
    expect([getState().tv.mode, selectIsPlaying(getState())]).toEqual(['toolbar', true]);
  });

  it('gives Back to the system once it is hidden', async () => {
    const { getState, pressKeys } = await startTv();
    pressKeys('back');
    expect(selectIsBackHandled(getState())).toBe(false);
  });
});

describe('map', () => {
  it('adds up pans that arrive before it has settled', async () => {
    const { getState, pressKeys, pressButton } = await startTv();
    pressButton('pan');
    pressKeys('right');
    const stepX = getState().tv.pendingCamera!.x - 0.23;
    pressKeys('right');
    expect((getState().tv.pendingCamera!.x - 0.23) / Math.abs(stepX)).toBeCloseTo(2);
  });

  it('zooms in by one level', async () => {
    const { getState, pressButton } = await startTv();
    pressButton('zoomIn');
    expect(selectCameraTarget(getState())).toMatchObject({ zoom: 9 });
  });
});

describe('menus', () => {
  it('lists the nearest radar after the selected one', async () => {
    const { pressKeys, pressButton, getFocusedTitle } = await startTv();
    pressButton('sites');
    pressKeys('down');
    expect(getFocusedTitle()).toMatch(/^(TOKC|KOUN|KCRI) /);
  });

  it('changes the product', async () => {
    const { getState, pressKeys, pressButton } = await startTv();
    pressButton('products');
    pressKeys('down', 'select');
    expect(selectProductCode(getState())).toBe('VEL');
  });

  it('changes the tilt', async () => {
    const { store, services, getState, pressKeys, pressButton } = await startTv();
    services.server.handlers.set('/products', () => ({ data: [{ code: 'REF', tilts: [0.5, 0.9] }] }));
    await store.dispatch(radarApi.endpoints.getProducts.initiate(selectProductListParams(getState())!));
    pressButton('products');
    pressKeys('up', 'select', 'down', 'select');
    expect(selectTilt(getState())).toBe(0.9);
  });

  it('switches a layer off', async () => {
    const { getState, pressKeys, pressButton } = await startTv();
    pressButton('layers');
    pressKeys('select');
    expect(selectIsLayerActive(getState(), 'warnings')).toBe(false);
  });

  it('keeps the focus on the last item', async () => {
    const { pressKeys, pressButton, getFocusedTitle } = await startTv();
    pressButton('layers');
    pressKeys('right', 'down');
    expect(getFocusedTitle()).toBe('Times in UTC');
  });

  it('moves the map to a warning', async () => {
    const { getState, pressKeys, pressButton } = await startTv();
    pressButton('warnings');
    pressKeys('select');
    expect(selectCameraTarget(getState())).toMatchObject({
      positions: expect.arrayContaining([{ lat: 35.25, lon: -97.6 }]),
    });
  });
});

describe('warning panel', () => {
  it('reports no warnings from a current feed', async () => {
    const { getState } = await startTv({ alertList: createAlertList([]) });
    expect(selectTvWarningNotice(getState())).toBe('No warnings in range');
  });

  it('reports a failed feed', async () => {
    const { getState } = await startTv({ alertList: createAlertList([], { feeds: FAILED_FEEDS }) });
    expect(selectTvWarningNotice(getState())).toMatch(/^Warnings unavailable/);
  });
});
