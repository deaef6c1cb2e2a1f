import { formatWind } from '@/core/features/metarText';
import { findNearestReport } from '@/core/features/stations';
import { findStormAt, getPercent, HAZARD_NAMES } from '@/core/features/storms';
import { countStrikesNear } from '@/core/features/strikes';
import type { LatLon } from '@/core/geo/greatCircle';
import { convertFromDisplay, formatCount, formatValue, formatValueWithUnit, QUANTITIES } from '@/core/units';
import { selectDisplayedStrikes } from '@/state/features/lightning';
import { selectObservationFrame } from '@/state/features/observations';
import { selectHazard, selectStrikeHistoryMin } from '@/state/features/options';
import { selectDisplayedStorms } from '@/state/features/probabilities';
import { selectUnits } from '@/state/settings';
import type { RootState } from '@/state/store';

const MAX_STATION_DISTANCE_M = 80_000;
/** About the distance over which thunder is heard. */
const NEARBY_STRIKE_DISTANCES = { metric: 15, imperial: 10 };

export interface Readout {
  label: string;
  value: string;
}

export function selectObservationReadout(state: RootState, position: LatLon): Readout {
  const [frame, units] = [selectObservationFrame(state), selectUnits(state)];
  const nearest =
    frame && findNearestReport(frame.window.content.stations, position, frame.timeMs, MAX_STATION_DISTANCE_M);
  if (!nearest) return { label: 'Observations', value: 'No station nearby' };
  const { properties } = nearest.report;
  const temperatureUnit = QUANTITIES.temperature[units];
  const temperatures = [properties.temperatureC, properties.dewpointC]
    .map((valueC) => formatValue(valueC, temperatureUnit).value)
    .join('/');
  const wind = formatWind(properties, QUANTITIES.speed[units]);
  return {
    label: `${properties.stationId} · ${formatValueWithUnit(nearest.distanceM, QUANTITIES.distance[units])} away`,
    value: `${temperatures} ${temperatureUnit.symbol} · ${wind.value} ${wind.unit}`.trim(),
  };
}

export function selectProbabilityReadout(state: RootState, position: LatLon): Readout {
  const hazard = selectHazard(state);
  const storm = findStormAt(selectDisplayedStorms(state), position);
  return {
    label: `${HAZARD_NAMES[hazard]}, next hour`,
    value: storm
      ? formatValueWithUnit(getPercent(storm, hazard), QUANTITIES.percentage.metric)
      : 'No storm here',
  };
}

export function selectLightningReadout(state: RootState, position: LatLon): Readout {
  const units = selectUnits(state);
  const [distance, unit] = [NEARBY_STRIKE_DISTANCES[units], QUANTITIES.distance[units]];
  const displayed = selectDisplayedStrikes(state);
  const count = displayed
    ? countStrikesNear(displayed.strikes, position, convertFromDisplay(distance, unit))
    : 0;
  return {
    label: `Within ${distance} ${unit.symbol}, last ${selectStrikeHistoryMin(state)} min`,
    value: count === 0 ? 'No strikes' : formatCount(count, 'strike'),
  };
}
