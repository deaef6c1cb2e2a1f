import { getBearingDeg, getDistanceM, type LatLon } from '../geo/greatCircle';
import { getSlantRangeM } from './beam';
import { type DecodedScan, getCodeValue, getRadialCodes, NO_DATA_CODE, RANGE_FOLDED_CODE } from './scan';
import { findRadialIndex, getWedges } from './wedges';

export interface PolarPosition {
  bearingDeg: number;
  groundRangeM: number;
}

/** `notScanned` is a missing sector, or the area nearer than the first gate. */
export type GateReading =
  { kind: 'value'; value: number } | { kind: 'rangeFolded' | 'noEcho' | 'outOfRange' | 'notScanned' };

export type GateSampler = (position: PolarPosition) => GateReading;

/** The sampler reads the gate that the map draws at a position. */
export function createGateSampler(scan: DecodedScan): GateSampler {
  const wedges = getWedges(scan);
  return ({ bearingDeg, groundRangeM }) => {
    const gateIndex = Math.floor(
      (getSlantRangeM(groundRangeM, scan.tilt) - scan.gateStartM) / scan.gateSizeM,
    );
    if (gateIndex >= scan.gateCount) return { kind: 'outOfRange' };
    const radialIndex = findRadialIndex(wedges, bearingDeg);
    const code = radialIndex === null ? undefined : getRadialCodes(scan, radialIndex)[gateIndex];
    if (code === undefined) return { kind: 'notScanned' };
    if (code === NO_DATA_CODE) return { kind: 'noEcho' };
    if (code === RANGE_FOLDED_CODE) return { kind: 'rangeFolded' };
    return { kind: 'value', value: getCodeValue(scan, code) };
  };
}

export function getPolarPosition(site: LatLon, position: LatLon): PolarPosition {
  return { bearingDeg: getBearingDeg(site, position), groundRangeM: getDistanceM(site, position) };
}
