import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectMapStyle } from '@/state/settings';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { COLORS, SPACING } from '@/theme/tokens';

import { HomeMap } from '../map/HomeMap';
import { HomeControls } from './HomeControls';
import { MapSummary } from './MapSummary';
import { useHomeLayout } from './useHomeLayout';

export function HomeScreen() {
  const mapStyle = useAppSelector(selectMapStyle);
  const { isWide, margins, mapInsets } = useHomeLayout();
  const { background } = COLORS[mapStyle];
  return (
    <ColorSchemeContext value={mapStyle}>
      <View style={[styles.screen, { backgroundColor: background }]}>
        <HomeMap insets={mapInsets} />
        <MapSummary />
        {/* Keeps the status bar legible over bright echoes. */}
        <LinearGradient
          colors={[`${background}D9`, `${background}00`]}
          style={[styles.scrim, { height: margins.top + SPACING.xl }]}
        />
        <HomeControls isWide={isWide} margins={margins} />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
