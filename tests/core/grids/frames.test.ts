import { clampToContourArchive, findObservedFrame, formatRun, thinFrames } from '@/core/grids/frames';
import { DAY_MS, MINUTE_MS } from '@/core/time';

const createFrames = (minutes: number[]) => minutes.map((minute) => ({ timeMs: minute * MINUTE_MS }));

test('an observed frame is never from after the requested time', () => {
  expect(findObservedFrame({ frames: createFrames([10]), maxAgeS: 900 }, 9 * MINUTE_MS)).toBeUndefined();
});

test('thinning keeps one frame of every five minutes and the newest', () => {
  expect(thinFrames(createFrames([0, 2, 4, 6, 8, 10, 12]))).toEqual(createFrames([0, 6, 10, 12]));
});

test('an archive time is limited to the last 30 days', () => {
  const nowMs = 100 * DAY_MS;
  expect(clampToContourArchive(nowMs + DAY_MS, nowMs)).toBe(nowMs);
  expect(clampToContourArchive(0, nowMs) / DAY_MS).toBeCloseTo(70, 1);
});

test('a run is named by its UTC weekday and hour', () => {
  expect(formatRun('2026-05-21T00:00:00Z')).toBe('Thu 00Z');
});
