import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_STOP_COUNT, MIN_STOP_COUNT, type PaletteStop } from '@/core/palettes/paletteTable';
import {
  addStop,
  getValueStep,
  removeStop,
  replaceStop,
  type StopSelection,
} from '@/core/palettes/stopEditing';
import { SPACING } from '@/theme/tokens';

import { Card } from '../../primitives/Card';
import { IconButton } from '../../primitives/IconButton';
import { Text } from '../../primitives/Text';
import { StopColors } from './StopColors';
import { StopStrip } from './StopStrip';
import { StopValueField } from './StopValueField';

interface StopCardProps {
  selection: StopSelection;
  unitSymbol: string;
  onChange: (selection: StopSelection) => void;
}

export function StopCard({ selection, unitSymbol, onChange }: StopCardProps) {
  const { stops, index } = selection;
  const stop = stops[index];
  if (!stop) return null;
  const changeStop = (changed: PaletteStop) => onChange(replaceStop(selection, changed));
  function applySelection(next: StopSelection) {
    // Text that is being typed belongs to the previous stop.
    Keyboard.dismiss();
    onChange(next);
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="value" style={styles.title}>
          Stop {index + 1} of {stops.length}
        </Text>
        <IconButton
          icon={TrashIcon}
          label="Remove stop"
          variant="muted"
          disabled={stops.length <= MIN_STOP_COUNT}
          onPress={() => applySelection(removeStop(selection))}
        />
        <IconButton
          icon={PlusIcon}
          label="Add stop"
          variant="muted"
          disabled={stops.length >= MAX_STOP_COUNT}
          onPress={() => applySelection(addStop(selection))}
        />
      </View>
      <StopStrip
        selection={selection}
        unitSymbol={unitSymbol}
        onSelect={(selectedIndex) => applySelection({ stops, index: selectedIndex })}
      />
      <StopValueField
        value={stop.value}
        step={getValueStep(stops)}
        unitSymbol={unitSymbol}
        onChange={(value) => changeStop({ ...stop, value })}
      />
      <StopColors
        key={`${index}/${stops.length}`}
        stop={stop}
        nextStop={stops[index + 1]}
        onChange={changeStop}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
