import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { useIsShortWindow } from './useIsShortWindow';
import { useIsWideLayout } from './useIsWideLayout';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** The width of the second column over that of the first. */
  widthRatio?: number;
  /** Too little content for a tablet's two columns. It gets one centred column wherever that fits. */
  isBrief?: boolean;
}

/** Side by side in a wide layout, and stacked otherwise. */
export function Columns({ first, second, widthRatio = 1, isBrief }: ColumnsProps) {
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const isRow = isWide && (isShort || !isBrief);
  return (
    <View style={isRow ? styles.row : [styles.stack, isBrief && styles.centered]}>
      <View style={[styles.stack, isRow && styles.column]}>{first}</View>
      <View style={[styles.stack, isRow && { flex: widthRatio }]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  stack: { gap: SPACING.lg },
  centered: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  column: { flex: 1 },
});
