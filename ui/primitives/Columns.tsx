import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { useIsWideLayout } from './useIsWideLayout';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** The width of the second column over that of the first. */
  widthRatio?: number;
}

/** Side by side in a wide layout, and stacked otherwise. */
export function Columns({ first, second, widthRatio = 1 }: ColumnsProps) {
  const isWide = useIsWideLayout();
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={[styles.stack, isWide && styles.column]}>{first}</View>
      <View style={[styles.stack, isWide && { flex: widthRatio }]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  stack: { gap: SPACING.lg },
  column: { flex: 1 },
});
