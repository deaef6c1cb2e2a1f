import { findRadialIndex, getWedges } from '@/core/radar/wedges';

import { createAzimuths, createDecodedScan } from '../../support/scans';

const createWedges = (azimuthsDeg: number[], radialWidthDeg = 0.5) =>
  getWedges(createDecodedScan({ azimuthsDeg, radialWidthDeg, gateCount: 1 }));

test('a radial at 0.25° covers 0.0° to 0.5°', () => {
  expect(createWedges(createAzimuths(720))[0]).toEqual({ startDeg: 0, endDeg: 0.5, radialIndex: 0 });
});

test('radials at 359.75° and 0.25° meet at north', () => {
  const wedges = createWedges([359.75, 0.25]);
  expect([359.999, 0].map((azimuthDeg) => findRadialIndex(wedges, azimuthDeg))).toEqual([0, 1]);
});

test('a radial that straddles north covers both sides', () => {
  const wedges = createWedges([0.1]);
  expect([359.9, 0.3].map((azimuthDeg) => findRadialIndex(wedges, azimuthDeg))).toEqual([0, 0]);
});

test('a partial sweep with jitter has 720 rows, and the missing ones are empty', () => {
  const wedges = createWedges(
    createAzimuths(240, 0.5).map((azimuthDeg, index) => azimuthDeg + 0.04 * Math.sin(index)),
  );
  expect(wedges).toHaveLength(720);
  expect(wedges.filter((wedge) => wedge.radialIndex === null)).toHaveLength(480);
});

test('a 367-radial sweep that overlaps itself covers the circle without a gap', () => {
  const wedges = createWedges(createAzimuths(367, 0.99, 200), 1);
  expect(wedges.filter((wedge) => wedge.radialIndex !== null)).toHaveLength(wedges.length);
  expect(wedges.reduce((sum, wedge) => sum + wedge.endDeg - wedge.startDeg, 0)).toBeCloseTo(360);
});

test('no radial is stretched across a missing sector', () => {
  const wedges = createWedges([10, 11, 40], 1);
  expect([11.4, 11.6, 39.4, 39.6].map((azimuthDeg) => findRadialIndex(wedges, azimuthDeg))).toEqual([
    1,
    null,
    null,
    2,
  ]);
});
