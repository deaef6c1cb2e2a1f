import { getWidgetInfo, requestWidgetUpdateById, type WidgetInfo } from 'react-native-android-widget';

import { MINUTE_MS } from '@/core/time';
import { buildTimeline } from '@/core/widgets/timeline';
import { widgetHost } from '@/services/widgets/widgetHost';
import { createAndroidWidgets, getLocationKey } from '@/ui/widgets/native/androidWidgets';

import { createAlert, getTimeAfter, MOORE, NOW_MS } from '../../support/alerts';
import { createFakeServices } from '../../support/fakeServices';

jest.mock('@/services/widgets/widgetHost', () => ({ widgetHost: { scheduleUpdate: jest.fn() } }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  getWidgetInfo: jest.fn(),
  requestWidgetUpdateById: jest.fn(),
}));

const { buildWidgetTree } = jest.requireActual('react-native-android-widget/src/api/build-widget-tree');

const { entries } = buildTimeline({
  nowMs: NOW_MS,
  units: 'metric',
  timeDisplay: 'utc',
  position: MOORE,
  siteLabel: 'KTLX',
  scanTimeMs: NOW_MS,
  warnings: [createAlert({ expires: getTimeAfter(5) })],
  feedHealth: { confirmedMs: NOW_MS, outage: null, isRadarSupported: true },
  hasUnmappedWarnings: false,
});
const SNAPSHOT = {
  locationId: 'home',
  title: 'Home',
  url: 'couplet://locations/open?id=home',
  frames: [{ image: 'frame', timeText: '' }],
  overlays: ['outlined', 'plain'],
  entries,
};

async function createSurface() {
  jest.useFakeTimers({ now: NOW_MS });
  jest.mocked(getWidgetInfo).mockResolvedValue([{ widgetId: 1 }, { widgetId: 2 }] as WidgetInfo[]);
  const services = createFakeServices();
  await services.storage.setItem(getLocationKey(1), 'home');
  return createAndroidWidgets(services);
}

test('a widget that was never configured follows the current location', async () => {
  expect(await (await createSurface()).listLocationIds('work')).toEqual(['home', 'current']);
});

test.each([
  [110, 110],
  [320, 150],
  [320, 320],
])('a widget of %i x %i dp has the image, scan time, warning and link', async (width, height) => {
  await (await createSurface()).publish({ snapshots: [SNAPSHOT], locations: [] });

  const [{ renderWidget }] = jest.mocked(requestWidgetUpdateById).mock.lastCall!;
  const tree = JSON.stringify(buildWidgetTree(renderWidget({ width, height } as WidgetInfo)));

  for (const expected of [
    'base64,frame',
    'base64,outlined',
    '21:00',
    '"text":"Tornado Warning"',
    SNAPSHOT.url,
  ])
    expect(tree).toContain(expected);
});

test('an alarm redraws the widgets when the warning ends', async () => {
  await (await createSurface()).publish({ snapshots: [SNAPSHOT], locations: [] });

  expect(widgetHost.scheduleUpdate).toHaveBeenCalledWith('Radar', NOW_MS + 5 * MINUTE_MS);
});
