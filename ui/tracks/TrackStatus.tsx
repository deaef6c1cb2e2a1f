import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { formatCount } from '@/core/units';
import { selectIsArchive } from '@/state/archive/slice';
import { useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { selectSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';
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
  const count = cellCount === 0 ? 'No storms' : formatCount(cellCount, 'cell');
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

function selectTrackNotice(state: RootState): string | null {
  const { kind } = selectTrackStatus(state);
  if (!selectIsLayerActive(state, 'tracks')) return null;
  if (kind === 'gap' && selectIsArchive(state)) return 'No tracks on record';
  if (kind !== 'error') return null;
  return selectDisplayedCells(state).length > 0 ? 'Tracks not updating' : 'Tracks unavailable';
}

/** Keeps a failed feed from looking like a map without storms. The radar's banner covers being offline. */
export function TrackStatusChip() {
  const notice = useAppSelector(selectTrackNotice);
  if (!notice) return null;
  return (
    <FloatingSurface testID="layer-status-tracks" style={styles.chip}>
      <Glyph icon={PathIcon} size={18} color="caution" />
      <Text variant="captionStrong" color="caution" maxFontSizeMultiplier={1.3}>
        {notice}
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
