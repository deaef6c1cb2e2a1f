import type { LatLon } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';
import { MINUTE_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

export const NOW_MS = Date.parse('2026-05-20T21:00:00Z');
export const CENTER: LatLon = { lat: 35.4, lon: -97.6 };
export const VIEWPORT = { ...toMercator(CENTER), zoom: 8, width: 200, height: 200 };

export const getPastTime = (ageMin: number) => NOW_MS - ageMin * MINUTE_MS;
export const formatPastTime = (ageMin: number) => new Date(getPastTime(ageMin)).toISOString();

/** Each period is [age of its start, age of its end] in minutes, oldest first. */
export function createMetadata(periods = [[90, 0]], overrides: object = {}) {
  return {
    validTime: formatPastTime(periods.at(-1)![1]!),
    periods: periods.map(([start, end]) => ({ start: formatPastTime(start!), end: formatPastTime(end!) })),
    maxLagS: 600,
    isComplete: true,
    credit: 'Test network',
    coverage: [[-130, 20, -60, 55]] as [number, number, number, number][],
    unavailableSources: [],
    ...overrides,
  };
}

export function createReport(
  ageMin: number,
  values: Partial<Schemas['Observation']> = {},
  { lat, lon } = CENTER,
) {
  const properties: Schemas['Observation'] = {
    stationId: 'KOKC',
    time: formatPastTime(ageMin),
    raw: 'METAR KOKC 202052Z 16020G31KT 10SM -TSRA BKN025 27/21 A2968',
    temperatureC: 27.2,
    dewpointC: 21.1,
    windDirectionDeg: 160,
    windSpeedMps: 10.29,
    windGustMps: 15.95,
    visibilityM: 16093,
    isVisibilityLowerBound: true,
    altimeterHpa: 1005.08,
    seaLevelPressureHpa: null,
    weather: '-TSRA',
    skyCover: 'BKN',
    clouds: [{ cover: 'BKN', baseM: 762 }],
    flightCategory: 'MVFR',
    ...values,
  };
  const geometry = { type: 'Point' as const, coordinates: [lon, lat] as [number, number] };
  return { id: `${properties.stationId}-${ageMin}`, timeMs: getPastTime(ageMin), geometry, properties };
}

export function createStorm(ageMin: number, severePercent: number, stormId = '7') {
  const { lat, lon } = CENTER;
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]) => [lon + 0.2 * east!, lat + 0.2 * north!]);
  const percents = { severePercent, hailPercent: 80, windPercent: 45, tornadoPercent: 0 };
  return {
    id: `${stormId}-${ageMin}`,
    timeMs: getPastTime(ageMin),
    geometry: { type: 'Polygon' as const, coordinates: [ring] },
    properties: { stormId, time: formatPastTime(ageMin), meshMm: 50.8, ...percents },
  };
}

export function createStrikeColumns(agesMin: number[], getPosition = (_index: number) => CENTER) {
  return {
    timestamps: agesMin.map((ageMin) => getPastTime(ageMin) / 1000),
    lon: agesMin.map((_, index) => getPosition(index).lon),
    lat: agesMin.map((_, index) => getPosition(index).lat),
    peakKA: agesMin.map(() => null),
  };
}

export const createStrikeBody = (agesMin: number[], metadata = createMetadata()) => ({
  ...metadata,
  ...createStrikeColumns(agesMin),
});

/** A response with one file for each age of `storms`, which are oldest first. */
export function createStormBody(storms: ReturnType<typeof createStorm>[]) {
  const agesMin = storms.map((storm) => (NOW_MS - storm.timeMs) / MINUTE_MS);
  return { ...createMetadata(agesMin.map((ageMin) => [ageMin, ageMin])), features: storms };
}
