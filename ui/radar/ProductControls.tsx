import { AngleIcon } from 'phosphor-react-native/src/icons/Angle';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatTilt, hasTilts, PRODUCTS } from '@/core/radar/products';
import { MISSING_VALUE } from '@/core/units';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsProductMissing } from '@/state/radar/productList';
import {
  selectPreviousProductCode,
  selectProductCode,
  selectProductLabel,
  selectTilt,
} from '@/state/radar/selectors';
import { setProduct } from '@/state/radar/slice';
import { SPACING } from '@/theme/tokens';

import { Chip } from '../primitives/Chip';
import { useHasLargeText } from '../primitives/useHasLargeText';
import { openProductPicker } from './navigation';
import { ProductLegend } from './ProductLegend';

/** The padding, icons and spacing of the three chips. */
const CHIP_CHROME_WIDTH = 144;
const MEAN_CHARACTER_WIDTH = 6.9;
/** Above it, the chips wrap and the panel takes a third of the map. */
const MAX_FONT_SCALE = 1.4;
/** In a narrower panel, after division by the font scale, a longer label needs the room of the icons. */
const NARROW_PANEL = { width: 300, maxLabelLength: 12 };

/** The product, the last-used product and the tilt, above the legend. */
export function ProductControls() {
  const dispatch = useAppDispatch();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const hasLargeText = useHasLargeText();
  const [width, setWidth] = useState(Infinity);
  const productCode = useAppSelector(selectProductCode);
  const label = useAppSelector(selectProductLabel);
  const previousCode = useAppSelector(selectPreviousProductCode);
  const tilt = useAppSelector(selectTilt);
  const isPreviousMissing = useAppSelector((state) => selectIsProductMissing(state, previousCode));
  const tiltLabel = tilt === null ? MISSING_VALUE : formatTilt(tilt);
  const previous = PRODUCTS[previousCode];
  const textWidth = (label + previous.shortName + tiltLabel).length * MEAN_CHARACTER_WIDTH * fontScale;
  const hasIcons = width / fontScale >= NARROW_PANEL.width || label.length <= NARROW_PANEL.maxLabelLength;
  return (
    <View style={styles.controls} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.chips}>
        <Chip
          maxFontScale={MAX_FONT_SCALE}
          isSelected
          label={label}
          aria-label={`Product: ${label}`}
          trailingIcon={hasIcons ? CaretDownIcon : undefined}
          onPress={() => openProductPicker(0)}
          style={[styles.product, !hasLargeText && styles.unwrapped]}
        />
        {!isPreviousMissing && (
          <Chip
            maxFontScale={MAX_FONT_SCALE}
            label={CHIP_CHROME_WIDTH + textWidth <= width ? previous.shortName : previousCode}
            aria-label={`Switch to ${previous.name}`}
            onPress={() => dispatch(setProduct(previousCode))}
          />
        )}
        {hasTilts(productCode) && (
          <Chip
            maxFontScale={MAX_FONT_SCALE}
            icon={hasIcons ? AngleIcon : undefined}
            label={tiltLabel}
            aria-label={`Tilt: ${tiltLabel}`}
            onPress={() => openProductPicker(0)}
          />
        )}
      </View>
      <ProductLegend productCode={productCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm + 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  product: { flexGrow: 1, flexShrink: 1 },
  unwrapped: { flexBasis: 0 },
});
