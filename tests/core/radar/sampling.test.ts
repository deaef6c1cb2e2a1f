import { createGateSampler } from '@/core/radar/sampling';

import { createDecodedScan } from '../../support/scans';

const CODES = [30, 31, 0, 1];
const sampleGate = createGateSampler(
  createDecodedScan({ azimuthsDeg: [90], gateCount: 4, getCode: (_, gateIndex) => CODES[gateIndex]! }),
);

test.each([
  ['nearer than the first gate', 1990, { kind: 'notScanned' }],
  ['at the near edge of gate 0', 2010, { kind: 'value', value: 30 }],
  ['at the far edge of gate 0', 2240, { kind: 'value', value: 30 }],
  ['in gate 1', 2260, { kind: 'value', value: 31 }],
  ['in a gate below the threshold', 2600, { kind: 'noEcho' }],
  ['in a range-folded gate', 2800, { kind: 'rangeFolded' }],
  ['beyond the last gate', 3010, { kind: 'outOfRange' }],
])('a point %s', (_, groundRangeM, expected) => {
  expect(sampleGate({ bearingDeg: 90, groundRangeM })).toEqual(expected);
});

test('a missing sector is not reported as free of echo', () => {
  expect(sampleGate({ bearingDeg: 180, groundRangeM: 2100 })).toEqual({ kind: 'notScanned' });
});
