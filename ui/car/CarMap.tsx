import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTargetCamera, type Insets } from '@/core/geo/camera';
import { type Size, toMercator } from '@/core/geo/mercator';
import { selectCarCenter, selectCarZoom } from '@/state/car/camera';

import { recordPicture } from '../map/drawing';
import type { MapLayerContext } from '../map/mapLayer';
import { CAR_LAYERS } from './carLayers';

interface CarMapProps {
  context: MapLayerContext;
  size: Size;
  insets: Insets;
}

/** Draws in React's own commit. `MapView` waits for animation frames, which stop while the phone is locked. */
export function CarMap({ context, size, insets }: CarMapProps) {
  const state = useSyncExternalStore(context.store.subscribe, context.store.getState);
  const layers = useMemo(() => CAR_LAYERS.map((createLayer) => createLayer(context)), [context]);
  useEffect(() => () => layers.forEach((layer) => layer.dispose?.()), [layers]);

  const picture = useMemo(() => {
    const target = { center: selectCarCenter(state), zoom: selectCarZoom(state) };
    const camera = getTargetCamera(
      target,
      { ...toMercator(target.center), zoom: target.zoom, ...size },
      insets,
    );
    return recordPicture({ x: 0, y: 0, ...size }, (canvas) => {
      for (const layer of layers) layer.draw(canvas, { ...camera, ...size }, layer.selectInput(state));
    });
  }, [state, layers, size, insets]);
  useEffect(() => () => picture.dispose(), [picture]);

  return (
    <View accessible role="img" aria-label="Radar map" testID="map" style={StyleSheet.absoluteFill}>
      <SkiaPictureView picture={picture} style={styles.canvas} />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
