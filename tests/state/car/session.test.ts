import type { LatLon } from '@/core/geo/greatCircle';
import { MINUTE_MS } from '@/core/time';
import { TICK_INTERVAL_MS } from '@/services/car/types';
import type { Alert } from '@/state/alerts/types';
import { locateCar, panCarMap, selectCarCenter } from '@/state/car/camera';
import { startCarSession } from '@/state/car/session';
import {
  selectCarFeedNotice,
  selectCarLocationNotice,
  selectCarRadarStatus,
  selectCarWarningStatus,
} from '@/state/car/status';
import { selectDisplayedScan } from '@/state/radar/selectors';
import { updateSettings } from '@/state/settings';
import { selectSite, setSite } from '@/state/sites/slice';
import { startFrameCache } from '@/ui/radar/FrameCache';

import { createAlert, createAlertList, createBox, FAILED_FEEDS, MOORE, NOW_MS } from '../../support/alerts';
import { createFakeRadar } from '../../support/fakeRadar';
import { createFakeServices } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

const SOUTH_OF_MOORE = { lat: 35, lon: -97.49 };
const TULSA = { lat: 36.15, lon: -95.99 };

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ['setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const flushPromises = () => new Promise(setImmediate);

function createServices(alerts: Alert[] = []) {
  const services = createFakeServices();
  const radar = createFakeRadar(services.server);
  radar.publishScan(NOW_MS);
  services.location.permission = 'granted';
  services.server.handlers.set('/alerts', () => ({ data: createAlertList(alerts) }));
  return { ...services, radar };
}

/** No timer ever fires, as on a locked iPhone. `drive` moves the clock and the ticker only. */
async function startLockedSession(
  services: ReturnType<typeof createServices>,
  position: LatLon | null = MOORE,
) {
  const gps = { position };
  const listeners = new Set<() => void>();
  const session = await startCarSession(services, {
    startTicker: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    readPosition: async () => gps.position ?? Promise.reject(new Error('No fix')),
  });
  startFrameCache(session.store, session.services);
  async function drive(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
      jest.setSystemTime(Date.now() + TICK_INTERVAL_MS);
      listeners.forEach((listener) => listener());
      await flushPromises();
    }
  }
  await flushPromises();
  return { ...session, getState: session.store.getState, gps, drive };
}

describe('radar', () => {
  it('shows a new scan although no timer fires', async () => {
    const services = createServices();
    const { getState, drive } = await startLockedSession(services);
    const scan = services.radar.publishScan(NOW_MS + 10_000);
    await drive(30_000);
    expect(selectDisplayedScan(getState())).toEqual(scan);
  });

  it('marks a scan as out of date after 15 minutes', async () => {
    const { getState, drive } = await startLockedSession(createServices());
    await drive(15 * MINUTE_MS + TICK_INTERVAL_MS);
    expect(selectCarRadarStatus(getState())).toMatchObject({ detail: 'Out of date', tone: 'danger' });
  });

  it('reports a request that never answers', async () => {
    const services = createServices();
    services.server.handlers.set(
      '/scan',
      ({ signal }) => new Promise((_resolve, reject) => signal?.addEventListener?.('abort', reject)),
    );
    const { getState, drive } = await startLockedSession(services);
    await drive(10_000);
    expect(selectCarRadarStatus(getState()).detail).toBe('Radar unavailable');
  });

  it('changes to the nearest radar during the drive', async () => {
    const { getState, gps, drive } = await startLockedSession(createServices());
    gps.position = TULSA;
    await drive(TICK_INTERVAL_MS);
    expect(selectSite(getState())?.id).toBe('KINX');
  });

  it('says that no radar covers the map', async () => {
    const { getState } = await startLockedSession(createServices(), { lat: 30, lon: -45 });
    expect(selectCarRadarStatus(getState()).title).toBe('No radar here');
  });

  it('sends no request after it has stopped', async () => {
    const services = createServices();
    const { stop, drive } = await startLockedSession(services);
    stop();
    const requestCount = services.server.requests.length;
    await drive(MINUTE_MS);
    expect(services.server.requests).toHaveLength(requestCount);
  });
});

