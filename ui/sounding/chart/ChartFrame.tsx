import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/core/geo/mercator';

// The page's title bar, and a margin by which the page can be scrolled.
const RESERVED_HEIGHT = 110;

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
  const [width, setWidth] = useState(0);
  const height = Math.round(Math.min(width * heightRatio, window.height - RESERVED_HEIGHT));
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
