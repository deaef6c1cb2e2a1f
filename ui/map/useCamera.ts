import { useState } from 'react';
import { Easing, makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

import type { Camera } from '@/core/geo/mercator';

export type SharedCamera = Record<keyof Camera, SharedValue<number>>;

export const MOVE_DURATION_MS = 350;

/** `initialCamera` is read once. */
export function useCamera(initialCamera: Camera): SharedCamera {
  const [camera] = useState(() => ({
    x: makeMutable(initialCamera.x),
    y: makeMutable(initialCamera.y),
    zoom: makeMutable(initialCamera.zoom),
  }));
  return camera;
}

export function readCamera(camera: SharedCamera): Camera {
  'worklet';
  return { x: camera.x.get(), y: camera.y.get(), zoom: camera.zoom.get() };
}

/** Also cancels a running animation. A `durationMs` of 0 moves at once. */
export function moveCamera(camera: SharedCamera, target: Camera, durationMs: number): void {
  'worklet';
  const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
  const animate = (value: number) => (durationMs === 0 ? value : withTiming(value, timing));
  camera.x.set(animate(target.x));
  camera.y.set(animate(Math.max(0, Math.min(1, target.y))));
  camera.zoom.set(animate(target.zoom));
}
