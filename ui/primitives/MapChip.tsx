import { type Href, router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import type { Tone } from './Badge';
import { FloatingSurface } from './FloatingSurface';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MapChipProps {
  icon: Icon;
  title: string;
  detail: string;
  href: Href;
  tone?: Tone;
}

/** Names a state over the map, and opens the screen that changes it. */
export function MapChip({ icon, title, detail, href, tone = 'accent' }: MapChipProps) {
  const textProps = { maxFontSizeMultiplier: 1.3 };
  return (
    <Touchable onPress={() => router.push(href)} style={styles.target}>
      <FloatingSurface style={styles.chip}>
        <Glyph icon={icon} size={18} color={tone} />
        <View style={styles.text}>
          <Text variant="captionStrong" {...textProps}>
            {title}
          </Text>
          <Text variant="caption" color={tone === 'accent' ? 'textSecondary' : tone} {...textProps}>
            {detail}
          </Text>
        </View>
      </FloatingSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
});
