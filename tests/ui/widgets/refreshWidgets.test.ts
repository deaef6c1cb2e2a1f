import { readFileSync } from 'node:fs';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { DAY_MS, MINUTE_MS } from '@/core/time';
import type { WidgetPayload } from '@/core/widgets/types';
import { addLocation, deleteLocation } from '@/state/savedLocations/slice';
import { setSite } from '@/state/sites/slice';
import {
  refreshWidgets,
  refreshWidgetsHeadless,
  serializeTask,
  startWidgetUpdates,
} from '@/ui/widgets/refreshWidgets';

import { createAlert, createAlertList, NOW_MS } from '../../support/alerts';
import { createFakeRadar } from '../../support/fakeRadar';
import { createFakeServices } from '../../support/fakeServices';
import { HOME, WORK } from '../../support/savedLocations';
import { loadTestTypefaces } from '../../support/skia';
import { startStore } from '../../support/startStore';

const FORMAT = { sizePt: 48, zoom: 7.5, frameCount: 1 };
const NORMAN = { lat: 35.2226, lon: -97.4395 };
const typefaces = loadTestTypefaces();

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function startWidgets(locationIds: string[], { hasPosition = false, format = FORMAT } = {}) {
  const services = createFakeServices();
  const radar = createFakeRadar(services.server);
  radar.publishLoop(5);
  radar.publishLoop(1, { siteId: 'KINX' });
  services.server.handlers.set('/alerts', () => ({ data: createAlertList([createAlert()]) }));
  if (hasPosition) services.location.allow(NORMAN);
  const { store, stop } = await startStore(services);
  [HOME, WORK].forEach((location) => store.dispatch(addLocation(location)));
  await jest.advanceTimersByTimeAsync(100);

  const payloads: WidgetPayload[] = [];
  const surface = {
    format,
    listLocationIds: async () => locationIds,
    publish: async (payload: WidgetPayload) => void payloads.push(payload),
  };
  const widgets = { surfaces: [surface], setBackgroundRefresh: jest.fn(async () => {}) };
  const dependencies = { store, services, typefaces };
  const getSnapshot = () => payloads.at(-1)!.snapshots[0]!;
  const refresh = () => refreshWidgets(dependencies, widgets).then(getSnapshot);
  const refreshHeadless = async () => {
    stop();
    await refreshWidgetsHeadless(services, widgets);
    return getSnapshot();
  };
  return { store, services, radar, widgets, dependencies, getSnapshot, refresh, refreshHeadless };
}

