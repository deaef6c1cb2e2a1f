import { createLaunchSlots, findNearestLaunchTime, findNearestStation } from '@/core/sounding/launches';
import { formatUtcHour } from '@/core/time';

import { STATIONS } from '../../support/soundings';

function describeSlots(endTime: string, times: string[]) {
  return createLaunchSlots({ startTime: '2026-05-19T21:00:00Z', endTime, times }).map(
    (slot) => formatUtcHour(slot.timeMs) + (slot.isAvailable ? '' : ' gap'),
  );
}

test('lists special launches and missed routine launches in order', () => {
  const times = ['2026-05-20T19:00:00Z', '2026-05-20T00:00:00Z'];
  expect(describeSlots('2026-05-20T22:00:00Z', times)).toEqual(['00Z', '12Z gap', '19Z']);
});

test('a launch that is still in the air is not a gap', () => {
  expect(describeSlots('2026-05-20T13:30:00Z', ['2026-05-20T00:00:00Z'])).toEqual(['00Z']);
});

test('the nearest station is one that still launches', () => {
  expect(findNearestStation(STATIONS, { lat: 35.33, lon: -97.28 })?.id).toBe('KOUN');
});

test('a station that has closed since is the nearest for an earlier date', () => {
  expect(findNearestStation(STATIONS, { lat: 35.33, lon: -97.28 }, Date.parse('1988-05-01'))?.id).toBe(
    'KOKC',
  );
});

test('a time without a launch within 12 hours resolves to a gap', () => {
  const slots = [{ timeMs: Date.parse('2013-05-19T12:00:00Z'), isAvailable: true }];
  expect(findNearestLaunchTime(slots, Date.parse('2013-05-20T20:16:00Z'))).toBe(Date.parse('2013-05-21'));
});
