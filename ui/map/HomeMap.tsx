import { selectionAsync } from 'expo-haptics';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Insets, shiftCameraForInsets } from '@/core/geo/camera';
import { useAppStore } from '@/state/hooks';
import {
  selectCamera,
  selectCameraTarget,
  selectInspectedPosition,
  setCameraTarget,
  setInspectedPosition,
  setIsLongPressActive,
  setViewport,
  UNITED_STATES_CAMERA,
} from '@/state/map';
import type { PaneIndex } from '@/state/panes/slice';
import { watchState } from '@/state/subscriptions';
import { placeDistancePoint, selectDistancePoints } from '@/state/tracks/distance';

import { getPaneLayers } from './homeLayers';
import { type MapHandle, MapView } from './MapView';
import { moveCamera, readCamera, type SharedCamera, useCamera } from './useCamera';

interface HomeMapProps {
  /** The areas that controls cover. */
  insets: Insets;
  paneIndex?: PaneIndex;
  sharedCamera?: SharedCamera;
}

/** Rotation moves the controls. What was in the middle of the uncovered map stays there. */
function useInsetCompensation(camera: SharedCamera, insets: Insets): void {
  const appliedInsetsRef = useRef(insets);
  useEffect(() => {
    if (appliedInsetsRef.current === insets) return;
    moveCamera(camera, shiftCameraForInsets(readCamera(camera), appliedInsetsRef.current, insets), 0);
    appliedInsetsRef.current = insets;
  }, [camera, insets]);
}

/** The map of the home screen or of one pane. It reads the store outside React. */
export const HomeMap = memo(function HomeMap({ insets, paneIndex = 0, sharedCamera }: HomeMapProps) {
  const store = useAppStore();
  const [map, setMap] = useState<MapHandle | null>(null);
  const layers = useMemo(() => getPaneLayers(paneIndex), [paneIndex]);
  // The panes have one camera and one size, so the first one reports and moves for all.
  const isFirstPane = paneIndex === 0;
  const initialCamera = selectCamera(store.getState()) ?? UNITED_STATES_CAMERA;
  const ownCamera = useCamera(initialCamera);
  useInsetCompensation(ownCamera, insets);

  useEffect(() => {
    if (!map || !isFirstPane) return;
    return watchState(store, selectCameraTarget, (target) => {
      if (!target) return;
      map.moveTo(target, insets);
      store.dispatch(setCameraTarget(null));
    });
  }, [store, map, insets, isFirstPane]);

  return (
    <MapView
      ref={setMap}
      label={sharedCamera ? `Radar map, pane ${paneIndex + 1}` : 'Radar map'}
      layers={layers}
      sharedCamera={sharedCamera ?? ownCamera}
      initialCamera={initialCamera}
      style={StyleSheet.absoluteFill}
      onSettle={(viewport) => isFirstPane && store.dispatch(setViewport(viewport))}
      interceptTap={(position) => {
        const isInspecting = selectInspectedPosition(store.getState()) !== null;
        if (isInspecting) store.dispatch(setInspectedPosition(position));
        return isInspecting;
      }}
      onLongPress={(position, phase) => {
        if (phase === 'start') void selectionAsync();
        store.dispatch(setIsLongPressActive(phase !== 'end'));
        if (phase !== 'end') store.dispatch(setInspectedPosition(position));
      }}
      selectDragHandles={selectDistancePoints}
      onDrag={(index, position) => store.dispatch(placeDistancePoint(index, position))}
    />
  );
});
