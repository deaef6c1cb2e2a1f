import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { PRODUCTS } from '@/core/radar/products';
import { formatReading, getReadingDirection } from '@/core/radar/readout';
import type { PolarPosition } from '@/core/radar/sampling';
import { useAppSelector } from '@/state/hooks';
import type { Scan } from '@/state/radar/slice';
import { selectUnits } from '@/state/settings';
import { useColors } from '@/theme/ThemeContext';
import { SPACING, TEXT_STYLES } from '@/theme/tokens';

import { Text } from '../primitives/Text';
import { useGateSamplers } from './useGateSamplers';

/** The Inspector's headline when there is no number to show. */
export function GateNotice({ text, isBusy }: { text: string; isBusy?: boolean }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {isBusy && <ActivityIndicator color={colors.accent} />}
      <Text variant="title" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** The displayed product's value at `position`, beside its colour on the map. */
export function GateValue({ scan, position }: { scan: Scan; position: PolarPosition }) {
  const colors = useColors();
  const units = useAppSelector(selectUnits);
  const sampleGate = useGateSamplers(useMemo(() => [scan], [scan]))[scan.dataPath];
  if (!sampleGate) return <GateNotice isBusy text="Reading…" />;
  if (sampleGate === 'failed') return <GateNotice text="Unavailable" />;

  const reading = sampleGate(position);
  const { value, unit } = formatReading(reading, scan.productCode, units);
  if (reading.kind !== 'value' && reading.kind !== 'rangeFolded') return <GateNotice text={value} />;
  const { stops, rangeFoldedColor, categories } = PRODUCTS[scan.productCode].palette;
  const color =
    reading.kind === 'value' ? formatColor(getScaleColor(stops, reading.value)) : rangeFoldedColor;
  const suffix = [unit, getReadingDirection(reading, scan.productCode)].filter(Boolean).join(' ');
  return (
    <View style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.divider }]} />
      <Text
        variant={reading.kind === 'value' && !categories ? 'display' : 'title'}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {value}
        {suffix ? (
          <Text color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.unit}>{`  ${suffix}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TEXT_STYLES.display.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  swatch: { width: 18, height: 18, borderRadius: 6, borderWidth: 1 },
  text: { flexShrink: 1 },
  // Android applies a nested line height to the whole line.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
