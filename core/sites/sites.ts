import type { CameraTarget } from '../geo/camera';
import { getDestination, getDistanceM, type LatLon } from '../geo/greatCircle';
import { getBeamHeightM, getSlantRangeM } from '../radar/beam';

/** Share of a radar's range that the map shows around a newly chosen site. */
const FRAMED_RANGE_RATIO = 0.8;
/** The site list has no scan patterns, so beams are compared at the usual lowest tilt. */
const LOWEST_TILT_DEG = 0.5;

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

/** European ids are in lower case in the API. */
export const formatSiteId = (id: string): string => id.toUpperCase();

/** As in "KTLX Oklahoma City". */
export const formatSiteTitle = ({ id, name }: { id: string; name: string }): string =>
  `${formatSiteId(id)} ${name}`;

/** A TDWR serves one airport, with a shorter range and fewer products than a national network's radar. */
export function isTerminalRadar(site: { network: string }): boolean {
  return site.network === 'TDWR';
}

/** The operator of the server needs a licence for the feed of such a site, and may have it switched off. */
export function hasLicensedFeed(site: { network: string }): boolean {
  return site.network === 'ECCC';
}

/**
 * Of the sites whose range covers `position`, returns the one whose beam there is lowest above sea level.
 * An antenna of unknown elevation counts as being at sea level.
 */
export function findLowestBeamRadar<Site extends Coverage & { elevationM: number | null }>(
  sites: readonly Site[],
  position: LatLon,
): Site | undefined {
  const getHeightM = (site: Site) =>
    (site.elevationM ?? 0) +
    getBeamHeightM(getSlantRangeM(getDistanceM(site, position), LOWEST_TILT_DEG), LOWEST_TILT_DEG);
  return sites
    .filter((site) => getDistanceM(site, position) <= site.rangeM)
    .sort((first, second) => getHeightM(first) - getHeightM(second))[0];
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
