import { selectionAsync } from 'expo-haptics';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Insets } from '@/core/geo/camera';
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
import { watchState } from '@/state/subscriptions';
import { placeDistancePoint, selectDistancePoints } from '@/state/tracks/distance';

import { HOME_LAYERS } from './homeLayers';
import { type MapHandle, MapView } from './MapView';

/** The full-screen map. It reads the store outside React; `insets` are the areas that controls cover. */
export const HomeMap = memo(function HomeMap({ insets }: { insets: Insets }) {
  const store = useAppStore();
  const [map, setMap] = useState<MapHandle | null>(null);

  useEffect(() => {
    if (!map) return;
    return watchState(store, selectCameraTarget, (target) => {
      if (!target) return;
      map.moveTo(target, insets);
      store.dispatch(setCameraTarget(null));
    });
  }, [store, map, insets]);

  return (
    <MapView
      ref={setMap}
      label="Radar map"
      layers={HOME_LAYERS}
      initialCamera={selectCamera(store.getState()) ?? UNITED_STATES_CAMERA}
      style={StyleSheet.absoluteFill}
      onSettle={(viewport) => store.dispatch(setViewport(viewport))}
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
