import { LinearGradient } from 'expo-linear-gradient';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';

import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import type { RadarPalette } from '@/core/radar/palettes';
import { type ProductCode, PRODUCTS } from '@/core/radar/products';
import { COLORS } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';

const RAMP_STEP_COUNT = 32;
const CHECK_SIZE = 18;

function ColorRamp({ palette: { stops, legendRange } }: { palette: RadarPalette }) {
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
  const { name, explanation, palette } = PRODUCTS[code];
  return (
    <ListRow
      title={name}
      subtitle={explanation}
      leading={<ColorRamp palette={palette} />}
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
  ramp: { width: 56, height: 24, borderRadius: 8, backgroundColor: COLORS.dark.background },
  check: { width: CHECK_SIZE },
});
