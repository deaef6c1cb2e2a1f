import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOCK_WIDTH, SPACING } from '@/theme/tokens';

import { Page } from '../../primitives/Page';
import { useIsShortWindow } from '../../primitives/useIsShortWindow';

interface StepPageProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays at the bottom, within reach of a thumb. A short window has room for it only in the title bar. */
  button: ReactNode;
  /** Stays at the bottom. */
  banner?: ReactNode;
  isScrollable?: boolean;
}

export function StepPage({ children, button, banner, isScrollable = true, ...titleProps }: StepPageProps) {
  const isShort = useIsShortWindow();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <Page {...titleProps} trailing={isShort && button} isScrollable={false}>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.content]}>{children}</View>
      )}
      <View style={[styles.footer, { paddingBottom }]}>
        {banner}
        {!isShort && button}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  footer: {
    width: '100%',
    maxWidth: DOCK_WIDTH + 3 * SPACING.xxl,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
});
