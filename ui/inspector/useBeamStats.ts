import { getCompassPoint } from '@/core/geo/greatCircle';
import { getBeamHeightM, getSlantRangeM } from '@/core/radar/beam';
import { hasTilts } from '@/core/radar/products';
import type { PolarPosition } from '@/core/radar/sampling';
import { formatValue, QUANTITIES } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import type { PaneIndex } from '@/state/panes/slice';
import { PANE_SELECTORS } from '@/state/radar/selectors';
import { selectUnits } from '@/state/settings';
import type { RadarSite } from '@/state/sites/slice';

/** No radar reports a gate beyond this range, so a beam height there would mislead. */
const MAX_SLANT_RANGE_M = 470_000;

/** `heightM` is above the antenna, and null where the pane's product has no beam. */
export function useBeamStats(paneIndex: PaneIndex, site: RadarSite, position: PolarPosition) {
  const { selectTilt, selectProductCode } = PANE_SELECTORS[paneIndex];
  const units = useAppSelector(selectUnits);
  const tilt = useAppSelector(selectTilt);
  const hasBeam = hasTilts(useAppSelector(selectProductCode));
  const { groundRangeM, bearingDeg } = position;
  const slantRangeM = getSlantRangeM(groundRangeM, tilt ?? 0);
  const heightM =
    tilt !== null && slantRangeM <= MAX_SLANT_RANGE_M ? getBeamHeightM(slantRangeM, tilt) : null;
  const heightUnit = QUANTITIES.height[units];
  const heightStat = {
    label: 'Beam height',
    ...formatValue(heightM === null ? null : heightM + (site.elevationM ?? 0), heightUnit),
  };
  const stats = [
    ...(hasBeam ? [heightStat] : []),
    { label: 'Range', ...formatValue(groundRangeM, QUANTITIES.distance[units]) },
    { label: 'Bearing', value: `${Math.round(bearingDeg) % 360}°`, unit: getCompassPoint(bearingDeg) },
  ];
  return { stats, heightM, heightUnit };
}
