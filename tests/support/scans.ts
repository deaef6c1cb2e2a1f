import { decodeScan } from '@/core/radar/scan';
import type { Scan } from '@/state/radar/slice';

export interface SweepOptions extends Partial<Scan> {
  azimuthsDeg?: number[];
  getCode?: (radialIndex: number, gateIndex: number) => number;
  getValue?: (code: number) => number;
}

export const createAzimuths = (
  radialCount: number,
  spacingDeg = 360 / radialCount,
  firstDeg = spacingDeg / 2,
) => Array.from({ length: radialCount }, (_, index) => (firstDeg + index * spacingDeg) % 360);

/** Returns a `Scan` and the bytes of its `dataPath`. By default, each code's value is the code itself. */
export function encodeSweep(options: SweepOptions = {}) {
  const {
    azimuthsDeg = createAzimuths(720),
    getCode = () => 40,
    getValue = (code) => code,
    ...fields
  } = options;
  const scan: Scan = {
    siteId: 'KTLX',
    productCode: 'REF',
    tilt: 0.5,
    scanTime: '2026-05-20T21:00:00Z',
    providerId: 'test',
    providerName: 'Test feed',
    radialCount: azimuthsDeg.length,
    gateCount: 400,
    gateStartM: 2000,
    gateSizeM: 250,
    radialWidthDeg: 0.5,
    isRawVelocity: false,
    dataPath: '/scan/data/test',
    ...fields,
  };
  const floats = Float32Array.from([
    ...Array.from({ length: 256 }, (_, code) => getValue(code)),
    ...azimuthsDeg,
  ]);
  const bytes = new Uint8Array(floats.byteLength + scan.radialCount * scan.gateCount);
  bytes.set(new Uint8Array(floats.buffer));
  for (let index = 0; index < scan.radialCount * scan.gateCount; index++) {
    bytes[floats.byteLength + index] = getCode(Math.floor(index / scan.gateCount), index % scan.gateCount);
  }
  return { scan, bytes };
}

export function createDecodedScan(options?: SweepOptions) {
  const { scan, bytes } = encodeSweep(options);
  return decodeScan(scan, bytes);
}
