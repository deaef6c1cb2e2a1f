import { findNearestReport, getCurrentReport, groupStations, thinStations } from '@/core/features/stations';
import { getWorldSize } from '@/core/geo/mercator';

import { CENTER, createReport, getPastTime, NOW_MS } from '../../support/featureResponses';

const SIZE = { width: 72, height: 64 };

const createNetwork = () =>
  groupStations(
    Array.from({ length: 400 }, (_, index) =>
      createReport(
        0,
        { stationId: `K${index}` },
        { lat: 33 + ((index * 0.618) % 4), lon: -99 + index / 100 },
      ),
    ),
  );

test.each([
  [0, 8],
  [20, 68],
  [70, undefined],
])('a frame %d min old shows the report that was current then', (frameAgeMin, expectedAgeMin) => {
  const [station] = groupStations([createReport(68), createReport(8)]);
  const expected = expectedAgeMin && getPastTime(expectedAgeMin);
  expect(getCurrentReport(station!, getPastTime(frameAgeMin))?.timeMs).toBe(expected);
});

test('a report older than 90 minutes is not current', () => {
  expect(getCurrentReport(groupStations([createReport(91)])[0]!, NOW_MS)).toBeUndefined();
});

test.each([5, 7, 9])('no two plots overlap at zoom %d', (zoom) => {
  const points = thinStations(createNetwork(), zoom, SIZE).map(({ mercator }) => mercator);
  const overlaps = points.flatMap((first, index) =>
    points.slice(index + 1).filter((second) => {
      const [dx, dy] = [first.x - second.x, first.y - second.y].map(
        (delta) => Math.abs(delta) * getWorldSize(zoom),
      );
      return dx! < SIZE.width && dy! < SIZE.height;
    }),
  );
  expect(points.length).toBeGreaterThan(1);
  expect(overlaps).toEqual([]);
});

test('every station shows when zoomed in far enough', () => {
  expect(thinStations(createNetwork(), 13, SIZE)).toHaveLength(400);
});

test('thinning keeps the station with a strong gust', () => {
  const stations = groupStations([createReport(0), createReport(0, { stationId: 'K1F0', windGustMps: 30 })]);
  expect(thinStations(stations, 6, SIZE).map(({ reports }) => reports[0]!.id)).toEqual(['K1F0-0']);
});

test('plots do not overlap across the antimeridian', () => {
  const reports = [179.99, -179.99].map((lon) => createReport(0, { stationId: `${lon}` }, { lat: 52, lon }));
  expect(thinStations(groupStations(reports), 6, SIZE)).toHaveLength(1);
});

test('the nearest report skips a station that has stopped reporting', () => {
  const stations = groupStations([
    createReport(200),
    createReport(5, { stationId: 'KOUN' }, { ...CENTER, lat: 35.2 }),
  ]);
  expect(findNearestReport(stations, CENTER, NOW_MS, 80_000)?.report.id).toBe('KOUN-5');
});
