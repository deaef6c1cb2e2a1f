import { LinearGradient } from 'expo-linear-gradient';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';

import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import type { RadarPalette } from '@/core/radar/palettes';
import { type ProductCode, PRODUCTS } from '@/core/radar/products';
import { useAppSelector } from '@/state/hooks';
import { selectRadarPalette } from '@/state/palettes/selectors';
import { selectUnits } from '@/state/settings';
import { COLORS } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';

const RAMP_STEP_COUNT = 32;
export const RAMP_WIDTH = 52;
const CHECK_SIZE = 18;

function ColorRamp({ palette: { stops, legendRange, categories } }: { palette: RadarPalette }) {
  if (categories) {
    return (
      <View style={styles.ramp}>
        {categories.map(({ value, rgba }) => (
          <View key={value} style={[styles.category, { backgroundColor: rgba }]} />
        ))}
      </View>
    );
  }
  const [min, max] = legendRange;
  const getColor = (step: number) =>
    formatColor(getScaleColor(stops, min + ((max - min) * step) / RAMP_STEP_COUNT));
  const laterColors = Array.from({ length: RAMP_STEP_COUNT - 1 }, (_, index) => getColor(index + 2));
  return (
    <LinearGradient
      colors={[getColor(0), getColor(1), ...laterColors]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.ramp}
    />
  );
}

interface ProductRowProps {
  code: ProductCode;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductRow({ code, isSelected, onPress }: ProductRowProps) {
  const units = useAppSelector(selectUnits);
  const palette = useAppSelector((state) => selectRadarPalette(state, code));
  const { name, explanation, quantity } = PRODUCTS[code];
  return (
    <ListRow
      title={name}
      subtitle={explanation}
      leading={
        <View aria-hidden style={styles.legend}>
          <ColorRamp palette={palette} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {quantity[units].symbol || (palette.categories ? 'classes' : 'ratio')}
          </Text>
        </View>
      }
      accessory={
        <View style={styles.check}>
          {isSelected && <Glyph icon={CheckIcon} size={CHECK_SIZE} color="accent" weight="bold" />}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: 'center', gap: 1, paddingTop: 2 },
  ramp: {
    width: RAMP_WIDTH,
    height: 16,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: COLORS.dark.background,
  },
  category: { flex: 1 },
  check: { width: CHECK_SIZE },
});
