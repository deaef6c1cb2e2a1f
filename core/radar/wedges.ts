import { type DecodedScan, getRadialCodes } from './scan';

/** Radials that are further apart than this many widths have a missing sector between them. */
const MAX_NEIGHBOR_SPACING = 1.5;

export const ROW_LOOKUP_BIN_COUNT = 2880;
export const ROW_LOOKUP_MAX = 0xffff;

export interface Wedge {
  startDeg: number;
  endDeg: number;
  /** Null in a missing sector. */
  radialIndex: number | null;
}

function splitMissingSector(startDeg: number, endDeg: number, radialWidthDeg: number): Wedge[] {
  const wedgeCount = Math.round((endDeg - startDeg) / radialWidthDeg);
  const getEdgeDeg = (index: number) => startDeg + ((endDeg - startDeg) * index) / wedgeCount;
  return Array.from({ length: wedgeCount }, (_, index) => ({
    startDeg: getEdgeDeg(index),
    endDeg: getEdgeDeg(index + 1),
    radialIndex: null,
  }));
}

/** Divides the circle clockwise. Neighbouring radials meet halfway, also across north. */
export function getWedges({ azimuthsDeg, radialWidthDeg }: DecodedScan): Wedge[] {
  const radials = Array.from(azimuthsDeg, (centerDeg, radialIndex) => ({ centerDeg, radialIndex })).sort(
    (first, second) => first.centerDeg - second.centerDeg,
  );
  const getCenterDeg = (index: number) =>
    (radials.at(index % radials.length)?.centerDeg ?? 0) + 360 * Math.floor(index / radials.length);
  const getHalfWidthDeg = (spacingDeg: number) =>
    (spacingDeg > MAX_NEIGHBOR_SPACING * radialWidthDeg ? radialWidthDeg : spacingDeg) / 2;
  return radials.flatMap(({ centerDeg, radialIndex }, index) => {
    const nextCenterDeg = getCenterDeg(index + 1);
    const startDeg = centerDeg - getHalfWidthDeg(centerDeg - getCenterDeg(index - 1));
    const halfWidthDeg = getHalfWidthDeg(nextCenterDeg - centerDeg);
    const endDeg = centerDeg + halfWidthDeg;
    const missingWedges = splitMissingSector(endDeg, nextCenterDeg - halfWidthDeg, radialWidthDeg);
    return [{ startDeg, endDeg, radialIndex }, ...missingWedges];
  });
}

export function getStartAzimuthDeg(wedges: readonly Wedge[]): number {
  return wedges[0]?.startDeg ?? 0;
}

export function findRadialIndex(wedges: readonly Wedge[], azimuthDeg: number): number | null {
  const turnCount = Math.floor((azimuthDeg - getStartAzimuthDeg(wedges)) / 360);
  return wedges.find((wedge) => azimuthDeg - 360 * turnCount < wedge.endDeg)?.radialIndex ?? null;
}

/** Returns one row of codes for each wedge, so that adjacent rows are adjacent on the map. */
export function createWedgeRows(scan: DecodedScan, wedges: readonly Wedge[]): Uint8Array {
  const rows = new Uint8Array(wedges.length * scan.gateCount);
  wedges.forEach(({ radialIndex }, row) => {
    if (radialIndex !== null) rows.set(getRadialCodes(scan, radialIndex), row * scan.gateCount);
  });
  return rows;
}

/**
 * Samples the fractional row at each bin edge, clockwise from the start of the first wedge.
 * The last row ends at ROW_LOOKUP_MAX. All high bytes come first, then all low bytes.
 */
export function createRowLookup(wedges: readonly Wedge[]): Uint8Array {
  const edgeCount = ROW_LOOKUP_BIN_COUNT + 1;
  const lookup = new Uint8Array(2 * edgeCount).fill(0xff);
  const firstDeg = getStartAzimuthDeg(wedges);
  const getEdgeDeg = (index: number) => firstDeg + (360 * index) / ROW_LOOKUP_BIN_COUNT;
  let edgeIndex = 0;
  wedges.forEach(({ startDeg, endDeg }, row) => {
    for (; edgeIndex < ROW_LOOKUP_BIN_COUNT && getEdgeDeg(edgeIndex) < endDeg; edgeIndex++) {
      const fractionalRow = row + (getEdgeDeg(edgeIndex) - startDeg) / (endDeg - startDeg);
      const level = Math.round((fractionalRow / wedges.length) * ROW_LOOKUP_MAX);
      lookup[edgeIndex] = level >> 8;
      lookup[edgeCount + edgeIndex] = level & 0xff;
    }
  });
  return lookup;
}
