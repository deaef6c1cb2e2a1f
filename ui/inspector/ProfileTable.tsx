import { StyleSheet, View } from 'react-native';

import { formatTilt, type ProductCode, PRODUCTS, STORM_HEIGHT } from '@/core/radar/products';
import type { ProfileLevel } from '@/core/radar/profile';
import { formatReading } from '@/core/radar/readout';
import { formatValue, MISSING_VALUE } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

import { Text } from '../primitives/Text';

const MAX_FONT_SCALE = 1.2;

interface TableRowProps {
  cells: [tilt: string, height: string, value: string];
  spokenLabel: string;
  color: 'text' | 'textSecondary' | 'accent';
}

function TableRow({ cells: [tilt, height, value], spokenLabel, color }: TableRowProps) {
  const sideColor = color === 'accent' ? color : 'textSecondary';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View accessible aria-label={spokenLabel} style={styles.row}>
      <Text variant="caption" color={sideColor} style={styles.number} {...textProps}>
        {tilt}
      </Text>
      <Text variant="caption" color={sideColor} style={styles.number} {...textProps}>
        {height}
      </Text>
      <Text
        variant={color === 'textSecondary' ? 'caption' : 'captionStrong'}
        color={color}
        style={styles.value}
        {...textProps}
      >
        {value}
      </Text>
    </View>
  );
}

interface ProfileTableProps {
  /** Lowest first. The table lists them in the chart's order, highest first. */
  levels: ProfileLevel[];
  productCode: ProductCode;
  selectedTilt: number;
  /** What the heights are above. */
  heightReference: string;
}

export function ProfileTable({ levels, productCode, selectedTilt, heightReference }: ProfileTableProps) {
  const units = useAppSelector(selectUnits);
  const heightUnit = { ...STORM_HEIGHT[units], decimalCount: 1 };
  const { quantity, palette } = PRODUCTS[productCode];
  const valueTitle = quantity[units].symbol || (palette.categories ? 'Class' : productCode);
  return (
    <View>
      <TableRow
        cells={['Tilt', heightUnit.symbol, valueTitle]}
        spokenLabel={`Tilt, height above ${heightReference}, and value`}
        color="textSecondary"
      />
      {[...levels].reverse().map(({ tilt, heightM, reading }) => {
        const height = formatValue(heightM, heightUnit);
        const { value, unit } = reading
          ? formatReading(reading, productCode, units)
          : { value: MISSING_VALUE, unit: '' };
        const valueColor = reading?.kind === 'value' ? 'text' : 'textSecondary';
        return (
          <TableRow
            key={tilt}
            cells={[formatTilt(tilt), height.value, value]}
            spokenLabel={`${formatTilt(tilt)}, ${height.value} ${height.unit}: ${value} ${unit}`}
            color={tilt === selectedTilt ? 'accent' : valueColor}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  number: { width: 37, lineHeight: 15, textAlign: 'right' },
  value: { flexGrow: 1, minWidth: 56, paddingLeft: 8, lineHeight: 15, textAlign: 'right' },
});
