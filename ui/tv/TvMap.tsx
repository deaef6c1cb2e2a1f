import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '@/state/hooks';
import {
  selectCamera,
  selectCameraTarget,
  setCameraTarget,
  setViewport,
  UNITED_STATES_CAMERA,
} from '@/state/map';
import { watchState } from '@/state/subscriptions';

import { createAlertOutlineLayer } from '../alerts/alertOutlineLayer';
import { createLabelLayer } from '../basemap/labelLayer';
import { createGroundLayer, createLineLayer } from '../basemap/shapeLayers';
import type { MapLayerFactory } from '../map/mapLayer';
import { type MapHandle, MapView } from '../map/MapView';
import { createRadarLayer } from '../radar/radarLayer';
import { magnifyLayer } from '../surfaces/magnifyLayer';
import { createCellSymbolLayer, createTrackLineLayer, TRACK_OBSTACLES } from '../tracks/cellLayers';
import { useTvScale } from './tvStyles';

const TV_LAYERS: readonly MapLayerFactory[] = [
  createGroundLayer,
  createRadarLayer,
  createLineLayer,
  createAlertOutlineLayer,
  createTrackLineLayer,
  (context) => createLabelLayer(context, [TRACK_OBSTACLES]),
  createCellSymbolLayer,
];
const FIT_INSET = 60;

export const TvMap = memo(function TvMap() {
  const store = useAppStore();
  const scale = useTvScale();
  const [map, setMap] = useState<MapHandle | null>(null);
  const layers = useMemo(() => TV_LAYERS.map((createLayer) => magnifyLayer(createLayer, scale)), [scale]);

  useEffect(() => {
    if (!map) return;
    // Equal insets on opposite sides keep a target's centre in the middle of the screen.
    const insets = { left: 0, right: 0, top: FIT_INSET * scale, bottom: FIT_INSET * scale };
    return watchState(store, selectCameraTarget, (target) => {
      if (!target) return;
      map.moveTo(target, insets);
      store.dispatch(setCameraTarget(null));
    });
  }, [store, map, scale]);

  return (
    <MapView
      ref={setMap}
      label="Radar map"
      layers={layers}
      initialCamera={selectCamera(store.getState()) ?? UNITED_STATES_CAMERA}
      style={StyleSheet.absoluteFill}
      onSettle={(viewport) => store.dispatch(setViewport(viewport))}
    />
  );
});
