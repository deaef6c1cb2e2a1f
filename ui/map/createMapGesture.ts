import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { zoomAroundPoint } from '@/core/geo/camera';
import { getWorldSize, type Point, type Size } from '@/core/geo/mercator';

import { type DragHandles, findGrab } from './dragHandles';
import { MOVE_DURATION_MS, moveCamera, readCamera, type SharedCamera } from './useCamera';

const FLING_DURATION_MS = 700;
// A cubic ease-out starts at three times its mean speed, so this distance continues the finger's speed.
const FLING_DISTANCE_S = FLING_DURATION_MS / 1000 / 3;
const MIN_FLING_SPEED_PT_S = 150;
const LONG_PRESS_DURATION_MS = 350;
const DOUBLE_TAP_DELAY_MS = 220;
const TAP_SLOP_PT = 12;

export type LongPressPhase = 'start' | 'move' | 'end';

export interface MapGestureHandlers {
  onTap: (point: Point) => void;
  onLongPress: (point: Point, phase: LongPressPhase) => void;
  onDrag: (handleIndex: number, point: Point) => void;
}

export function createMapGesture(
  camera: SharedCamera,
  size: Size,
  handles: DragHandles,
  { onTap, onLongPress, onDrag }: MapGestureHandlers,
) {
  const panBy = (offsetX: number, offsetY: number, durationMs: number) => {
    'worklet';
    const { x, y, zoom } = readCamera(camera);
    const worldSize = getWorldSize(zoom);
    moveCamera(camera, { x: x - offsetX / worldSize, y: y - offsetY / worldSize, zoom }, durationMs);
  };
  const zoomBy = (zoomChange: number, focus: Point, durationMs: number) => {
    'worklet';
    const viewport = { ...readCamera(camera), ...size };
    moveCamera(camera, zoomAroundPoint(viewport, focus, viewport.zoom + zoomChange), durationMs);
  };
  /** Returns false when the touch did not begin on a handle. */
  const dragHandle = ({ x, y }: Point) => {
    'worklet';
    const grab = handles.grab.get();
    if (grab) scheduleOnRN(onDrag, grab.index, { x: x + grab.offsetX, y: y + grab.offsetY });
    return grab !== null;
  };
  const reportLongPress = ({ x, y }: Point, phase: LongPressPhase) => {
    'worklet';
    if (!dragHandle({ x, y })) scheduleOnRN(onLongPress, { x, y }, phase);
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onBegin((event) => {
      panBy(0, 0, 0);
      handles.grab.set(findGrab(handles.points.get(), { ...readCamera(camera), ...size }, event));
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1) handles.grab.set(null);
      if (!dragHandle(event)) panBy(event.changeX, event.changeY, 0);
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (handles.grab.get() || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED_PT_S) return;
      panBy(velocityX * FLING_DISTANCE_S, velocityY * FLING_DISTANCE_S, FLING_DURATION_MS);
    });
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange((event) => zoomBy(Math.log2(event.scaleChange), { x: event.focalX, y: event.focalY }, 0));
  const longPress = Gesture.Pan()
    .withTestId('map-long-press')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart((event) => reportLongPress(event, 'start'))
    .onUpdate((event) => reportLongPress(event, 'move'))
    .onEnd((event) => reportLongPress(event, 'end'));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onEnd(({ x, y }, isSuccess) => isSuccess && zoomBy(1, { x, y }, MOVE_DURATION_MS));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(TAP_SLOP_PT)
    .onEnd(({ x, y }, isSuccess) => isSuccess && scheduleOnRN(onTap, { x, y }));

  return Gesture.Race(longPress, Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
