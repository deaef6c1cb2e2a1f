import { findNearestSegment, getTimelineSegments } from '@/core/radar/timeline';

const getExtents = (timesMs: number[], frameCount = timesMs.length) =>
  getTimelineSegments(timesMs, frameCount).map(({ start, end }) => [start, end]);

test('segments are proportional to time', () => {
  expect(getExtents([0, 20, 50, 70])).toEqual([
    [0, 2 / 9],
    [2 / 9, 5 / 9],
    [5 / 9, 7 / 9],
    [7 / 9, 1],
  ]);
});

test('a missing scan leaves a gap', () => {
  const [, beforeGap, afterGap] = getExtents([0, 10, 30, 40]);
  expect([beforeGap![1], afterGap![0]]).toEqual([0.4, 0.6]);
});

test('a loop that is still filling grows from the end of the slider', () => {
  expect(getExtents([0], 10)).toEqual([[0.9, 1]]);
});

test('a point in a gap selects the nearer frame', () => {
  expect(findNearestSegment(getTimelineSegments([0, 10, 30, 40], 4), 0.55)?.timeMs).toBe(30);
});

test('the ends of an archive window that have no scans are gaps', () => {
  const segments = getTimelineSegments([40, 50], 10, { startMs: 0, endMs: 100 });
  expect([segments[0]?.start, segments[1]?.end]).toEqual([0.4, 0.6]);
});
