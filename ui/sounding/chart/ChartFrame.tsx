import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/core/geo/mercator';

import { useIsShortWindow } from '../../primitives/useIsShortWindow';

// Room for the title bar and the readout, which stay visible together with the whole chart.
const RESERVED_HEIGHT = { short: 150, tall: 240 };

interface ChartFrameProps {
  /** Height over width, where the window is tall enough. */
  heightRatio: number;
  /** What a screen reader says in place of the chart. */
  summary: string;
  testID: string;
  children: (size: Size) => ReactNode;
}

export function ChartFrame({ heightRatio, summary, testID, children }: ChartFrameProps) {
  const window = useWindowDimensions();
  const reservedHeight = RESERVED_HEIGHT[useIsShortWindow() ? 'short' : 'tall'];
  const [width, setWidth] = useState(0);
  const height = Math.round(Math.min(width * heightRatio, window.height - reservedHeight));
  const size = useMemo(() => ({ width, height }), [width, height]);
  return (
    <View
      testID={testID}
      onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
      style={[styles.frame, width > 0 ? { height } : { aspectRatio: 1 / heightRatio }]}
    >
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
      {width > 0 && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
