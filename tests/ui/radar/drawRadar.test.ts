import { getBearingDeg, getDestination, getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { toMercator, unprojectPoint } from '@/core/geo/mercator';
import { HYDROMETEOR_PALETTE } from '@/core/radar/derivedPalettes';
import { REFLECTIVITY_PALETTE, type RadarPalette } from '@/core/radar/palettes';
import { createGateSampler } from '@/core/radar/sampling';
import { drawRadar } from '@/ui/radar/drawRadar';
import { RadarFrame } from '@/ui/radar/RadarFrame';

import { createAzimuths, createDecodedScan, type SweepOptions } from '../../support/scans';
import { renderPixels } from '../../support/skia';

const KTLX = { lat: 35.3334, lon: -97.2778 };
const SIZE = 65;
const CENTER = 32;
const TRANSPARENT = [0, 0, 0, 0];
const RANGE_FOLDED = [0x77, 0x00, 0x7d, 255];

/** The red channel of a pixel is the value of its gate. */
const IDENTITY_PALETTE: RadarPalette = {
  ...REFLECTIVITY_PALETTE,
  stops: [
    { value: 0, rgba: '#000000' },
    { value: 255, rgba: '#FF0000' },
  ],
};

interface View {
  site?: LatLon;
  bearingDeg: number;
  rangeM: number;
  zoom?: number;
  isSmoothed?: boolean;
  palette?: RadarPalette;
  minValue?: number;
}

/** Draws the sweep with the pixel (CENTER, CENTER) at the view's bearing and range from the site. */
function renderSweep(options: SweepOptions, view: View) {
  const { site = KTLX, zoom = 13, isSmoothed = false, palette = IDENTITY_PALETTE } = view;
  const scan = createDecodedScan(options);
  const center = toMercator(getDestination(site, view.bearingDeg, view.rangeM));
  const viewport = { ...center, zoom, width: SIZE, height: SIZE };
  const frame = new RadarFrame(scan);
  const getPixel = renderPixels(viewport, (canvas) =>
    drawRadar(canvas, viewport, { frame, site, palette, isSmoothed, minValue: view.minValue }),
  );
  frame.dispose();
  const pixels = Array.from({ length: SIZE * SIZE }, (_, index) => {
    const [x, y] = [index % SIZE, Math.floor(index / SIZE)];
    return { color: getPixel(x, y), position: unprojectPoint(viewport, { x: x + 0.5, y: y + 0.5 }) };
  });
  const colors = new Set(pixels.map(({ color }) => color.join()));
  return { scan, site, pixels, colors, getPixel, centerColor: getPixel(CENTER, CENTER) };
}

function getWrongPixelFraction(options: SweepOptions, view: View): number {
  const { scan, site, pixels } = renderSweep(options, view);
  const sampleGate = createGateSampler(scan);
  const wrongPixels = pixels.filter(({ color, position }) => {
    const reading = sampleGate({
      bearingDeg: getBearingDeg(site, position),
      groundRangeM: getDistanceM(site, position),
    });
    return reading.kind === 'value' ? color[0] !== reading.value : color[3] !== 0;
  });
  return wrongPixels.length / pixels.length;
}

describe('pixels are in the gate that float64 geometry gives', () => {
  // Adjacent gates always differ, and the sweep starts in the south-west with jitter, as a real one does.
  const sweep: SweepOptions = {
    azimuthsDeg: createAzimuths(720, 0.5, 211.27).map(
      (azimuthDeg, index) => azimuthDeg + 0.03 * Math.sin(index),
    ),
    gateCount: 460,
    gateSizeM: 1000,
    getCode: (radialIndex, gateIndex) => 2 + ((radialIndex * 17 + gateIndex) % 254),
  };

  test.each<[string, View]>([
    ['around the site', { bearingDeg: 0, rangeM: 0, zoom: 8 }],
    ['across north', { bearingDeg: 0, rangeM: 60_000, zoom: 11 }],
    ['at street level, 400 km out', { bearingDeg: 131.5, rangeM: 400_000, zoom: 12 }],
    ['zoomed out to the whole country', { bearingDeg: 60, rangeM: 300_000, zoom: 2.5 }],
    [
      'at the edge of an Arctic radar',
      { site: { lat: 67.1, lon: 26.9 }, bearingDeg: 20, rangeM: 440_000, zoom: 6 },
    ],
    ['south of the equator', { site: { lat: -33.7, lon: 151.2 }, bearingDeg: 250, rangeM: 150_000, zoom: 9 }],
    ['across the antimeridian', { site: { lat: 52, lon: 179.5 }, bearingDeg: 90, rangeM: 80_000, zoom: 8 }],
  ])('%s', (_, view) => {
    expect(getWrongPixelFraction(sweep, view)).toBeLessThan(0.01);
  });

  test('at a steep tilt', () => {
    expect(
      getWrongPixelFraction({ ...sweep, tilt: 19.5 }, { bearingDeg: 300, rangeM: 47_000, zoom: 10 }),
    ).toBeLessThan(0.01);
  });

  test('in a legacy sweep with overlapping radials and a missing sector', () => {
    const azimuthsDeg = createAzimuths(367, 0.99, 20).filter(
      (azimuthDeg) => azimuthDeg < 100 || azimuthDeg > 140,
    );
    const legacySweep = { ...sweep, azimuthsDeg, radialWidthDeg: 1 };
    expect(getWrongPixelFraction(legacySweep, { bearingDeg: 0, rangeM: 0, zoom: 5 })).toBeLessThan(0.01);
  });
});

test('radials meet at north, with no gap', () => {
  const { getPixel, colors } = renderSweep(
    { getCode: (radialIndex) => (radialIndex === 0 ? 200 : 100) },
    { bearingDeg: 0, rangeM: 80_000 },
  );
  expect([getPixel(CENTER - 1, CENTER)[0], getPixel(CENTER + 1, CENTER)[0]]).toEqual([100, 200]);
  expect(colors.size).toBe(2);
});

test('a missing sector stays transparent', () => {
  const { colors } = renderSweep(
    { azimuthsDeg: createAzimuths(180, 0.5) },
    { bearingDeg: 91, rangeM: 80_000 },
  );
  expect([...colors]).toEqual([TRANSPARENT.join()]);
});

test('the gate at 50 km of a 19.5° sweep is drawn at 47.0 km', () => {
  const getCode = (_: number, gateIndex: number) => (gateIndex === 192 ? 200 : 0);
  const { centerColor } = renderSweep(
    { tilt: 19.5, gateStartM: 1875, getCode },
    { bearingDeg: 45, rangeM: 47_000 },
  );
  expect(centerColor[0]).toBe(200);
});

test.each([
  [1980, 0],
  [2020, 10],
  [2230, 10],
  [2270, 11],
])('with a first gate from 2,000 to 2,250 m, the value at %i m is %i', (rangeM, expected) => {
  const getCode = (_: number, gateIndex: number) => 10 + gateIndex;
  expect(renderSweep({ gateCount: 4, getCode }, { bearingDeg: 45, rangeM }).centerColor[0]).toBe(expected);
});

describe('colours', () => {
  const view = { bearingDeg: 45, rangeM: 50_000, palette: REFLECTIVITY_PALETTE };

  test('a value between two stops is interpolated', () => {
    expect(renderSweep({ getCode: () => 40 }, view).centerColor).toEqual([244, 191, 44, 255]);
  });

  test('a value below the first stop is transparent', () => {
    expect(renderSweep({ getCode: () => 4 }, view).centerColor).toEqual(TRANSPARENT);
  });

  test('a range-folded gate has its own colour', () => {
    expect(renderSweep({ getCode: () => 1 }, view).centerColor).toEqual(RANGE_FOLDED);
  });
});

describe('smoothing', () => {
  const view = { bearingDeg: 0, rangeM: 50_000, zoom: 12, isSmoothed: true };

  test('blends neighbouring values, also across north', () => {
    const { centerColor } = renderSweep({ getCode: (radialIndex) => (radialIndex === 0 ? 200 : 100) }, view);
    expect(centerColor[0]).toBe(150);
  });

  test('never blends hydrometeor classes', () => {
    const getCode = (radialIndex: number) => (radialIndex === 0 ? 12 : 2);
    expect(renderSweep({ getCode }, { ...view, palette: HYDROMETEOR_PALETTE }).colors.size).toBe(2);
  });

  test('never blends no-data or range-folded gates', () => {
    const getCode = (radialIndex: number, gateIndex: number) => [0, 1, 200][(radialIndex + gateIndex) % 3]!;
    const expectedColors = [TRANSPARENT, RANGE_FOLDED, [200, 0, 0, 255]].map((color) => color.join());
    expect(renderSweep({ getCode }, view).colors).toEqual(new Set(expectedColors));
  });
});

test.each([
  [19, TRANSPARENT],
  [20, [20, 0, 0, 255]],
  [1, RANGE_FOLDED],
])('with a minValue of 20, code %i is drawn as %j', (code, expectedColor) => {
  const view = { bearingDeg: 45, rangeM: 50_000, minValue: 20 };
  expect(renderSweep({ getCode: () => code }, view).centerColor).toEqual(expectedColor);
});
