import { getCountriesAround } from '../alerts/countries';
import { type FeedHealth, getFeedHealth, type ServerHealth } from '../alerts/status';
import { getDistanceM, type LatLon } from '../geo/greatCircle';

/** Beyond this distance from every radar, the nearest radar's country says nothing about a position's. */
const MAX_RADAR_DISTANCE_M = 460_000;

interface Radar extends LatLon {
  country: string;
  rangeM: number;
}

/** The health of the warning feeds that cover `position`, whichever radar is selected. */
export function getFeedHealthAt(
  health: ServerHealth,
  radars: readonly Radar[],
  position: LatLon,
): FeedHealth {
  const countries = getCountriesAround(position, radars);
  const isCovered =
    countries.includes('AU') || radars.some((radar) => getDistanceM(radar, position) <= MAX_RADAR_DISTANCE_M);
  return isCovered
    ? getFeedHealth(health, countries, countries[0])
    : { confirmedMs: health.respondedMs, outage: null, isRadarSupported: false };
}
