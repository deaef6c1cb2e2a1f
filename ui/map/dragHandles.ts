import { useEffect, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { LatLon } from '@/core/geo/greatCircle';
import { getWorldSize, type Point, toMercator, type Viewport } from '@/core/geo/mercator';
import { useAppStore } from '@/state/hooks';
import type { RootState } from '@/state/store';
import { watchState } from '@/state/subscriptions';

const GRAB_RADIUS_PT = 28;

/** The handle under a touch, and its offset from the finger in points. */
interface Grab {
  index: number;
  offsetX: number;
  offsetY: number;
}

/** Shared with the UI thread, so that a pan never waits for JavaScript to test the handles. */
export interface DragHandles {
  /** In Web Mercator. */
  points: SharedValue<Point[]>;
  grab: SharedValue<Grab | null>;
}

export function findGrab(points: Point[], viewport: Viewport, touch: Point): Grab | null {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  let grab: Grab | null = null;
  let grabDistancePt = GRAB_RADIUS_PT;
  for (const [index, { x, y }] of points.entries()) {
    const offsetX = (x - viewport.x - Math.round(x - viewport.x)) * worldSize + viewport.width / 2 - touch.x;
    const offsetY = (y - viewport.y) * worldSize + viewport.height / 2 - touch.y;
    if (Math.hypot(offsetX, offsetY) > grabDistancePt) continue;
    grab = { index, offsetX, offsetY };
    grabDistancePt = Math.hypot(offsetX, offsetY);
  }
  return grab;
}

export function useDragHandles(selectPositions?: (state: RootState) => readonly LatLon[]): DragHandles {
  const store = useAppStore();
  const [handles] = useState<DragHandles>(() => ({
    points: makeMutable<Point[]>([]),
    grab: makeMutable<Grab | null>(null),
  }));
  useEffect(() => {
    if (!selectPositions) return;
    return watchState(store, selectPositions, (positions) => handles.points.set(positions.map(toMercator)));
  }, [store, handles, selectPositions]);
  return handles;
}
