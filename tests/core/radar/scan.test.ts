import { getRadial, getScanByteCount } from '@/core/radar/scan';

import { createDecodedScan, encodeSweep } from '../../support/scans';

const SWEEP = {
  azimuthsDeg: [10.25, 10.75],
  gateCount: 4,
  getCode: (radialIndex: number, gateIndex: number) => radialIndex * gateIndex,
  getValue: (code: number) => code / 2 - 33,
};

test('a radial has its azimuth, gate spacing and values, with NaN for the reserved codes', () => {
  expect(getRadial(createDecodedScan(SWEEP), 1)).toEqual({
    azimuthDeg: 10.75,
    gateStartM: 2000,
    gateSizeM: 250,
    values: Float32Array.of(NaN, NaN, -32, -31.5),
  });
});

test('an index outside the sweep is refused', () => {
  expect(() => getRadial(createDecodedScan(SWEEP), 2)).toThrow(RangeError);
});

test('the byte count covers the value table, the azimuths and the codes', () => {
  expect(getScanByteCount(encodeSweep(SWEEP).scan)).toBe(1024 + 8 + 8);
});
