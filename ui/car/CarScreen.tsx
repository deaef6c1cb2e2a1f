import { StyleSheet, View } from 'react-native';

import type { Insets } from '@/core/geo/camera';
import type { Size } from '@/core/geo/mercator';
import { useAppSelector } from '@/state/hooks';
import { selectMapStyle } from '@/state/settings';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { COLORS, SPACING } from '@/theme/tokens';

import type { MapLayerContext } from '../map/mapLayer';
import { CarMap } from './CarMap';
import { CarStatusChips } from './CarStatusChips';
import { CarWarningCard } from './CarWarningCard';

/** Centres the car between the status chips and the taller warning card. */
const CARD_INSET_PT = 28;

interface CarScreenProps {
  context: MapLayerContext;
  size: Size;
  /** The areas that the car's own bars and buttons cover. */
  insets: Insets;
}

export function CarScreen({ context, size, insets }: CarScreenProps) {
  const mapStyle = useAppSelector(selectMapStyle);
  const { top, right, bottom, left } = insets;
  return (
    <ColorSchemeContext value={mapStyle}>
      <View style={[styles.screen, { backgroundColor: COLORS[mapStyle].background }]}>
        <CarMap context={context} size={size} insets={{ ...insets, bottom: bottom + CARD_INSET_PT }} />
        <View style={[styles.overlay, { top, right, bottom, left }]}>
          <CarStatusChips />
          <CarWarningCard />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute', justifyContent: 'space-between', padding: SPACING.sm },
});
