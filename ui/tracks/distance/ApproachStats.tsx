import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { formatTime } from '@/core/time';
import { estimateApproach, type MovingStorm } from '@/core/tracks/arrival';
import { describeApproach, describeCountdown, describeMotion } from '@/core/tracks/text';
import { formatValue, QUANTITIES } from '@/core/units';
import { selectMapClock } from '@/state/radar/frameTime';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay, selectUnits } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { StatGrid } from '../../primitives/StatGrid';
import { Text } from '../../primitives/Text';

export function ApproachStats({ storm, target }: { storm: MovingStorm; target: LatLon }) {
  const units = useAppSelector(selectUnits);
  const display = useAppSelector(selectTimeDisplay);
  const approach = estimateApproach(storm, target);
  const countdown = useAppSelector((state) => describeCountdown(approach.timeMs, selectMapClock(state)));
  const { title, hasTime } = describeApproach(approach, storm.timeMs);
  const stats = [
    { label: title, value: formatTime(approach.timeMs, display, 'clock'), unit: countdown },
    { label: 'Closest approach', ...formatValue(approach.distanceM, QUANTITIES.distance[units]) },
  ];
  return (
    <View testID="approach" style={styles.approach}>
      {hasTime ? <StatGrid stats={stats} /> : <Text variant="value">{title}</Text>}
      <Text variant="caption" color="textSecondary">
        Estimate from the {formatTime(storm.timeMs, display, 'clock')} scan · {describeMotion(storm, units)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ approach: { gap: SPACING.xs } });
