import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '@/core/time';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { COLORS, DOCK_WIDTH, MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TIMEOUT_MS = 10 * SECOND_MS;

interface UndoBarProps {
  message: string;
  onUndo: () => void;
  onTimeout: () => void;
}

/** Floats at the bottom of its parent, so render it beside a `Page`. A new `key` restarts the timeout. */
export function UndoBar({ message, onUndo, onTimeout }: UndoBarProps) {
  const bottom = useSafeAreaInsets().bottom + SPACING.gutter;
  // The opposite of the page, so that the bar stands out from the cards under it.
  const colorScheme = use(ColorSchemeContext) === 'dark' ? 'light' : 'dark';
  const reportTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(reportTimeout, TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={[styles.container, { bottom }]}>
        <View role="status" style={[styles.bar, { backgroundColor: COLORS[colorScheme].surface }]}>
          <Text variant="label" numberOfLines={2} style={styles.message}>
            {message}
          </Text>
          <Touchable onPress={onUndo} style={styles.action}>
            <Text variant="bodyStrong" color="accent">
              Undo
            </Text>
          </Touchable>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: SPACING.gutter,
    left: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: DOCK_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
