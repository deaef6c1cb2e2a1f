import { StyleSheet, View } from 'react-native';

import type { PolarPosition } from '@/core/radar/sampling';
import { formatValueWithUnit } from '@/core/units';
import type { RadarSite } from '@/state/sites/slice';
import { SPACING } from '@/theme/tokens';

import { StatGrid } from '../primitives/StatGrid';
import { Text } from '../primitives/Text';
import { useBeamStats } from './useBeamStats';

export function BeamStats({ site, position }: { site: RadarSite; position: PolarPosition }) {
  const { stats, heightM, heightUnit } = useBeamStats(0, site, position);
  return (
    <View style={styles.stats}>
      <StatGrid stats={stats} />
      {heightM !== null && site.elevationM === null && (
        <Text variant="caption" color="textSecondary">
          Height is above the antenna, whose elevation is not known
        </Text>
      )}
      {heightM !== null && site.elevationM !== null && (
        <Text variant="caption" color="textSecondary">
          {'Height is above sea level; '}
          <Text variant="captionStrong">
            {formatValueWithUnit(heightM + (site.towerHeightM ?? 0), heightUnit)}
          </Text>
          {site.towerHeightM === null ? ' above the antenna' : ' above the site'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stats: { gap: SPACING.xs / 2 } });
