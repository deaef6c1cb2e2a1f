import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { View } from 'react-native';

import type { StoreProduct } from '@/services/billing';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export const PERIOD_TEXTS = {
  annual: { name: 'Yearly', interval: 'a year' },
  monthly: { name: 'Monthly', interval: 'a month' },
};

interface PriceOptionProps {
  product: StoreProduct;
  isSelected: boolean;
  onPress: () => void;
}

export function PriceOption({ product, isSelected, onPress }: PriceOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      hasHaptic
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Glyph
        icon={isSelected ? CheckCircleIcon : CircleIcon}
        weight={isSelected ? 'fill' : 'regular'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{PERIOD_TEXTS[product.period].name}</Text>
        <Text variant="value">{product.price}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.track,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
