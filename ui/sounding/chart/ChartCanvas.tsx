import { Canvas, type SkFont, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { createContext, type ReactNode, use, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Size } from '@/core/geo/mercator';
import type { Viewport } from '@/core/sounding/viewport';

import { useHost } from '../../root/HostContext';
import { type ChartColors, useChartColors } from './chartColors';

const FONT_SIZE = 11;

interface Chart {
  colors: ChartColors;
  font: SkFont;
  viewport: SharedValue<Viewport>;
}

const ChartContext = createContext<Chart | null>(null);

export function useChart(): Chart {
  const chart = use(ChartContext);
  if (!chart) throw new Error('useChart was called outside ChartCanvas');
  return chart;
}

function createFont(typeface: SkTypeface): SkFont {
  const font = Skia.Font(typeface, FONT_SIZE);
  // Hinted advances are rounded to whole points, which spaces small text unevenly.
  font.setLinearMetrics(true);
  return font;
}

interface ChartCanvasProps {
  size: Size;
  viewport: SharedValue<Viewport>;
  children: ReactNode;
}

/** Skia has its own React renderer, which the app's contexts do not reach, so the theme is passed again. */
export function ChartCanvas({ size, viewport, children }: ChartCanvasProps) {
  const colors = useChartColors();
  const { semibold } = useHost().typefaces;
  const font = useMemo(() => createFont(semibold), [semibold]);
  const chart = useMemo(() => ({ colors, viewport, font }), [colors, viewport, font]);
  return (
    <Canvas style={size}>
      <ChartContext value={chart}>{children}</ChartContext>
    </Canvas>
  );
}