describe('nearest warning', () => {
  it('says when the car is inside it', async () => {
    const { getState } = await startLockedSession(createServices([createAlert()]));
    expect(selectCarWarningStatus(getState())).toMatchObject({ title: 'Tornado Warning', isOverCar: true });
  });

  it('gives its distance and direction', async () => {
    const { getState } = await startLockedSession(createServices([createAlert()]), SOUTH_OF_MOORE);
    expect(selectCarWarningStatus(getState()).detail).toMatch(/^17 mi N · until /);
  });

  it('appears although no timer fires', async () => {
    const alerts: Alert[] = [];
    const services = createServices();
    services.server.handlers.set('/alerts', () => ({ data: createAlertList([...alerts]) }));
    const { getState, drive } = await startLockedSession(services);
    alerts.push(createAlert());
    await drive(30_000);
    expect(selectCarWarningStatus(getState()).title).toBe('Tornado Warning');
  });

  it('ignores a warning in another state', async () => {
    const distantAlert = createAlert({ polygon: createBox(-88, 41, -87, 42) });
    const { getState } = await startLockedSession(createServices([distantAlert]));
    expect(selectCarWarningStatus(getState()).title).toBe('No warnings near you');
  });

  it('is unknown when the feed has failed', async () => {
    const services = createServices();
    services.server.handlers.set('/alerts', () => ({ data: createAlertList([], { feeds: FAILED_FEEDS }) }));
    const { getState } = await startLockedSession(services);
    expect(selectCarWarningStatus(getState()).title).toMatch(/^Warnings unavailable/);
  });

  it('is unknown when a warning has no outline', async () => {
    const { getState } = await startLockedSession(
      createServices([createAlert({ polygon: [], isPolygonComplete: false })]),
    );
    expect(selectCarWarningStatus(getState()).kind).toBe('unknown');
  });

  it('is marked when the connection is lost', async () => {
    const services = createServices([createAlert()]);
    const { getState, drive } = await startLockedSession(services);
    services.server.handlers.clear();
    await drive(30_000);
    expect(selectCarFeedNotice(getState())).toBe('Warnings not updating');
  });

  it('does not expire into an all-clear while offline', async () => {
    const services = createServices([createAlert()]);
    const { getState, drive } = await startLockedSession(services);
    services.server.handlers.clear();
    await drive(31 * MINUTE_MS);
    expect(selectCarWarningStatus(getState()).kind).toBe('unknown');
  });
});

describe('position', () => {
  it('no longer moves the map after a pan', async () => {
    const { store, getState, gps, drive } = await startLockedSession(createServices());
    store.dispatch(panCarMap({ x: 0, y: 50 }));
    gps.position = SOUTH_OF_MOORE;
    await drive(TICK_INTERVAL_MS);
    expect(selectCarCenter(getState()).lat).toBeGreaterThan(MOORE.lat);
  });

  it('moves the map again after Locate', async () => {
    const { store, getState, gps, drive } = await startLockedSession(createServices());
    store.dispatch(panCarMap({ x: 0, y: 50 }));
    store.dispatch(locateCar());
    gps.position = SOUTH_OF_MOORE;
    await drive(TICK_INTERVAL_MS);
    expect(selectCarCenter(getState())).toEqual(SOUTH_OF_MOORE);
  });

  it('is dropped after a minute without a fix', async () => {
    const { getState, gps, drive } = await startLockedSession(createServices());
    gps.position = null;
    await drive(MINUTE_MS);
    expect(selectCarLocationNotice(getState())).toBe('No GPS signal');
  });

  it('is never asked for with a prompt', async () => {
    const services = createServices();
    Object.assign(services.location, { permission: 'undetermined', promptAnswer: 'granted' });
    const { getState } = await startLockedSession(services);
    expect(selectCarLocationNotice(getState())).toBe('Location is off');
  });
});

describe('storage', () => {
  it('supplies the phone’s last radar and units', async () => {
    const services = createServices([createAlert()]);
    const phone = await startStore(services);
    phone.store.dispatch(setSite('KTLX'));
    phone.store.dispatch(updateSettings({ units: 'metric' }));
    await jest.advanceTimersByTimeAsync(100);
    const { getState } = await startLockedSession(services, null);
    expect(selectCarWarningStatus(getState()).detail).toMatch(/^2 km W of radar/);
  });

  it('may be unreadable', async () => {
    const services = createServices();
    services.storage.getItem = () => Promise.reject(new Error('The file is protected'));
    const { getState } = await startLockedSession(services);
    expect(selectCarRadarStatus(getState()).tone).toBe('success');
  });

  it('keeps the phone’s settings unchanged', async () => {
    const services = createServices();
    await startLockedSession(services);
    await jest.advanceTimersByTimeAsync(100);
    expect(services.storage.records.has('persist:settings')).toBe(false);
  });
});
