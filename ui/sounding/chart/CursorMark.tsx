import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/core/geo/mercator';
import type { Viewport } from '@/core/sounding/viewport';
import { RADIUS } from '@/theme/tokens';

import { type ChartColor, useChartColors } from './chartColors';
import type { Cursor } from './cursor';

const HIDDEN_POINT = { x: -1000, y: -1000 };

interface CursorMarkProps extends Pick<ViewProps, 'testID'> {
  cursor: Cursor;
  /** The plot position of each sample. */
  points: (Point | null)[];
  viewport: SharedValue<Viewport>;
  isLine?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view whose top left corner follows the cursor, so that a drag never redraws the chart under it. */
export function CursorMark({
  cursor: { index },
  points,
  viewport,
  isLine,
  style,
  ...props
}: CursorMarkProps) {
  const position = useAnimatedStyle(() => {
    const { x, y } = points[index.get()] ?? HIDDEN_POINT;
    const { scale, offsetX, offsetY } = viewport.get();
    return {
      transform: [{ translateX: isLine ? 0 : x * scale + offsetX }, { translateY: y * scale + offsetY }],
    };
  });
  return <Animated.View style={[styles.mark, style, position]} {...props} />;
}

/** A dot that is centred on its parent's top left corner. */
export function CursorDot({ color, size }: { color: ChartColor; size: number }) {
  const colors = useChartColors();
  const bounds = { width: size, height: size, left: -size / 2, top: -size / 2 };
  return (
    <View style={[styles.dot, bounds, { backgroundColor: colors[color], borderColor: colors.surface }]} />
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', left: 0, top: 0 },
  dot: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.pill, pointerEvents: 'none' },
});
