import { StyleSheet, View } from 'react-native';

import type { PaidLayerId } from '@/state/layers';
import { SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';

/** One layer's line in the Inspector. */
export function LayerReadout({ id, label, value }: { id: PaidLayerId; label: string; value: string }) {
  return (
    <View accessible testID={`layer-readout-${id}`} style={styles.row}>
      <Glyph icon={FEATURE_DESCRIPTIONS[id].icon} size={18} color="accent" />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
});
