import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { selectSite } from '@/state/sites/slice';
import { selectDisplayedCells, selectTrackStatus } from '@/state/tracks/selectors';
import { RADIUS, SPACING } from '@/theme/tokens';

import { LayerToggle } from '../layers/LayerToggle';
import { useLayerStatusText } from '../layers/useLayerStatusText';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';

const TITLE = 'Storm tracks';

function useTrackSummary() {
  const status = useAppSelector(selectTrackStatus, shallowEqual);
  const cellCount = useAppSelector((state) => selectDisplayedCells(state).length);
  const { text, color } = useLayerStatusText(status);
  if (status.kind === 'outOfCoverage') return { text: 'This radar does not publish tracks', color };
  if (status.kind !== 'ready') return { text, color };
  const count = cellCount === 0 ? 'No storms' : `${cellCount} ${cellCount === 1 ? 'cell' : 'cells'}`;
  return { text: `${count} · ${text}`, color };
}

export function TrackLayerRow() {
  const isShown = useAppSelector(
    (state) => selectIsLayerActive(state, 'tracks') && selectSite(state) !== null,
  );
  const { text, color } = useTrackSummary();
  return (
    <ListRow
      icon={PathIcon}
      title={TITLE}
      subtitle={isShown ? text : 'Storm paths, hail and rotation'}
      subtitleColor={isShown ? color : 'textSecondary'}
      control={<LayerToggle id="tracks" label={TITLE} />}
    />
  );
}

/** Keeps a failed feed from looking like a map without storms. The radar's banner covers being offline. */
export function TrackStatusChip() {
  const hasFailed = useAppSelector(
    (state) => selectIsLayerActive(state, 'tracks') && selectTrackStatus(state).kind === 'error',
  );
  const hasCells = useAppSelector((state) => hasFailed && selectDisplayedCells(state).length > 0);
  if (!hasFailed) return null;
  return (
    <FloatingSurface testID="layer-status-tracks" style={styles.chip}>
      <Glyph icon={PathIcon} size={18} color="caution" />
      <Text variant="captionStrong" color="caution" maxFontSizeMultiplier={1.3}>
        {hasCells ? 'Tracks not updating' : 'Tracks unavailable'}
      </Text>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
