import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';

interface CardProps extends ViewProps {
  /** False for children that bring their own padding, such as rows. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOW.card },
  padded: { padding: SPACING.gutter, gap: SPACING.md },
}));
