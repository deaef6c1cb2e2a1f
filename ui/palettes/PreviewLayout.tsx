import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TargetId } from '@/core/palettes/targets';
import { SPACING } from '@/theme/tokens';

import { useIsWideLayout } from '../primitives/useIsWideLayout';
import { PalettePreview } from './PalettePreview';

const PREVIEW_HEIGHT_FRACTION = 0.28;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface PreviewLayoutProps {
  targetId: TargetId;
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Keeps the preview in view while the controls scroll. On a phone, it gives its space to the keyboard. */
export function PreviewLayout({ targetId, children, scrollRef }: PreviewLayoutProps) {
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const previewStyle = isWide
    ? [styles.side, { paddingBottom }]
    : [styles.top, { height }, isKeyboardVisible && styles.hidden];
  return (
    <View style={isWide ? styles.row : styles.fill}>
      <View style={previewStyle}>
        <PalettePreview targetId={targetId} />
      </View>
      <ScrollView
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  side: { flex: 1, paddingTop: SPACING.xs, paddingLeft: SPACING.gutter },
  top: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  hidden: { display: 'none' },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
