import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { SortAscendingIcon } from 'phosphor-react-native/src/icons/SortAscending';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View } from 'react-native';

import { type CustomPalette, MAX_PALETTE_COUNT } from '@/core/palettes/customPalette';
import { getTarget } from '@/core/palettes/targets';
import type { PickedDocument } from '@/services/documents';
import type { ImportOutcome } from '@/state/palettes/actions';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Glyph } from '../primitives/Glyph';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

const MAX_LINE_LENGTH = 160;

export const FULL_NOTICE = {
  title: `You have ${MAX_PALETTE_COUNT} palettes`,
  message: 'Delete one to make room for another.',
};
const UNREADABLE_NOTICE = {
  title: 'The file could not be opened',
  message: 'If it is in cloud storage, download it and try again.',
};

interface ImportNoticeProps {
  outcome: ImportOutcome;
  onSort: (document: PickedDocument) => void;
  onDismiss: () => void;
}

function describeImport({ targetId, unit }: CustomPalette): string {
  const values = unit.symbol && `, with values in ${unit.symbol}`;
  return `Assigned to ${getTarget(targetId).name}${values}. Edit it to choose another product.`;
}

export function ImportNotice({ outcome, onSort, onDismiss }: ImportNoticeProps) {
  const styles = useStyles();
  const dismissButton = <IconButton icon={XIcon} label="Dismiss" variant="plain" onPress={onDismiss} />;
  if (outcome.kind === 'imported') {
    const notice = { title: `Imported “${outcome.palette.name}”`, message: describeImport(outcome.palette) };
    return <Banner {...notice} tone="success" icon={CheckCircleIcon} control={dismissButton} />;
  }
  if (outcome.kind !== 'rejected') {
    const notice = outcome.kind === 'full' ? FULL_NOTICE : UNREADABLE_NOTICE;
    return <Banner {...notice} tone="danger" icon={WarningCircleIcon} control={dismissButton} />;
  }
  const { rejection, document } = outcome;
  return (
    <Card role="alert" style={styles.card}>
      <View style={styles.header}>
        <Glyph icon={WarningCircleIcon} color="danger" weight="fill" />
        <Text variant="bodyStrong" style={styles.title}>
          “{document.name}” was not imported
        </Text>
        {dismissButton}
      </View>
      <Text color="textSecondary">{rejection.message}</Text>
      {rejection.line !== null && (
        <View style={styles.line}>
          <Text variant="captionStrong" color="danger">
            Line {rejection.lineNumber}
          </Text>
          <Text variant="label" selectable>
            {rejection.line.slice(0, MAX_LINE_LENGTH)}
            {rejection.line.length > MAX_LINE_LENGTH && '…'}
          </Text>
        </View>
      )}
      {rejection.problem === 'outOfOrder' && (
        <Button icon={SortAscendingIcon} label="Sort stops and import" onPress={() => onSort(document)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
  line: { gap: 2, padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.dangerMuted },
}));
