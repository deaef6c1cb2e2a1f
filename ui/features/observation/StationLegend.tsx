import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValueWithUnit, MPS_PER_KNOT, QUANTITIES } from '@/core/units';
import { selectStationProduct } from '@/state/features/options';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { Text } from '../../primitives/Text';
import { STATION_COLORS } from './StationPainter';
import { SkyCoverSymbol, WindBarbSymbol } from './StationSymbols';

const BARB_SPEEDS_MPS = [0, 5, 10, 20, 50].map((knots) => knots * MPS_PER_KNOT);
/** Above it, five labels do not fit on a line. */
const MAX_FONT_SCALE = 1.3;
const COVER_LABELS = [
  ['CLR', 'Clear'],
  ['FEW', 'Few'],
  ['SCT', 'Scattered'],
  ['BKN', 'Broken'],
  ['OVC', 'Overcast'],
] as const;

function LegendEntry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

export function StationLegend() {
  const product = useAppSelector(selectStationProduct);
  const units = useAppSelector(selectUnits);
  const colors = STATION_COLORS[use(ColorSchemeContext)];
  const [temperatureUnit, speedUnit] = [QUANTITIES.temperature[units], QUANTITIES.speed[units]];
  const hasBarbs = product === 'plot' || product === 'wind';
  const values = [
    {
      isShown: product === 'plot' || product === 'temperature',
      label: 'Temperature',
      symbol: temperatureUnit.symbol,
      color: colors.temperature,
    },
    {
      isShown: product === 'plot' || product === 'dewpoint',
      label: 'Dewpoint',
      symbol: temperatureUnit.symbol,
      color: colors.dewpoint,
    },
    { isShown: hasBarbs, label: 'Gust', symbol: `G ${speedUnit.symbol}`, color: colors.gust },
  ];
  return (
    <View aria-label="Legend" style={styles.legend}>
      <View style={styles.row}>
        {values
          .filter(({ isShown }) => isShown)
          .map(({ label, symbol, color }) => (
            <LegendEntry key={label} label={label}>
              <Text variant="bodyStrong" style={{ color }} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {symbol}
              </Text>
            </LegendEntry>
          ))}
      </View>
      {hasBarbs && (
        <View style={styles.row}>
          {BARB_SPEEDS_MPS.map((speedMps) => (
            <LegendEntry
              key={speedMps}
              label={speedMps === 0 ? 'Calm' : formatValueWithUnit(speedMps, speedUnit)}
            >
              <WindBarbSymbol speedMps={speedMps} />
            </LegendEntry>
          ))}
        </View>
      )}
      {hasBarbs && (
        <View style={styles.row}>
          {COVER_LABELS.map(([cover, label]) => (
            <LegendEntry key={cover} label={label}>
              <SkyCoverSymbol cover={cover} />
            </LegendEntry>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.xs },
  entry: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
});
