import { StyleSheet } from 'react-native';

import { GRID_KINDS, type GridKind } from '@/core/grids/kinds';
import { selectIsFilled } from '@/state/grids/options';
import { useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { SPACING } from '@/theme/tokens';

import { LayerStatusChip } from '../layers/LayerStatusChip';
import { useLegendWidth } from '../layers/useLegendWidth';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { Text } from '../primitives/Text';
import { GridLegend } from './GridLegend';
import { GridTimeline, useHasTimeline } from './GridTimeline';
import { useGridStatus, useGridTitle } from './hooks';
import { selectNotice } from './notices';

function GridStatusChip({ kind }: { kind: GridKind }) {
  const status = useGridStatus(kind);
  const notice = useAppSelector((state) => selectNotice(state, kind));
  const isFilled = useAppSelector((state) => selectIsFilled(state, kind));
  // A layer that has a problem and no frame draws nothing for a legend to explain.
  const hasLegend = isFilled && (status.validTimeMs !== null || status.kind === 'loading');
  const hasTimeline = useHasTimeline(kind);
  const width = useLegendWidth();
  const details = (
    <>
      {notice !== '' && (
        <Text variant="caption" color="caution" maxFontSizeMultiplier={1.3}>
          {notice}
        </Text>
      )}
      {hasLegend && <GridLegend kind={kind} />}
    </>
  );
  return (
    <>
      <LayerStatusChip
        id={kind}
        title={useGridTitle(kind)}
        status={status}
        hasNotice={notice !== ''}
        legend={notice || hasLegend ? details : undefined}
      />
      {hasTimeline && (
        <FloatingSurface style={[styles.timeline, { width }]}>
          <GridTimeline kind={kind} />
        </FloatingSurface>
      )}
    </>
  );
}

function ActiveChip({ kind }: { kind: GridKind }) {
  return useAppSelector((state) => selectIsLayerActive(state, kind)) ? <GridStatusChip kind={kind} /> : null;
}

export function GridStatusChips() {
  return GRID_KINDS.map((kind) => <ActiveChip key={kind} kind={kind} />);
}

const styles = StyleSheet.create({
  timeline: { maxWidth: '100%', padding: SPACING.xs, paddingRight: SPACING.md },
});
