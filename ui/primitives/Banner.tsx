import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import type { Tone } from './Badge';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

/** Several banners can stack over the map. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1.5 };

interface BannerProps {
  title: string;
  message?: string;
  icon: Icon;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** A control at the trailing edge, such as a close button. */
  control?: ReactNode;
}

export function Banner({ title, message, icon, tone = 'caution', action, control }: BannerProps) {
  const colors = useColors();
  const isStacked = useHasLargeText();
  const actionButton = action && (
    <Touchable onPress={action.onPress} style={[styles.action, !isStacked && styles.trailingAction]}>
      <Text variant="label" color={tone} {...TEXT_PROPS}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors[`${tone}Muted`], borderColor: `${colors[tone]}40` }]}
    >
      <Glyph icon={icon} size={20} color={tone} />
      <View style={styles.text}>
        <Text variant="label" {...TEXT_PROPS}>
          {title}
        </Text>
        {message && (
          <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
            {message}
          </Text>
        )}
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  trailingAction: { paddingHorizontal: SPACING.sm },
});
