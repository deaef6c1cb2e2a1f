import type { RadarPalette } from '@/core/radar/palettes';
import { type ProductCode, PRODUCTS } from '@/core/radar/products';

import type { RootState } from '../store';

/** The palette that draws a product. The reference is stable until the palette changes. */
export function selectRadarPalette(_state: RootState, productCode: ProductCode): RadarPalette {
  return PRODUCTS[productCode].palette;
}