function decodePixels(base64: string): number[][] {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
  const info = {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const bytes = image.readPixels(0, 0, info)!;
  return Array.from({ length: bytes.length / 4 }, (_, index) =>
    Array.from(bytes.subarray(4 * index, 4 * index + 4)),
  );
}

test('a widget shows the radar of its location, whichever the map shows', async () => {
  const { store, refresh } = await startWidgets([WORK.id]);
  store.dispatch(setSite('KTLX'));

  const snapshot = await refresh();

  expect(snapshot).toMatchObject({ title: 'Work', url: 'couplet://locations/open?id=work' });
  expect(snapshot.entries[0]!.scanText).toMatch(/^KINX · \d/);
});

test('the thumbnail has the colour of the echo', async () => {
  const { frames } = await (await startWidgets([HOME.id])).refresh();

  // 40 dBZ is yellow-orange.
  const echoPixels = decodePixels(frames[0]!.image).filter(([red, , blue]) => red! > 200 && blue! < 90);

  expect(echoPixels.length).toBeGreaterThan(2 * FORMAT.sizePt ** 2);
});

test('the overlay has a warning’s outline only until it expires', async () => {
  const { overlays } = await (await startWidgets([HOME.id])).refresh();

  const hasOutline = (overlay: string) =>
    decodePixels(overlay).some((pixel) => pixel.join() === '255,59,59,255');

  expect(overlays.map(hasOutline)).toEqual([true, false]);
});

test('acceptance check 10: the widget of a deleted location shows the current location', async () => {
  const { store, refresh } = await startWidgets([WORK.id], { hasPosition: true });
  store.dispatch(deleteLocation(WORK.id));

  expect(await refresh()).toMatchObject({
    locationId: WORK.id,
    title: 'Near Norman',
    url: 'couplet://locations/open',
  });
});

test('without any location, a widget shows the last radar', async () => {
  const { store, refresh } = await startWidgets(['current']);
  store.dispatch(setSite('KINX'));

  expect((await refresh()).url).toBe('couplet://locations/open?site=KINX');
});

test('without a location or a radar, a widget asks for one', async () => {
  const { entries } = await (await startWidgets(['current'])).refresh();

  expect(entries).toMatchObject([{ status: { title: 'No location yet' } }]);
});

test('a snapshot for the watch has a loop, oldest frame first', async () => {
  const { refresh } = await startWidgets([HOME.id], { format: { ...FORMAT, frameCount: 3 } });

  const minutes = (await refresh()).frames.map(({ timeText }) => /:(\d\d)/.exec(timeText)![1]);

  expect(minutes).toEqual(['56', '58', '00']);
});

test('the only value that a request takes from the position is the radar', async () => {
  const { services, refresh } = await startWidgets(['current'], { hasPosition: true });
  services.server.requests.length = 0;

  await refresh();

  expect(services.server.getRequests('/scan').map(({ params }) => params)).toEqual([
    { site: 'KTLX', product: 'REF' },
  ]);
  expect(JSON.stringify(services.server.requests.map(({ url, params }) => [url, params]))).not.toMatch(
    /35\.2|97\.4/,
  );
});

test('two widgets under one radar share one download', async () => {
  const { services, refresh } = await startWidgets([HOME.id, 'current'], { hasPosition: true });
  services.server.requests.length = 0;

  await refresh();

  expect(services.server.getRequests('/scan')).toHaveLength(1);
});

test('without a surface, nothing is requested and the background task is off', async () => {
  const { services, widgets, refresh } = await startWidgets([]);
  services.server.requests.length = 0;

  await refresh();

  expect(services.server.requests).toEqual([]);
  expect(widgets.setBackgroundRefresh).toHaveBeenLastCalledWith(false);
});

test('a surface turns the background task on', async () => {
  const { widgets, refresh } = await startWidgets([HOME.id]);

  await refresh();

  expect(widgets.setBackgroundRefresh).toHaveBeenLastCalledWith(true);
});

test('the position is not stored while every widget has a saved location', async () => {
  const { services, refresh } = await startWidgets([HOME.id], { hasPosition: true });

  await refresh();

  expect([...services.storage.records.values()].join()).not.toContain(`${NORMAN.lat}`);
});

test('a new scan on the map refreshes the widgets', async () => {
  const { store, radar, widgets, dependencies, getSnapshot } = await startWidgets([HOME.id]);
  store.dispatch(setSite('KTLX'));
  const stopUpdates = startWidgetUpdates(dependencies, widgets);
  await jest.advanceTimersByTimeAsync(100);

  radar.publishScan(NOW_MS + MINUTE_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS + 100);
  stopUpdates();

  expect(getSnapshot().frames[0]!.timeText).toMatch(/:01/);
});

describe('the background task', () => {
  test('fetches the warnings that were issued since the app closed', async () => {
    const { services, refreshHeadless } = await startWidgets([HOME.id]);
    const alerts = [createAlert({ id: 'new', title: 'Tornado Emergency' })];
    services.server.handlers.set('/alerts', () => ({ data: createAlertList(alerts, { version: 2 }) }));

    expect((await refreshHeadless()).entries[0]!.status.title).toBe('Tornado Emergency');
  });

  test('does not write the app’s stored state', async () => {
    const { services, refreshHeadless } = await startWidgets([HOME.id]);
    const setItem = jest.spyOn(services.storage, 'setItem');

    await refreshHeadless();
    await jest.advanceTimersByTimeAsync(100);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['widgets:scans:KTLX']);
  });

  test('uses the position that the app last had', async () => {
    const { refresh, refreshHeadless } = await startWidgets(['current'], { hasPosition: true });
    await refresh();

    expect((await refreshHeadless()).title).toBe('Near Norman');
  });

  test('ignores a position that is two days old', async () => {
    const { refresh, refreshHeadless } = await startWidgets(['current'], { hasPosition: true });
    await refresh();
    jest.setSystemTime(NOW_MS + 2 * DAY_MS);

    expect((await refreshHeadless()).url).toMatch(/site=KTLX$/);
  });

  test('keeps the last scan while offline, and reports its age and the outage', async () => {
    const { services, refresh, refreshHeadless } = await startWidgets([WORK.id]);
    await refresh();
    services.server.handlers.clear();
    jest.setSystemTime(NOW_MS + 40 * MINUTE_MS);

    expect((await refreshHeadless()).entries).toMatchObject([
      {
        isStale: true,
        scanText: expect.stringMatching(/^KINX · .*:00.* · out\sof\sdate$/),
        status: { title: 'Warnings unavailable' },
      },
    ]);
  });
});

test('the calls during a refresh share one further refresh', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 10)));
  const runTask = serializeTask(task);
  void runTask();
  await jest.advanceTimersByTimeAsync(1);

  void Promise.all([runTask(), runTask(), runTask()]);
  await jest.advanceTimersByTimeAsync(100);

  expect(task).toHaveBeenCalledTimes(2);
});

test('the Swift structs declare the fields of a snapshot', async () => {
  const snapshot = await (await startWidgets([HOME.id])).refresh();
  const source = readFileSync('targets/_shared/Snapshot.swift', 'utf8');
  const listSwiftFields = (name: string) => {
    const [body] = new RegExp(`struct ${name}: Decodable {[^]*?\\n}`).exec(source)!;
    return [...body.matchAll(/^ {2}let (\w+):/gm)].map(([, field]) => field).sort();
  };
  const [entry, frame] = [snapshot.entries[0]!, snapshot.frames[0]!];

  expect(['WidgetSnapshot', 'WidgetEntry', 'WidgetFrame', 'WidgetStatus'].map(listSwiftFields)).toEqual(
    [snapshot, entry, frame, entry.status].map((value) => Object.keys(value).sort()),
  );
});
