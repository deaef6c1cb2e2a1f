import { ArrowsInIcon } from 'phosphor-react-native/src/icons/ArrowsIn';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/core/geo/mercator';
import { createViewport, FULL_VIEWPORT, type Viewport } from '@/core/sounding/viewport';
import { SPACING } from '@/theme/tokens';

import { IconButton } from '../../primitives/IconButton';
import { AXIS } from './layout';

const LOW_LEVEL_SCALE = 2.5;

interface ZoomButtonProps extends Size {
  viewport: SharedValue<Viewport>;
  /** The plot position of the surface temperature. */
  surfaceX: number;
}

/** Zooms with one finger: to the lowest levels, and back from any zoom. */
export function ZoomButton({ viewport, width, height, surfaceX }: ZoomButtonProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => viewport.get().scale > 1.01,
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setIsZoomed, next);
    },
  );
  // The offsets are in points, so they are invalid after a rotation.
  useEffect(() => viewport.set(FULL_VIEWPORT), [viewport, width, height]);
  const toggleZoom = () => {
    const screenPoint = { x: width * 0.76, y: height };
    const lowLevels = createViewport(
      { width, height },
      LOW_LEVEL_SCALE,
      { x: surfaceX, y: height },
      screenPoint,
    );
    viewport.set(withTiming({ ...(isZoomed ? FULL_VIEWPORT : lowLevels) }));
  };
  return (
    <IconButton
      variant="muted"
      icon={isZoomed ? ArrowsInIcon : MagnifyingGlassPlusIcon}
      label={isZoomed ? 'Show the whole sounding' : 'Zoom to the lowest levels'}
      onPress={toggleZoom}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Clear of the EL marker at the right edge.
  button: { position: 'absolute', top: AXIS.top + SPACING.xs, right: AXIS.right + SPACING.xl + SPACING.xs },
});
