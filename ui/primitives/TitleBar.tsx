import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { MaxFontScaleContext, Text } from './Text';

/** The bar does not scroll, so its height is taken from the content. */
const MAX_FONT_SCALE = 1.4;

export interface TitleBarProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBar({ title, subtitle, leading, trailing }: TitleBarProps) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.bar}>
        {leading}
        <View style={styles.text}>
          <Text role="heading" variant={subtitle || leading ? 'heading' : 'title'}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
