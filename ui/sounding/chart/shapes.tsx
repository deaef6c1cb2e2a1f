/** Drawing elements that follow the viewport on the UI thread, while strokes and text keep their size. */
import { DashPathEffect, Group, Path, Text } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Point } from '@/core/geo/mercator';

import { measureLabelWidth } from '../../map/drawing';
import { useChart } from './ChartCanvas';
import type { ChartColor } from './chartColors';

const HIDDEN_X = -1000;
const HALO_WIDTH = 3;

export function toSvgPath(lines: Point[][]): string {
  const segments = lines.map(
    (line) => `M${line.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`,
  );
  // Skia rejects an empty path string.
  return segments.join('') || 'M0 0';
}

/** The parent of every `Stroke` and `Area`. */
export function ZoomGroup({ children }: { children: ReactNode }) {
  const { viewport } = useChart();
  const transform = useDerivedValue(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    return [{ translateX: offsetX }, { translateY: offsetY }, { scale }];
  });
  return <Group transform={transform}>{children}</Group>;
}

function Dashes({ length }: { length: number }) {
  const { viewport } = useChart();
  const intervals = useDerivedValue(() => [length / viewport.get().scale, 4 / viewport.get().scale]);
  return <DashPathEffect intervals={intervals} />;
}

interface StrokeProps {
  lines: Point[][];
  color: ChartColor;
  width?: number;
  dashLength?: number;
  opacity?: number;
}

export function Stroke({ lines, color, width = 1, dashLength, opacity = 1 }: StrokeProps) {
  const { colors, viewport } = useChart();
  const strokeWidth = useDerivedValue(() => width / viewport.get().scale);
  return (
    <Path
      path={toSvgPath(lines)}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeJoin="round"
      strokeCap="round"
      color={colors[color]}
      opacity={opacity}
    >
      {dashLength !== undefined && <Dashes length={dashLength} />}
    </Path>
  );
}

export function Area({ outlines, color }: { outlines: Point[][]; color: ChartColor }) {
  return <Path path={toSvgPath(outlines)} color={useChart().colors[color]} />;
}

interface AnchorProps {
  x: number;
  y: number;
  /** The plot position then applies only vertically, and `x` is a screen position. */
  isPinnedX?: boolean;
  /** The children are hidden below this scale. */
  minScale?: number;
  children: ReactNode;
}

/** Moves the origin of its children to a plot position. */
export function Anchor({ x, y, isPinnedX, minScale = 1, children }: AnchorProps) {
  const { viewport } = useChart();
  const transform = useDerivedValue(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    const screenX = isPinnedX ? x : x * scale + offsetX;
    return [{ translateX: scale < minScale ? HIDDEN_X : screenX }, { translateY: y * scale + offsetY }];
  });
  return <Group transform={transform}>{children}</Group>;
}

interface LabelProps extends Partial<Point> {
  text: string;
  color?: ChartColor;
  align?: 'left' | 'center' | 'right';
  hasHalo?: boolean;
}

/** Text that is centred vertically on `y`. */
export function Label({
  text,
  x = 0,
  y = 0,
  color = 'textSecondary',
  align = 'center',
  hasHalo = true,
}: LabelProps) {
  const { colors, font } = useChart();
  const offset = measureLabelWidth(text, font) * { left: 0, center: 0.5, right: 1 }[align];
  const textProps = { text, font, x: x - offset, y: y + font.getSize() * 0.35 };
  return (
    <>
      {hasHalo && (
        <Text
          {...textProps}
          color={colors.surface}
          style="stroke"
          strokeWidth={HALO_WIDTH}
          strokeJoin="round"
        />
      )}
      <Text {...textProps} color={colors[color]} />
    </>
  );
}
