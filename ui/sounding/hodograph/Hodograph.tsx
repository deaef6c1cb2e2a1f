import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/core/geo/mercator';
import { createHodographProjection, getLayerWinds, HODOGRAPH_TOP_M } from '@/core/sounding/hodograph';
import { FULL_VIEWPORT } from '@/core/sounding/viewport';
import { QUANTITIES } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import type { Sounding } from '@/state/sounding/endpoints';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { ChartCanvas } from '../chart/ChartCanvas';
import { type Cursor, useCursorGestures } from '../chart/cursor';
import { CursorDot, CursorMark } from '../chart/CursorMark';
import { getMotion } from '../formatting';
import { HodographTraces, SpeedRings } from './HodographPlot';

export interface HodographProps {
  sounding: Sounding;
  previous: Sounding | null;
  cursor: Cursor;
}

export function Hodograph({ size, sounding, previous, cursor }: HodographProps & { size: Size }) {
  const units = useAppSelector(selectUnits);
  const viewport = useSharedValue(FULL_VIEWPORT);
  const projection = useMemo(() => {
    const winds = [sounding, previous].flatMap((launch) =>
      getLayerWinds(launch?.levels ?? [], 0, HODOGRAPH_TOP_M).flat(),
    );
    const motions = (['rightMover', 'leftMover'] as const).flatMap(
      (name) => getMotion(sounding.indices, name) ?? [],
    );
    return createHodographProjection(size, [...winds, ...motions]);
  }, [size, sounding, previous]);
  const points = useMemo(
    () =>
      cursor.samples.map(({ wind, heightAglM }) =>
        wind && heightAglM <= HODOGRAPH_TOP_M ? projection.getPoint(wind) : null,
      ),
    [cursor, projection],
  );
  const { surface, handle } = useCursorGestures({ name: 'hodograph', cursor, points, viewport });
  return (
    <GestureDetector gesture={surface} touchAction="pan-y">
      <View collapsable={false} style={size}>
        <ChartCanvas size={size} viewport={viewport}>
          <SpeedRings size={size} projection={projection} unit={QUANTITIES.speed[units]} />
          <HodographTraces projection={projection} sounding={sounding} previous={previous} />
        </ChartCanvas>
        <CursorMark cursor={cursor} points={points} viewport={viewport} style={styles.mark}>
          <GestureDetector gesture={handle}>
            <View collapsable={false} testID="hodograph-cursor" style={styles.target}>
              <View>
                <CursorDot color="accent" size={16} />
              </View>
            </View>
          </GestureDetector>
        </CursorMark>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  mark: { left: -MIN_TOUCH_SIZE / 2, top: -MIN_TOUCH_SIZE / 2 },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
