import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS } from '@/theme/tokens';

/** One `ListRow` of a recycled list. Together the rows look like one card. */
export function CardRow({ index, count, children }: { index: number; count: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, index === 0 && styles.first, index === count - 1 && styles.last]}>
      <View style={index === 0 && styles.withoutDivider}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  withoutDivider: { marginTop: -1 },
}));
