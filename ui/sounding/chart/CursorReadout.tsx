import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { Sample } from '@/core/sounding/profile';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { Text } from '../../primitives/Text';
import type { ReadoutValue } from '../readoutValues';
import { useIsShortWindow } from '../../primitives/useIsShortWindow';
import { type Cursor, useCursorSample } from './cursor';

const ACCESSIBILITY_STEP_HPA = 25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A readout that wrapped would move the chart under the finger.
const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 } as const;

function ReadoutCell({ label, value, unit, detail }: ReadoutValue) {
  const isShort = useIsShortWindow();
  return (
    <View testID={`readout-${label}`} style={styles.cell}>
      <Text variant="caption" color="textSecondary" {...SINGLE_LINE}>
        {label}
      </Text>
      <Text variant={isShort ? 'bodyStrong' : 'value'} {...SINGLE_LINE}>
        {value}
        <Text variant="caption" color="textSecondary" {...SINGLE_LINE}>{` ${unit}`}</Text>
      </Text>
      {!isShort && (
        <Text variant="caption" color="textSecondary" {...SINGLE_LINE}>
          {detail ?? '\u00A0'}
        </Text>
      )}
    </View>
  );
}

interface CursorReadoutProps {
  title: string;
  cursor: Cursor;
  getValues: (sample: Sample, units: UnitSystem) => ReadoutValue[];
}

/** The values at the cursor. To a screen reader it is a slider that moves the cursor. */
export function CursorReadout({ title, cursor, getValues }: CursorReadoutProps) {
  const units = useAppSelector(selectUnits);
  const isShort = useIsShortWindow();
  const sample = useCursorSample(cursor);
  if (!sample) return null;
  const pressure = `${Math.round(sample.pressureHpa)} hPa`;
  const height =
    sample.heightAglM === 0 ? 'Ground' : formatValueWithUnit(sample.heightAglM, QUANTITIES.height[units]);
  const values = getValues(sample, units);
  const moveCursor = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
    cursor.pressureHpa.set(
      sample.pressureHpa + (actionName === 'increment' ? -1 : 1) * ACCESSIBILITY_STEP_HPA,
    );
  return (
    <View
      accessible
      role="slider"
      aria-label={`${title} level`}
      aria-valuetext={[
        pressure,
        height,
        ...values.map(({ label, value, unit }) => `${label} ${value} ${unit}`),
      ].join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={moveCursor}
      style={styles.readout}
    >
      {!isShort && (
        <View style={styles.row}>
          <Text variant="section" color="textSecondary" {...SINGLE_LINE}>
            {title}
          </Text>
          <Text variant="label" color="accent" style={styles.position} {...SINGLE_LINE}>
            {`${pressure} · ${height}`}
          </Text>
        </View>
      )}
      <View style={styles.row}>
        {isShort && <ReadoutCell label={pressure} value={height} unit="" />}
        {values.map((value) => (
          <ReadoutCell key={value.label} {...value} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  position: { flex: 1, textAlign: 'right' },
  cell: { flex: 1 },
});
