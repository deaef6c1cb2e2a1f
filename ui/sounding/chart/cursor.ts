import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/core/geo/mercator';
import { createSamples, type Level, type Sample } from '@/core/sounding/profile';
import { findNearestIndex, toPlotPoint, type Viewport } from '@/core/sounding/viewport';

const HOLD_DURATION_MS = 250;
// Until it is moved, the cursor is at the surface of every sounding.
const BELOW_GROUND_HPA = 1100;
const SIDEWAYS_SLOP = 6;
const SCROLL_SLOP = 10;

/** One position in the profile, which both charts show and move. */
export interface Cursor {
  samples: Sample[];
  /** The state. It is a pressure, so that it stays in position when the sounding changes. */
  pressureHpa: SharedValue<number>;
  /** The sample nearest `pressureHpa`. */
  index: Readonly<SharedValue<number>>;
}

export function useCursor(levels: Level[]): Cursor {
  const samples = useMemo(() => createSamples(levels), [levels]);
  const positions = useMemo(() => samples.map((sample) => ({ x: 0, y: sample.pressureHpa })), [samples]);
  const pressureHpa = useSharedValue(BELOW_GROUND_HPA);
  const index = useDerivedValue(() => findNearestIndex(positions, { x: 0, y: pressureHpa.get() }));
  return useMemo(() => ({ samples, pressureHpa, index }), [samples, pressureHpa, index]);
}

/** Re-renders the caller on every cursor move, so only the small readouts use it. */
export function useCursorSample({ samples, index }: Cursor): Sample | undefined {
  const [currentIndex, setCurrentIndex] = useState(0);
  useAnimatedReaction(
    () => index.get(),
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setCurrentIndex, next);
    },
  );
  return samples[currentIndex] ?? samples.at(-1);
}

interface CursorGestureOptions {
  /** Prefix of the gestures' test IDs. */
  name: string;
  cursor: Cursor;
  /** The plot position of each sample. */
  points: (Point | null)[];
  viewport: SharedValue<Viewport>;
  /** The plot's top left corner within the view that has the `surface` gesture. */
  origin?: Point;
  /** The cursor is a horizontal line, and the points have x = 0. */
  isLine?: boolean;
}

/**
 * `handle` belongs on the cursor's own view, and drags it at once in any direction. `surface` belongs on
 * the chart: a tap, a hold or a sideways drag moves the cursor, and a vertical swipe is left to the page.
 */
export function useCursorGestures({ name, cursor, points, viewport, origin, isLine }: CursorGestureOptions) {
  const dragStart = useSharedValue<Point>({ x: 0, y: 0 });
  return useMemo(() => {
    const { index, pressureHpa } = cursor;
    const pressures = cursor.samples.map((sample) => sample.pressureHpa);
    const moveToPlotPoint = ({ x, y }: Point) => {
      'worklet';
      const nearestHpa = pressures[findNearestIndex(points, { x: isLine ? 0 : x, y })];
      if (nearestHpa !== undefined) pressureHpa.set(nearestHpa);
    };
    const moveToTouch = (touch: Point) => {
      'worklet';
      moveToPlotPoint(
        toPlotPoint(viewport.get(), { x: touch.x - (origin?.x ?? 0), y: touch.y - (origin?.y ?? 0) }),
      );
    };
    const createDrag = () => Gesture.Pan().maxPointers(1).onStart(moveToTouch).onUpdate(moveToTouch);
    const surface = Gesture.Race(
      createDrag().withTestId(`${name}-hold`).activateAfterLongPress(HOLD_DURATION_MS),
      createDrag().activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP]).failOffsetY([-SCROLL_SLOP, SCROLL_SLOP]),
      Gesture.Tap()
        .maxDistance(SCROLL_SLOP)
        .onEnd((touch, isSuccess) => isSuccess && moveToTouch(touch)),
    );
    const handle = Gesture.Pan()
      .maxPointers(1)
      .minDistance(1)
      .onStart(() => dragStart.set(points[index.get()] ?? { x: 0, y: 0 }))
      .onUpdate(({ translationX, translationY }) => {
        const [{ x, y }, { scale }] = [dragStart.get(), viewport.get()];
        moveToPlotPoint({ x: x + translationX / scale, y: y + translationY / scale });
      });
    return { surface, handle };
  }, [name, cursor, points, viewport, origin, isLine, dragStart]);
}
