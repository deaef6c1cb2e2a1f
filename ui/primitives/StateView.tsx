import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Button } from './Button';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface StateViewProps {
  title: string;
  message?: string;
  /** Without an icon, the view shows a progress indicator. */
  icon?: Icon;
  badge?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** The loading, empty, error, offline or locked state of a page or sheet. */
export function StateView({ title, message, icon, badge, action }: StateViewProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        {icon ? <Glyph icon={icon} size={30} color="accent" /> : <ActivityIndicator color={colors.accent} />}
      </View>
      <Text role="heading" variant="value" style={styles.centered}>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      )}
      {badge}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.gutter,
  },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
  },
  centered: { maxWidth: 340, textAlign: 'center' },
  button: { minWidth: 160, marginTop: SPACING.md },
}));
