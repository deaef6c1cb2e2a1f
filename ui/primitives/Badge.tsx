import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Text } from './Text';

export type Tone = 'accent' | 'success' | 'caution' | 'danger';

export function Badge({ label, icon, tone = 'accent' }: { label: string; icon?: Icon; tone?: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Muted`] }]}>
      {icon && <Glyph icon={icon} size={13} color={tone} weight="fill" />}
      <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
