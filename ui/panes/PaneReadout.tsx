import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { getPolarPosition, type PolarPosition } from '@/core/radar/sampling';
import { useAppSelector } from '@/state/hooks';
import type { PaneIndex } from '@/state/panes/slice';
import { PANE_SELECTORS } from '@/state/radar/selectors';
import type { Scan } from '@/state/radar/slice';
import { type RadarSite, selectSite } from '@/state/sites/slice';
import { RADIUS, SPACING } from '@/theme/tokens';

import { GateSwatch } from '../inspector/GateValue';
import { useBeamStats } from '../inspector/useBeamStats';
import { useGateReadout } from '../inspector/useGateReadout';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { Text } from '../primitives/Text';

interface ScanReadoutProps {
  paneIndex: PaneIndex;
  site: RadarSite;
  scan: Scan;
  position: PolarPosition;
}

function ScanReadout({ paneIndex, site, scan, position }: ScanReadoutProps) {
  const { text, color, suffix } = useGateReadout(scan, position);
  const { stats } = useBeamStats(paneIndex, site, position);
  return (
    <FloatingSurface accessible testID="pane-value" style={styles.readout}>
      <View style={styles.value}>
        {color && <GateSwatch color={color} />}
        <Text variant="value" color={color ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
          {text}
          {suffix ? (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>{` ${suffix}`}</Text>
          ) : null}
        </Text>
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        aria-label={stats.map(({ label, value, unit }) => `${label} ${value} ${unit}`).join(', ')}
      >
        {stats.map(({ value, unit }) => `${value} ${unit}`).join(' · ')}
      </Text>
    </FloatingSurface>
  );
}

/** A pane's value under the shared crosshair, with the beam's height, range and bearing. */
export function PaneReadout({ paneIndex, position }: { paneIndex: PaneIndex; position: LatLon }) {
  const site = useAppSelector(selectSite);
  const scan = useAppSelector(PANE_SELECTORS[paneIndex].selectDisplayedScan);
  if (!site || !scan) return null;
  return <ScanReadout {...{ paneIndex, site, scan }} position={getPolarPosition(site, position)} />;
}

const styles = StyleSheet.create({
  readout: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
