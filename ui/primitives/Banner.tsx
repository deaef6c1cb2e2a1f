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
import { useIsCompactWidth } from './useIsCompactWidth';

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
  // On a small phone, an action at the side leaves the text too little room beside an icon.
  const hasIcon = !useIsCompactWidth() || isStacked || !action;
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
      {hasIcon && (
        <View style={styles.icon}>
          <Glyph icon={icon} size={20} color={tone} />
        </View>
      )}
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
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  icon: { marginRight: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  control: { marginRight: -SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  trailingAction: { paddingHorizontal: SPACING.sm },
});
