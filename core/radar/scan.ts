export const NO_DATA_CODE = 0;
export const RANGE_FOLDED_CODE = 1;

const VALUE_TABLE_LENGTH = 256;

/** The fields of the API's `Scan` that describe its polar grid. */
export interface ScanGeometry {
  tilt: number;
  radialCount: number;
  gateCount: number;
  /** Slant range of the first gate's near edge. */
  gateStartM: number;
  gateSizeM: number;
  radialWidthDeg: number;
}

/** A scan together with the content of its `dataPath`. */
export interface DecodedScan extends ScanGeometry {
  valueTable: Float32Array;
  /** The centre of each radial, in the order of the rows of `codes`. */
  azimuthsDeg: Float32Array;
  codes: Uint8Array;
}

export interface Radial {
  azimuthDeg: number;
  gateStartM: number;
  gateSizeM: number;
  /** NaN where a gate has no data or is range folded. */
  values: Float32Array;
}

function getCodeOffset({ radialCount }: ScanGeometry): number {
  return Float32Array.BYTES_PER_ELEMENT * (VALUE_TABLE_LENGTH + radialCount);
}

export function getScanByteCount(scan: ScanGeometry): number {
  return getCodeOffset(scan) + scan.radialCount * scan.gateCount;
}

/** `codes` is a view of `bytes`. The floats are copied, so they can outlive it without retaining it. */
export function decodeScan(scan: ScanGeometry, bytes: Uint8Array): DecodedScan {
  const codeOffset = getCodeOffset(scan);
  const floats = new Float32Array(bytes.slice(0, codeOffset).buffer);
  return {
    ...scan,
    valueTable: floats.subarray(0, VALUE_TABLE_LENGTH),
    azimuthsDeg: floats.subarray(VALUE_TABLE_LENGTH),
    codes: bytes.subarray(codeOffset),
  };
}

export function getRadialCodes({ codes, gateCount }: DecodedScan, index: number): Uint8Array {
  return codes.subarray(index * gateCount, (index + 1) * gateCount);
}

export function getCodeValue({ valueTable }: DecodedScan, code: number): number {
  return code > RANGE_FOLDED_CODE ? (valueTable[code] ?? Number.NaN) : Number.NaN;
}

export function getRadial(scan: DecodedScan, index: number): Radial {
  const azimuthDeg = scan.azimuthsDeg[index];
  if (azimuthDeg === undefined) throw new RangeError(`index ${index} is outside ${scan.radialCount} radials`);
  const values = Float32Array.from(getRadialCodes(scan, index), (code) => getCodeValue(scan, code));
  return { azimuthDeg, gateStartM: scan.gateStartM, gateSizeM: scan.gateSizeM, values };
}
