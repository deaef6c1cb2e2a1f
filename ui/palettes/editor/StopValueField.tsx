import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Keyboard, StyleSheet, View } from 'react-native';

import { parseDecimal } from '@/core/palettes/paletteStatements';
import { trimValue } from '@/core/palettes/stopEditing';
import { SPACING } from '@/theme/tokens';

import { IconButton } from '../../primitives/IconButton';
import { ParsedField } from './ParsedField';

interface StopValueFieldProps {
  value: number;
  step: number;
  unitSymbol: string;
  onChange: (value: number) => void;
}

/** The keypad's decimal separator is a comma in some regions. */
function parseValue(text: string): number | null {
  const value = parseDecimal(text.replace(',', '.'));
  return Number.isNaN(value) ? null : value;
}

export function StopValueField({ value, step, unitSymbol, onChange }: StopValueFieldProps) {
  function moveStop(offset: number) {
    Keyboard.dismiss();
    onChange(trimValue(value + offset));
  }
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <ParsedField
          label={unitSymbol ? `Value in ${unitSymbol}` : 'Value'}
          value={String(value)}
          // The decimal pad has no minus sign.
          keyboardType="numbers-and-punctuation"
          parse={parseValue}
          errorMessage="Enter a number."
          onChange={onChange}
        />
      </View>
      <IconButton
        icon={CaretLeftIcon}
        label="Move stop lower"
        variant="muted"
        style={styles.button}
        onPress={() => moveStop(-step)}
      />
      <IconButton
        icon={CaretRightIcon}
        label="Move stop higher"
        variant="muted"
        style={styles.button}
        onPress={() => moveStop(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  button: { marginBottom: 3 },
});
