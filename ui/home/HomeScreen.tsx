import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectPaneCount } from '@/state/panes/slice';
import { selectMapStyle } from '@/state/settings';
import { ColorSchemeContext, useColors } from '@/theme/ThemeContext';
import { COLORS, SPACING } from '@/theme/tokens';

import { HomeMap } from '../map/HomeMap';
import { MultiPane } from '../panes/MultiPane';
import { HomeControls } from './HomeControls';
import { MapSummary } from './MapSummary';
import { useHomeLayout } from './useHomeLayout';

function SingleMap() {
  const { isWide, margins, mapInsets } = useHomeLayout();
  const { background } = useColors();
  return (
    <>
      <HomeMap insets={mapInsets} />
      <MapSummary />
      {/* Keeps the status bar legible over bright echoes. */}
      <LinearGradient
        colors={[`${background}D9`, `${background}00`]}
        style={[styles.scrim, { height: margins.top + SPACING.xl }]}
      />
      <HomeControls isWide={isWide} margins={margins} />
    </>
  );
}

export function HomeScreen() {
  const mapStyle = useAppSelector(selectMapStyle);
  const hasPanes = useAppSelector((state) => selectPaneCount(state) > 1);
  return (
    <ColorSchemeContext value={mapStyle}>
      <View style={[styles.screen, { backgroundColor: COLORS[mapStyle].background }]}>
        {hasPanes ? <MultiPane /> : <SingleMap />}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
