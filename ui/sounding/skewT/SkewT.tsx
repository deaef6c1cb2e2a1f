import { Group } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/core/geo/mercator';
import { createSkewTProjection } from '@/core/sounding/skewT';
import { FULL_VIEWPORT } from '@/core/sounding/viewport';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import type { ParcelKind, Sounding } from '@/state/sounding/endpoints';

import { ChartCanvas } from '../chart/ChartCanvas';
import { type Cursor, useCursorGestures } from '../chart/cursor';
import { Label } from '../chart/shapes';
import { AXIS } from './layout';
import { SkewTCursor } from './SkewTCursor';
import { PressureAxis, SkewTGrid, TemperatureAxis } from './SkewTGrid';
import { HeightAxis, LevelMarkers, WindBarbs } from './SkewTMarkers';
import { HailGrowthZone, SkewTTraces } from './SkewTTraces';
import { usePinchGesture } from './usePinchGesture';
import { ZoomButton } from './ZoomButton';

const PLOT_ORIGIN = { x: AXIS.left, y: AXIS.top };
const PLOT_TRANSFORM = [{ translateX: AXIS.left }, { translateY: AXIS.top }];

export interface SkewTProps {
  sounding: Sounding;
  previous: Sounding | null;
  parcelKind: ParcelKind;
  cursor: Cursor;
}

export function SkewT({ size, sounding, previous, parcelKind, cursor }: SkewTProps & { size: Size }) {
  const units = useAppSelector(selectUnits);
  const viewport = useSharedValue(FULL_VIEWPORT);
  const { levels, indices } = sounding;
  const [width, height] = [size.width - AXIS.left - AXIS.right, size.height - AXIS.top - AXIS.bottom];
  const surfaceC = levels[0]?.temperatureC ?? 15;
  const projection = useMemo(() => createSkewTProjection(width, height, surfaceC), [width, height, surfaceC]);
  const points = useMemo(
    () => cursor.samples.map((sample) => ({ x: 0, y: projection.getY(sample.pressureHpa) })),
    [cursor, projection],
  );
  const pinch = usePinchGesture(viewport, projection);
  const { surface, handle } = useCursorGestures({
    name: 'skew-t',
    cursor,
    points,
    viewport,
    origin: PLOT_ORIGIN,
    isLine: true,
  });
  const gesture = useMemo(() => Gesture.Simultaneous(pinch, surface), [pinch, surface]);
  const handleGesture = useMemo(() => handle.simultaneousWithExternalGesture(pinch), [handle, pinch]);
  const surfaceX = projection.getPoint({ pressureHpa: levels[0]?.pressureHpa ?? 1000, value: surfaceC }).x;
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={size}>
          <ChartCanvas size={size} viewport={viewport}>
            <Group transform={PLOT_TRANSFORM}>
              <Group clip={{ x: 0, y: 0, width, height }}>
                <HailGrowthZone projection={projection} sounding={sounding} />
                <SkewTGrid projection={projection} />
                <SkewTTraces
                  projection={projection}
                  sounding={sounding}
                  previous={previous}
                  parcelKind={parcelKind}
                />
                <HeightAxis projection={projection} levels={levels} units={units} />
                <LevelMarkers projection={projection} indices={indices} parcelKind={parcelKind} />
              </Group>
              <Group clip={{ x: -AXIS.left, y: -AXIS.top, width: AXIS.left, height: height + AXIS.top + 2 }}>
                <PressureAxis projection={projection} />
              </Group>
              <WindBarbs projection={projection} levels={levels} />
              <TemperatureAxis projection={projection} />
              <Label text="°C" x={-4} y={height + 11} align="right" />
            </Group>
          </ChartCanvas>
          <SkewTCursor
            cursor={cursor}
            linePoints={points}
            projection={projection}
            viewport={viewport}
            gesture={handleGesture}
          />
        </View>
      </GestureDetector>
      <ZoomButton viewport={viewport} width={width} height={height} surfaceX={surfaceX} />
    </>
  );
}
