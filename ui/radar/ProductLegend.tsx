import { View } from 'react-native';

import { type ProductCode, PRODUCTS } from '@/core/radar/products';
import { useAppSelector } from '@/state/hooks';
import { selectRadarPalette } from '@/state/palettes/selectors';
import { selectUnits } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { ColorLegend } from '../primitives/ColorLegend';
import { Text } from '../primitives/Text';

export function ProductLegend({ productCode }: { productCode: ProductCode }) {
  const styles = useStyles();
  const units = useAppSelector(selectUnits);
  const palette = useAppSelector((state) => selectRadarPalette(state, productCode));
  const { quantity } = PRODUCTS[productCode];
  const { categories } = palette;
  if (!categories)
    return <ColorLegend stops={palette.stops} range={palette.legendRange} unit={quantity[units]} />;
  return (
    <View
      accessible
      aria-label={`Legend, ${categories.map(({ name }) => name).join('; ')}`}
      style={styles.legend}
    >
      {categories.map(({ name, rgba }) => (
        <View key={name} style={styles.category}>
          <View style={[styles.swatch, { backgroundColor: rgba }]} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 1 },
  category: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 11, height: 11, borderRadius: 4, borderWidth: 1, borderColor: colors.divider },
}));
