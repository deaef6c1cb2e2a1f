import { StyleSheet, View } from 'react-native';

import type { Insets } from '@/core/geo/camera';
import { useAppSelector } from '@/state/hooks';
import { selectInspectedPosition } from '@/state/map';
import type { PaneIndex } from '@/state/panes/slice';
import { PANE_SELECTORS, selectRadarProblem } from '@/state/radar/selectors';
import { useColors } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { StatusChips } from '../home/StatusChips';
import { HomeMap } from '../map/HomeMap';
import type { SharedCamera } from '../map/useCamera';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { ProductLegend } from '../radar/ProductLegend';
import { RadarBanner } from '../radar/RadarBanner';
import { PaneMenuButtons } from './PaneMenuButtons';
import { PaneReadout } from './PaneReadout';
import { PaneTitle } from './PaneTitle';

const PANE_INSETS: Insets = { top: 56, right: SPACING.gutter, bottom: 52, left: SPACING.gutter };

interface PaneProps {
  paneIndex: PaneIndex;
  camera: SharedCamera;
  /** The last pane holds the chips and menus, which apply to all panes. */
  isLast: boolean;
}

function PaneControls({ paneIndex, isLast }: Omit<PaneProps, 'camera'>) {
  const pane = PANE_SELECTORS[paneIndex];
  const productCode = useAppSelector(pane.selectProductCode);
  const position = useAppSelector(selectInspectedPosition);
  // A problem of the whole radar is reported once.
  const hasOwnBanner = useAppSelector(
    (state) => paneIndex === 0 || pane.selectRadarProblem(state) !== selectRadarProblem(state),
  );
  return (
    <View style={styles.controls}>
      <PaneTitle paneIndex={paneIndex} />
      {hasOwnBanner && <RadarBanner paneIndex={paneIndex} />}
      <View style={styles.footer}>
        {isLast && <StatusChips />}
        {isLast && <PaneMenuButtons />}
      </View>
      {position ? (
        <PaneReadout paneIndex={paneIndex} position={position} />
      ) : (
        <FloatingSurface style={styles.legend}>
          <ProductLegend productCode={productCode} />
        </FloatingSurface>
      )}
    </View>
  );
}

export function Pane({ paneIndex, camera, isLast }: PaneProps) {
  return (
    <View testID="pane" style={[styles.pane, { backgroundColor: useColors().background }]}>
      <HomeMap insets={PANE_INSETS} paneIndex={paneIndex} sharedCamera={camera} />
      <PaneControls paneIndex={paneIndex} isLast={isLast} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  controls: { flex: 1, gap: SPACING.xs + 2, margin: SPACING.sm, pointerEvents: 'box-none' },
  footer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  legend: {
    maxWidth: 400,
    paddingHorizontal: SPACING.sm + 2,
    paddingTop: SPACING.sm - 1,
    paddingBottom: 1,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
