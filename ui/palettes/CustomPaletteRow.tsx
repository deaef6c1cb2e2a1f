import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRequiredTier } from '@/core/billing/entitlement';
import type { CustomPalette } from '@/core/palettes/customPalette';
import { getTarget, type TargetId } from '@/core/palettes/targets';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { exportPalette } from '@/state/palettes/actions';
import { getResolvedPalette, selectActivePaletteId, selectCanCustomize } from '@/state/palettes/selectors';
import { choosePalette, deletePalette } from '@/state/palettes/slice';
import { SPACING } from '@/theme/tokens';

import { Chip } from '../primitives/Chip';
import { ConfirmDialog } from '../primitives/ConfirmDialog';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { openStore } from '../store/useStoreRedirect';
import { openEditor } from './navigation';
import { PaletteRow } from './PaletteRow';

interface CustomPaletteRowProps {
  palette: CustomPalette;
  targetId: TargetId;
}

/** A locked palette can still be exported and deleted. */
function PaletteActions({ palette, targetId }: CustomPaletteRowProps) {
  const dispatch = useAppDispatch();
  const canCustomize = useAppSelector((state) => selectCanCustomize(state, targetId));
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasExportFailed, setHasExportFailed] = useState(false);
  const { id, name } = palette;
  const sharePalette = async () => setHasExportFailed(!(await dispatch(exportPalette(palette))));
  return (
    <View style={styles.actions}>
      {canCustomize && (
        <>
          <Chip
            icon={PencilSimpleIcon}
            label="Edit"
            style={styles.action}
            onPress={() => openEditor(targetId, { id })}
          />
          <Chip
            icon={CopyIcon}
            label="Duplicate"
            style={styles.action}
            onPress={() => openEditor(targetId, { copy: id })}
          />
        </>
      )}
      <Chip icon={ExportIcon} label="Export" style={styles.action} onPress={() => void sharePalette()} />
      <Chip icon={TrashIcon} label="Delete" style={styles.action} onPress={() => setIsConfirming(true)} />
      {hasExportFailed && (
        <Text role="alert" variant="caption" color="danger">
          The file could not be shared. Check that the device has free space, and try again.
        </Text>
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={`Delete “${name}”?`}
        message="This cannot be undone. To keep a copy, export it first."
        confirmLabel="Delete palette"
        onConfirm={() => dispatch(deletePalette(id))}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

export function CustomPaletteRow({ palette, targetId }: CustomPaletteRowProps) {
  const dispatch = useAppDispatch();
  const isChosen = useAppSelector((state) => selectActivePaletteId(state, targetId) === palette.id);
  const isLocked = useAppSelector((state) => !selectCanCustomize(state, targetId));
  const [isOpen, setIsOpen] = useState(false);
  const tier = getRequiredTier(getTarget(targetId).feature);
  const facts = [
    `${palette.table.stops.length} stops`,
    palette.unit.symbol,
    isLocked && `Needs Tier ${tier}`,
  ];
  return (
    <PaletteRow
      name={palette.name}
      description={facts.filter(Boolean).join(' · ')}
      palette={getResolvedPalette(palette)}
      isChosen={isChosen}
      isLocked={isLocked}
      onPress={() =>
        isLocked ? openStore(tier) : dispatch(choosePalette({ targetId, paletteId: palette.id }))
      }
      control={
        <IconButton
          icon={DotsThreeIcon}
          weight="bold"
          label={`Actions for ${palette.name}`}
          aria-expanded={isOpen}
          variant={isOpen ? 'primary' : 'muted'}
          onPress={() => setIsOpen(!isOpen)}
        />
      }
    >
      {isOpen && <PaletteActions palette={palette} targetId={targetId} />}
    </PaletteRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2, paddingBottom: SPACING.gutter },
  action: { flexGrow: 1, minWidth: '48%' },
});
