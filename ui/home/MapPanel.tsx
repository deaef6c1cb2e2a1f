import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { RADIUS } from '@/theme/tokens';

import { FloatingSurface } from '../primitives/FloatingSurface';
import { MaxFontScaleContext } from '../primitives/Text';

/** The panel's height is taken from the map. */
const MAX_FONT_SCALE = 1.4;

interface MapPanelProps extends ViewProps {
  /** Stays in place while the content scrolls. */
  control?: ReactNode;
}

/** The panel at the bottom or side of the map. Content that is too tall scrolls, and shows its indicator. */
export function MapPanel({ children, control, style, ...props }: MapPanelProps) {
  const scrollView = useRef<ScrollView>(null);
  return (
    <FloatingSurface style={[styles.panel, style]} {...props}>
      <ScrollView
        ref={scrollView}
        persistentScrollbar
        onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
        alwaysBounceVertical={false}
        style={styles.scrollView}
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </ScrollView>
      {control}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderRadius: RADIUS.card },
  scrollView: { flexGrow: 0, borderRadius: RADIUS.card },
});
