import { type Ref, useImperativeHandle, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type CameraTarget, getTargetCamera, type Insets } from '@/core/geo/camera';
import type { LatLon } from '@/core/geo/greatCircle';
import { type Camera, getWorldSize, type Size, unprojectPoint, type Viewport } from '@/core/geo/mercator';
import type { RootState } from '@/state/store';

import { createMapGesture, type LongPressPhase } from './createMapGesture';
import { useDragHandles } from './dragHandles';
import type { MapLayerFactory } from './mapLayer';
import { SceneCanvas } from './SceneCanvas';
import { MOVE_DURATION_MS, moveCamera, readCamera, type SharedCamera, useCamera } from './useCamera';
import { useMapScene } from './useMapScene';

const DEFAULT_INSETS: Insets = { top: 24, right: 24, bottom: 24, left: 24 };
const MAX_ANIMATED_ZOOM_CHANGE = 2;

export interface MapHandle {
  moveTo(target: CameraTarget, insets?: Insets): void;
}

interface MapViewProps {
  /** From bottom to top. The array must keep its identity between renders. */
  layers: readonly MapLayerFactory[];
  initialCamera: Camera;
  /** Replaces the view's own camera, so that several views move as one. */
  sharedCamera?: SharedCamera;
  label: string;
  /** Set once the view has a size. */
  ref?: Ref<MapHandle | null>;
  style?: StyleProp<ViewStyle>;
  onSettle?: (viewport: Viewport) => void;
  /** Returns true to keep the tap from the layers. */
  interceptTap?: (position: LatLon) => boolean;
  onLongPress?: (position: LatLon, phase: LongPressPhase) => void;
  /** Positions that a drag moves in place of the map. The function must keep its identity. */
  selectDragHandles?: (state: RootState) => readonly LatLon[];
  onDrag?: (handleIndex: number, position: LatLon) => void;
}

export function MapView({
  layers,
  initialCamera,
  sharedCamera,
  label,
  ref,
  style,
  onSettle,
  interceptTap,
  onLongPress,
  selectDragHandles,
  onDrag,
}: MapViewProps) {
  const ownCamera = useCamera(initialCamera);
  const camera = sharedCamera ?? ownCamera;
  const [size, setSize] = useState<Size | null>(null);
  const { frame, tapScene } = useMapScene(layers, camera, size, onSettle);
  const dragHandles = useDragHandles(selectDragHandles);

  useImperativeHandle<MapHandle | null, MapHandle | null>(
    ref,
    () =>
      size && {
        moveTo(target, insets = DEFAULT_INSETS) {
          const from = readCamera(camera);
          const to = getTargetCamera(target, { ...from, ...size }, insets);
          // Animating a long move would load every tile on the way.
          const isNear =
            Math.abs(to.zoom - from.zoom) < MAX_ANIMATED_ZOOM_CHANGE &&
            Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(from.zoom) < size.height;
          moveCamera(camera, to, isNear ? MOVE_DURATION_MS : 0);
        },
      },
    [camera, size],
  );

  const currentSize = size ?? { width: 0, height: 0 };
  const getViewport = () => ({ ...readCamera(camera), ...currentSize });
  const gesture = createMapGesture(camera, currentSize, dragHandles, {
    onTap(point) {
      if (!interceptTap?.(unprojectPoint(getViewport(), point))) tapScene(point, getViewport());
    },
    onLongPress: (point, phase) => onLongPress?.(unprojectPoint(getViewport(), point), phase),
    onDrag: (handleIndex, point) => onDrag?.(handleIndex, unprojectPoint(getViewport(), point)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        testID="map"
        collapsable={false}
        style={[styles.map, style]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        <SceneCanvas frame={frame} camera={camera} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
