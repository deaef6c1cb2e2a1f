import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { useIsWideLayout } from './useIsWideLayout';

/** Side by side in a wide layout, and stacked otherwise. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWideLayout();
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={[styles.stack, isWide && styles.column]}>{first}</View>
      <View style={[styles.stack, isWide && styles.column]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  stack: { gap: SPACING.lg },
  column: { flex: 1 },
});
