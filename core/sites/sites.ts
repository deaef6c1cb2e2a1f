import type { CameraTarget } from '../geo/camera';
import { getDestination, getDistanceM, type LatLon } from '../geo/greatCircle';

/** Share of a radar's range that the map shows around a newly chosen site. */
const FRAMED_RANGE_RATIO = 0.8;

interface Validity {
  validFrom: string | null;
  validUntil: string | null;
}

interface Coverage extends LatLon {
  rangeM: number;
}

/** `date` is a UTC date such as "2005-08-29". Both validity dates are inclusive. */
export function isSiteOperating({ validFrom, validUntil }: Validity, date: string): boolean {
  return (validFrom === null || validFrom <= date) && (validUntil === null || date <= validUntil);
}

/** A TDWR serves one airport, with a shorter range and fewer products than a national network's radar. */
export function isTerminalRadar(site: { network: string }): boolean {
  return site.network === 'TDWR';
}

/** Skips terminal radars, since a long-range radar covers each of them. */
export function findNearestRadar<Site extends LatLon & { network: string }>(
  sites: readonly Site[],
  position: LatLon,
): Site | undefined {
  return sites
    .filter((site) => !isTerminalRadar(site))
    .map((site) => ({ site, distanceM: getDistanceM(position, site) }))
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.site;
}

export function getRangeRing(site: Coverage, vertexCount: number): LatLon[] {
  return Array.from({ length: vertexCount }, (_, index) =>
    getDestination(site, (360 * index) / vertexCount, site.rangeM),
  );
}

export function getSiteCameraTarget(site: Coverage): CameraTarget {
  return { positions: getRangeRing({ ...site, rangeM: site.rangeM * FRAMED_RANGE_RATIO }, 4) };
}
