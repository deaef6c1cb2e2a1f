import { StyleSheet, View } from 'react-native';

import { getCompassPoint } from '@/core/geo/greatCircle';
import { getBeamHeightM, getSlantRangeM } from '@/core/radar/beam';
import { hasTilts } from '@/core/radar/products';
import type { PolarPosition } from '@/core/radar/sampling';
import { formatValue, formatValueWithUnit, QUANTITIES } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectProductCode, selectTilt } from '@/state/radar/selectors';
import { selectUnits } from '@/state/settings';
import type { RadarSite } from '@/state/sites/slice';
import { SPACING } from '@/theme/tokens';

import { StatGrid } from '../primitives/StatGrid';
import { Text } from '../primitives/Text';

/** No radar reports a gate beyond this range, so a beam height there would mislead. */
const MAX_SLANT_RANGE_M = 470_000;

export function BeamStats({ site, position }: { site: RadarSite; position: PolarPosition }) {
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
  return (
    <View style={styles.stats}>
      <StatGrid stats={stats} />
      {heightM !== null && site.elevationM === null && (
        <Text variant="caption" color="textSecondary">
          above the antenna, whose elevation is not known
        </Text>
      )}
      {heightM !== null && site.elevationM !== null && (
        <Text variant="caption" color="textSecondary">
          {'above sea level, '}
          <Text variant="captionStrong">
            {formatValueWithUnit(heightM + (site.towerHeightM ?? 0), heightUnit)}
          </Text>
          {site.towerHeightM === null ? ' above the antenna' : ' above ground at the radar'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stats: { gap: SPACING.xs / 2 } });
