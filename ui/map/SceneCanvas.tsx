import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { getWorldSize } from '@/core/geo/mercator';

import type { SceneFrame } from './MapScene';
import { readCamera, type SharedCamera } from './useCamera';

interface SceneCanvasProps {
  frame: SharedValue<SceneFrame>;
  camera: SharedCamera;
}

/** Shows the newest picture, moved on the UI thread from the camera it was drawn for to the current one. */
export const SceneCanvas = memo(function SceneCanvas({ frame, camera }: SceneCanvasProps) {
  const picture = useDerivedValue(() => frame.get().picture);
  const transform = useDerivedValue(() => {
    const drawn = frame.get().viewport;
    const { x, y, zoom } = readCamera(camera);
    const worldSize = getWorldSize(zoom);
    const scale = 2 ** (zoom - drawn.zoom);
    return [
      { translateX: (drawn.x - x) * worldSize + ((1 - scale) * drawn.width) / 2 },
      { translateY: (drawn.y - y) * worldSize + ((1 - scale) * drawn.height) / 2 },
      { scale },
    ];
  });
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});
