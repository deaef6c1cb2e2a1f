import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { makeMutable, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera, Point, Size, Viewport } from '@/core/geo/mercator';
import { useAppStore } from '@/state/hooks';

import { useHost } from '../root/HostContext';
import { CameraTracker } from './CameraTracker';
import { recordPicture } from './drawing';
import type { MapLayerFactory } from './mapLayer';
import { MapScene, type SceneFrame } from './MapScene';
import { readCamera, type SharedCamera } from './useCamera';

// The UI thread may still be drawing a picture just after it has been replaced.
const PICTURE_DISPOSAL_DELAY_MS = 2000;

function createEmptyFrame(): SceneFrame {
  const bounds = { x: 0, y: 0, width: 1, height: 1 };
  return { picture: recordPicture(bounds, () => {}), viewport: { ...bounds, zoom: 0 } };
}

/** Keeps a scene of `layers` drawn for the camera. */
export function useMapScene(
  layers: readonly MapLayerFactory[],
  camera: SharedCamera,
  size: Size | null,
  onSettle?: (viewport: Viewport) => void,
) {
  const store = useAppStore();
  const { services, typefaces } = useHost();
  const [frame] = useState(() => makeMutable(createEmptyFrame()));
  const sceneRef = useRef<MapScene | null>(null);
  const trackerRef = useRef<CameraTracker | null>(null);
  const reportSettled = useEffectEvent((viewport: Viewport) => onSettle?.(viewport));

  useEffect(() => {
    let shownFrame: SceneFrame | undefined;
    const scene = new MapScene(layers, { store, services, typefaces }, (nextFrame) => {
      const replacedPicture = shownFrame?.picture;
      setTimeout(() => replacedPicture?.dispose(), PICTURE_DISPOSAL_DELAY_MS);
      shownFrame = nextFrame;
      frame.set(nextFrame);
    });
    const tracker = new CameraTracker((viewport) => scene.setViewport(viewport), reportSettled);
    sceneRef.current = scene;
    trackerRef.current = tracker;
    return () => {
      tracker.dispose();
      scene.dispose();
    };
  }, [layers, store, services, typefaces, frame]);

  useEffect(() => {
    if (size) trackerRef.current?.update({ ...readCamera(camera), ...size });
  }, [layers, camera, size]);

  const trackCamera = (current: Camera) => size && trackerRef.current?.update({ ...current, ...size });
  useAnimatedReaction(
    () => readCamera(camera),
    (current) => scheduleOnRN(trackCamera, current),
  );

  const tapScene = (point: Point, viewport: Viewport) => sceneRef.current?.handleTap(point, viewport);
  return { frame, tapScene };
}
