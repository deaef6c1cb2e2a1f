import { getDistanceM, type LatLon } from '../geo/greatCircle';

/** Australia has warnings but no radar in Couplet. The box includes Tasmania and the Torres Strait. */
const AUSTRALIA_BOUNDS = { west: 112, south: -44, east: 154, north: -10 };
/** The Canadian Arctic is up to this far from a radar. */
const MAX_RADAR_DISTANCE_M = 2_500_000;

const ADJECTIVES_BY_COUNTRY: Record<string, string> = { US: 'US', CA: 'Canadian', AU: 'Australian' };

interface Radar extends LatLon {
  country: string;
  rangeM: number;
}

export const getCountryAdjective = (country: string): string => ADJECTIVES_BY_COUNTRY[country] ?? country;

/** The countries of the radars that cover `position`, which are two near a border, or else of the nearest. */
export function getCountriesAround(position: LatLon, radars: readonly Radar[]): string[] {
  const { west, south, east, north } = AUSTRALIA_BOUNDS;
  const { lat, lon } = position;
  if (lon >= west && lon <= east && lat >= south && lat <= north) return ['AU'];
  const countries = radars
    .map((radar) => ({ radar, distanceM: getDistanceM(position, radar) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .filter(({ radar, distanceM }, index) => distanceM <= (index === 0 ? MAX_RADAR_DISTANCE_M : radar.rangeM))
    .map(({ radar }) => radar.country);
  return [...new Set(countries)];
}
