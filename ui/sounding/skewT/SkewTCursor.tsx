import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '@/core/geo/mercator';
import type { SkewTProjection } from '@/core/sounding/skewT';
import type { Viewport } from '@/core/sounding/viewport';
import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { Glyph } from '../../primitives/Glyph';
import { PrimaryFill } from '../../primitives/PrimaryFill';
import type { Cursor } from '../chart/cursor';
import { CursorDot, CursorMark } from '../chart/CursorMark';
import { AXIS } from './layout';

interface SkewTCursorProps {
  cursor: Cursor;
  linePoints: Point[];
  projection: SkewTProjection;
  viewport: SharedValue<Viewport>;
  gesture: PanGesture;
}

export function SkewTCursor({ linePoints, projection, gesture, ...markProps }: SkewTCursorProps) {
  const styles = useStyles();
  const { samples } = markProps.cursor;
  const [temperaturePoints = [], dewpointPoints = []] = useMemo(
    () =>
      (['temperatureC', 'dewpointC'] as const).map((key) =>
        samples.map(({ pressureHpa, [key]: value }) =>
          value === null ? null : projection.getPoint({ pressureHpa, value }),
        ),
      ),
    [samples, projection],
  );
  return (
    <>
      <CursorMark {...markProps} isLine points={linePoints} style={styles.band}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} testID="skew-t-cursor" style={styles.target}>
            <View style={styles.knob}>
              <PrimaryFill />
              <Glyph icon={CaretUpDownIcon} size={14} color="onPrimary" weight="bold" />
            </View>
            <View style={styles.line} />
          </View>
        </GestureDetector>
      </CursorMark>
      <View style={[styles.dots, { width: projection.width, height: projection.height }]}>
        <CursorMark {...markProps} points={dewpointPoints}>
          <CursorDot color="dewpoint" size={12} />
        </CursorMark>
        <CursorMark {...markProps} points={temperaturePoints}>
          <CursorDot color="temperature" size={12} />
        </CursorMark>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { right: 0, top: AXIS.top - MIN_TOUCH_SIZE / 2 },
  target: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  knob: {
    width: AXIS.left - 2,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.accent },
  dots: { position: 'absolute', left: AXIS.left, top: AXIS.top, overflow: 'hidden', pointerEvents: 'none' },
}));
