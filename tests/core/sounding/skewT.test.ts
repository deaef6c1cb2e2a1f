import { createBuoyancyAreas, createSkewTProjection } from '@/core/sounding/skewT';

const createPath = (...rows: [pressureHpa: number, buoyancyC: number][]) =>
  rows.map(([pressureHpa, buoyancyC]) => ({
    pressureHpa,
    virtualTemperatureC: buoyancyC,
    environmentVirtualTemperatureC: 0,
  }));

function getPressureRanges(outlines: { pressureHpa: number }[][]) {
  return outlines.map((outline) => {
    const pressures = outline.map((point) => Math.round(point.pressureHpa));
    return [Math.max(...pressures), Math.min(...pressures)];
  });
}

const CAPPED_PATH = createPath([950, 0], [900, -2], [729, 2], [400, 4], [225, -4], [100, -20]);

test('equal pressure ratios take equal heights', () => {
  const { getY } = createSkewTProjection(300, 400, 20);
  expect(getY(800) - getY(400)).toBeCloseTo(getY(400) - getY(200));
});

test('an arctic surface temperature stays inside the plot', () => {
  expect(createSkewTProjection(300, 400, -45).getPoint({ pressureHpa: 1020, value: -45 }).x).toBeGreaterThan(
    0,
  );
});

test('shades CAPE from the LFC to the EL', () => {
  expect(getPressureRanges(createBuoyancyAreas(CAPPED_PATH, 810).cape)).toEqual([[810, 300]]);
});

test('shades CIN below the LFC and not above the EL', () => {
  expect(getPressureRanges(createBuoyancyAreas(CAPPED_PATH, 810).cin)).toEqual([[950, 810]]);
});

test('does not shade buoyancy below the LFC as CAPE', () => {
  const path = createPath([950, 0], [900, 1], [850, 1], [500, 3]);
  expect(getPressureRanges(createBuoyancyAreas(path, 850).cape)).toEqual([[850, 500]]);
});

test('shades nothing without an LFC', () => {
  expect(createBuoyancyAreas(createPath([950, 0], [500, -5]), null)).toEqual({ cape: [], cin: [] });
});
