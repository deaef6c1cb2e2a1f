import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PolarPosition } from '@/core/radar/sampling';
import type { Scan } from '@/state/radar/slice';
import { useColors } from '@/theme/ThemeContext';
import { SPACING, TEXT_STYLES } from '@/theme/tokens';

import { Text } from '../primitives/Text';
import { useGateReadout } from './useGateReadout';

/** The Inspector's headline when there is no number to show. */
export function GateNotice({ text, isBusy }: { text: string; isBusy?: boolean }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {isBusy && <ActivityIndicator color={colors.accent} />}
      <Text variant="title" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function GateSwatch({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color, borderColor: useColors().divider }]} />;
}

/** The displayed product's value at `position`, beside its colour on the map. */
export function GateValue({ scan, position }: { scan: Scan; position: PolarPosition }) {
  const { text, color, suffix, isNumeric, isLoading } = useGateReadout(scan, position);
  if (!color) return <GateNotice isBusy={isLoading} text={text} />;
  return (
    <View style={styles.row}>
      <GateSwatch color={color} />
      <Text variant={isNumeric ? 'display' : 'title'} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
        {suffix ? (
          <Text color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.unit}>{`  ${suffix}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TEXT_STYLES.display.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  swatch: { width: 18, height: 18, borderRadius: 6, borderWidth: 1 },
  text: { flexShrink: 1 },
  // Android applies a nested line height to the whole line.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
