import { router } from 'expo-router';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRequiredTier } from '@/core/billing/entitlement';
import { getTarget, isRadarTarget, type TargetId } from '@/core/palettes/targets';
import { useAppDispatch, useAppSelector, useAppStore } from '@/state/hooks';
import { selectCamera, selectViewport, setViewport, UNITED_STATES_CAMERA } from '@/state/map';
import { type PreviewStatus, selectPreviewStatus, showTargetOnMap } from '@/state/palettes/mapProduct';
import { selectCanCustomize, selectPalette } from '@/state/palettes/selectors';
import { selectMapStyle, selectUnits } from '@/state/settings';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { COLORS, RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { createLabelLayer } from '../basemap/labelLayer';
import { createGroundLayer, createLineLayer } from '../basemap/shapeLayers';
import { gridFillLayers, gridLineLayers } from '../grids/mapLayers';
import type { MapLayerFactory } from '../map/mapLayer';
import { MapView } from '../map/MapView';
import { Button } from '../primitives/Button';
import { ColorLegend } from '../primitives/ColorLegend';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { Text } from '../primitives/Text';
import { ProductLegend } from '../radar/ProductLegend';
import { createRadarLayer } from '../radar/radarLayer';
import { openStore } from '../store/useStoreRedirect';

const createLayers = (dataLayers: readonly MapLayerFactory[]): MapLayerFactory[] => [
  createGroundLayer,
  ...dataLayers,
  createLineLayer,
  (context) => createLabelLayer(context, []),
];
const LAYERS = {
  none: createLayers([]),
  radar: createLayers([createRadarLayer]),
  grid: createLayers([...gridFillLayers, ...gridLineLayers]),
};
/** The preview is smaller than the home map, so it starts further out. */
const ZOOM_OFFSET = -0.5;

function PreviewNotice({ targetId, status }: { targetId: TargetId; status: PreviewStatus }) {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(
    (state) => !isRadarTarget(targetId) && !selectCanCustomize(state, targetId),
  );
  const tier = getRequiredTier(getTarget(targetId).feature);
  if (status === 'ready') return null;
  if (isLocked)
    return <Button icon={LockSimpleIcon} label={`See Tier ${tier}`} onPress={() => openStore(tier)} />;
  if (status === 'noSite') return <Button label="Pick a radar" onPress={() => router.push('/sites')} />;
  if (status === 'notOnMap') {
    return (
      <Button icon={EyeIcon} label="Show on the map" onPress={() => dispatch(showTargetOnMap(targetId))} />
    );
  }
  return (
    <FloatingSurface style={styles.notice}>
      <Text variant="label">{status === 'loading' ? 'Loading…' : 'No data to preview'}</Text>
    </FloatingSurface>
  );
}

function PreviewLegend({ targetId }: { targetId: TargetId }) {
  const { stops, legendRange } = useAppSelector((state) => selectPalette(state, targetId));
  const units = useAppSelector(selectUnits);
  if (isRadarTarget(targetId)) return <ProductLegend productCode={targetId} />;
  return <ColorLegend stops={stops} range={legendRange} unit={getTarget(targetId).quantity[units]} />;
}

/** The map's current scan or layer, in the palette that is chosen or being edited. */
export function PalettePreview({ targetId }: { targetId: TargetId }) {
  const store = useAppStore();
  const mapStyle = useAppSelector(selectMapStyle);
  const status = useAppSelector((state) => selectPreviewStatus(state, targetId));
  const [camera] = useState(() => selectCamera(store.getState()) ?? UNITED_STATES_CAMERA);
  const dataLayers = isRadarTarget(targetId) ? LAYERS.radar : LAYERS.grid;
  return (
    <ColorSchemeContext value={mapStyle}>
      <View style={[styles.card, { backgroundColor: COLORS[mapStyle].floating }]}>
        <View style={styles.map}>
          <MapView
            label={`Preview of ${getTarget(targetId).name}`}
            layers={status === 'notOnMap' ? LAYERS.none : dataLayers}
            initialCamera={{
              ...camera,
              zoom: Math.max(UNITED_STATES_CAMERA.zoom, camera.zoom + ZOOM_OFFSET),
            }}
            onSettle={(viewport) => {
              // Layers load for the home map's viewport, which a deep link leaves unset.
              if (!selectViewport(store.getState())) store.dispatch(setViewport(viewport));
            }}
          />
          <View
            style={[
              styles.overlay,
              status !== 'ready' && { backgroundColor: `${COLORS[mapStyle].background}99` },
            ]}
          >
            <PreviewNotice targetId={targetId} status={status} />
          </View>
        </View>
        <View style={styles.legend}>
          <PreviewLegend targetId={targetId} />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, boxShadow: SHADOW.inlineMap },
  map: { flex: 1 },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  notice: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  legend: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
