import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/core/geo/mercator';
import { createViewport, toPlotPoint, type Viewport } from '@/core/sounding/viewport';

import { AXIS } from './layout';

/** Keeps the plot position under the two fingers there, so that they pan as well as zoom. */
export function usePinchGesture(viewport: SharedValue<Viewport>, { width, height }: Size) {
  const start = useSharedValue({ scale: 1, plotPoint: { x: 0, y: 0 } });
  return useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('skew-t-pinch')
        .onStart(({ focalX, focalY, scale }) => {
          const plotPoint = toPlotPoint(viewport.get(), { x: focalX - AXIS.left, y: focalY - AXIS.top });
          start.set({ scale: viewport.get().scale / scale, plotPoint });
        })
        .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
          // When one finger lifts, the focal point jumps to the other.
          if (numberOfPointers === 1) return;
          const focus = { x: focalX - AXIS.left, y: focalY - AXIS.top };
          viewport.set(
            createViewport({ width, height }, start.get().scale * scale, start.get().plotPoint, focus),
          );
        }),
    [viewport, width, height, start],
  );
}
