import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Insets } from '@/core/geo/camera';
import { useAppSelector } from '@/state/hooks';
import { selectInspectedPosition } from '@/state/map';
import { selectIsMeasuring } from '@/state/tracks/distance';
import { DOCK_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AlertBanners } from '../alerts/AlertBanners';
import { AlertCountButton } from '../alerts/AlertCountButton';
import { ArchiveBar } from '../archive/ArchiveBar';
import { InspectorPanel } from '../inspector/InspectorPanel';
import { LocateButton } from '../location/LocateButton';
import { LocationBanners } from '../location/LocationBanners';
import { RadarBanner } from '../radar/RadarBanner';
import { RevokedKeyBanner } from '../radarOptions/RevokedKeyBanner';
import { PickRadarHint } from '../sites/PickRadarHint';
import { TierEndedBanner } from '../store/TierEndedBanner';
import { DistancePanel } from '../tracks/distance/DistancePanel';
import { ControlPanel } from './ControlPanel';
import { SiteHeader } from './SiteHeader';
import { StatusChips } from './StatusChips';

interface MapOverlaysProps {
  isInspecting: boolean;
  bannerHeight: number;
  onBannerHeightChange: (height: number) => void;
}

/** Banners at the top, then the layer chips and the locate button at the bottom of the visible map. */
function MapOverlays({ isInspecting, bannerHeight, onBannerHeightChange }: MapOverlaysProps) {
  // On a short screen the panel shrinks and scrolls, so that it never covers a banner.
  const minHeight = bannerHeight + (isInspecting ? 0 : SPACING.sm + MIN_TOUCH_SIZE);
  return (
    <View style={[styles.overlays, { minHeight }]}>
      <View
        style={styles.banners}
        onLayout={({ nativeEvent }) => onBannerHeightChange(nativeEvent.layout.height)}
      >
        <ArchiveBar />
        <AlertBanners />
        <RadarBanner />
        <RevokedKeyBanner />
        <TierEndedBanner />
        <LocationBanners />
        <PickRadarHint />
      </View>
      {!isInspecting && (
        <View style={styles.footer}>
          <StatusChips />
          <LocateButton />
        </View>
      )}
    </View>
  );
}

/** Everything over the map. In a wide layout, the header and the panel share a column at the side. */
export function HomeControls({ isWide, margins }: { isWide: boolean; margins: Insets }) {
  const isInspecting = useAppSelector((state) => selectInspectedPosition(state) !== null);
  const mapPanel = useAppSelector(selectIsMeasuring) ? <DistancePanel /> : <ControlPanel />;
  const [bannerHeight, setBannerHeight] = useState(0);
  // A docked sheet is only as tall as its content, so it would leave a part of the column visible.
  const isReplacedBySheet = !useIsFocused() && isWide;
  const overlays = (
    <MapOverlays
      isInspecting={isInspecting}
      bannerHeight={bannerHeight}
      onBannerHeightChange={setBannerHeight}
    />
  );
  return (
    <View style={[styles.controls, margins]}>
      <View style={isWide ? styles.dock : styles.fullWidth}>
        <View style={[styles.column, isReplacedBySheet && styles.hidden]}>
          <View style={styles.header}>
            <SiteHeader />
            <AlertCountButton />
          </View>
          {!isWide && overlays}
          {isInspecting ? <InspectorPanel bannerHeight={bannerHeight} /> : mapPanel}
        </View>
      </View>
      {isWide && overlays}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  column: { flex: 1, justifyContent: 'space-between', gap: SPACING.sm, pointerEvents: 'box-none' },
  dock: { width: DOCK_WIDTH, maxWidth: '60%', pointerEvents: 'box-none' },
  fullWidth: { flex: 1, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  header: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  overlays: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  banners: { width: '100%', maxWidth: 460, gap: SPACING.sm, pointerEvents: 'box-none' },
  footer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
