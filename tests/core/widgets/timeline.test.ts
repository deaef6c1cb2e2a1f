import { MINUTE_MS } from '@/core/time';
import { buildTimeline, findEntryAt, type TimelineInput } from '@/core/widgets/timeline';
import type { Alert } from '@/state/alerts/types';

import {
  createAlert,
  createBox,
  createThunderstormWarning,
  getTimeAfter,
  MOORE,
  NOW_MS,
} from '../../support/alerts';

const CURRENT_FEED = { confirmedMs: NOW_MS, outage: null, isRadarSupported: true };
const FAILED_FEED = { ...CURRENT_FEED, outage: { cause: 'request' as const, countries: [] } };
const EAST_BOX = createBox(-97.27, 35.2, -97, 35.5);

function createTimeline(overrides: Partial<TimelineInput<Alert>> = {}) {
  const timeline = buildTimeline<Alert>({
    nowMs: NOW_MS,
    units: 'metric',
    timeDisplay: 'utc',
    position: MOORE,
    siteLabel: 'KTLX',
    scanTimeMs: NOW_MS - 2 * MINUTE_MS,
    warnings: [],
    feedHealth: CURRENT_FEED,
    hasUnmappedWarnings: false,
    ...overrides,
  });
  const getEntry = (minuteCount = 0) => findEntryAt(timeline.entries, NOW_MS + minuteCount * MINUTE_MS)!;
  return { ...timeline, getEntry };
}

test('a warning is described by its distance, direction and end time', () => {
  const { status } = createTimeline({ warnings: [createAlert({ polygon: EAST_BOX })] }).getEntry();

  expect(status).toMatchObject({
    title: 'Tornado Warning',
    detail: '20 km E · until 21:30\u00A0UTC',
    isUrgent: false,
  });
});

test('a warning over the location precedes a more severe one farther away', () => {
  const warnings = [createAlert({ polygon: EAST_BOX }), createThunderstormWarning()];

  expect(createTimeline({ warnings }).getEntry().warnings).toMatchObject([
    { title: 'Severe Thunderstorm Warning', isUrgent: true },
    { title: 'Tornado Warning' },
  ]);
});

test('of two warnings over the location, the more severe is the status', () => {
  const warnings = [createAlert(), createThunderstormWarning()];

  expect(createTimeline({ warnings }).getEntry().status.title).toBe('Tornado Warning');
});

test('a warning beyond the radius leaves an all-clear that names the radius', () => {
  const warnings = [createAlert({ polygon: createBox(-90, 35, -89, 36) })];

  expect(createTimeline({ warnings }).getEntry().status).toMatchObject({
    title: 'No warnings',
    detail: 'Within 200 km',
  });
});

test('the scan turns stale 15 minutes after its own time', () => {
  const { getEntry } = createTimeline();

  expect([getEntry(12.9).isStale, getEntry(13).isStale]).toEqual([false, true]);
  expect(getEntry(13).scanText).toBe('KTLX · 20:58\u00A0UTC · out\u00A0of\u00A0date');
});

test('an expired warning leaves the list', () => {
  const warnings = [createAlert({ expires: getTimeAfter(5) }), createThunderstormWarning()];
  const { getEntry } = createTimeline({ warnings });

  expect(getEntry(4.9).status.title).toBe('Tornado Warning');
  expect(getEntry(5).warnings).toMatchObject([{ title: 'Severe Thunderstorm Warning' }]);
});

test('an expired warning leaves the overlay', () => {
  const warnings = [createAlert({ expires: getTimeAfter(5) }), createThunderstormWarning()];
  const { getEntry, overlayWarnings } = createTimeline({ warnings });

  const getOutlinedIds = (minuteCount: number) =>
    overlayWarnings[getEntry(minuteCount).overlayIndex]!.map(({ id }) => id);

  expect([0, 20, 30].map(getOutlinedIds)).toEqual([['tornado', 'thunderstorm'], ['thunderstorm'], []]);
});

test.each<[string, Partial<TimelineInput<Alert>>, number, string]>([
  ['a failed feed', { feedHealth: FAILED_FEED }, 0, 'Warnings unavailable'],
  [
    'a feed that never answered',
    { feedHealth: { ...CURRENT_FEED, confirmedMs: null } },
    0,
    'Warnings out of date',
  ],
  [
    'an area without a feed',
    { feedHealth: { ...CURRENT_FEED, isRadarSupported: false } },
    0,
    'Warnings not covered',
  ],
  ['a list that is 15 minutes old', {}, 15, 'Warnings out of date'],
  ['a stale scan', {}, 13, 'Radar out of date'],
  ['a missing scan', { scanTimeMs: null }, 0, 'Radar unavailable'],
  ['the time after the last warning', { warnings: [createAlert()] }, 31, 'Warnings out of date'],
  ['a warning without an outline', { hasUnmappedWarnings: true }, 0, 'No mapped warnings'],
])('%s does not read as "No warnings"', (_, overrides, minuteCount, expectedTitle) => {
  expect(createTimeline(overrides).getEntry(minuteCount).status.title).toBe(expectedTitle);
});

test('a known warning stays during an outage, with a notice', () => {
  const entry = createTimeline({ warnings: [createAlert()], feedHealth: FAILED_FEED }).getEntry();

  expect(entry).toMatchObject({ status: { title: 'Tornado Warning' }, notice: 'Warnings may be missing' });
});
