import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { PRODUCT_STYLES, type ProductId, type ProductStyle } from '@/core/grids/products';
import { DEFAULT_PALETTE_ID, getBuiltInPalettes } from '@/core/palettes/builtInPalettes';
import { type CustomPalette, resolvePalette } from '@/core/palettes/customPalette';
import { getTarget, sharePalettes, type TargetId } from '@/core/palettes/targets';
import type { RadarPalette } from '@/core/radar/palettes';
import type { ProductCode } from '@/core/radar/products';

import { selectIsUnlocked } from '../entitlement';
import type { RootState } from '../store';

export const getResolvedPalette = weakMapMemoize(resolvePalette);

export const selectCustomPalettes = (state: RootState): CustomPalette[] => state.palettes.custom;

export const selectTargetPalettes = createSelector(
  [selectCustomPalettes, (_: RootState, targetId: TargetId) => targetId],
  (palettes, targetId) => palettes.filter((palette) => sharePalettes(palette.targetId, targetId)),
);

export function selectCanCustomize(state: RootState, targetId: TargetId): boolean {
  return selectIsUnlocked(state, getTarget(targetId).feature);
}

/** The stored choice outlasts a downgrade, during which the default takes its place. */
function selectActiveChoice(state: RootState, targetId: TargetId): { id: string; palette: RadarPalette } {
  const chosenId = state.palettes.choices[targetId];
  const { defaultPalette } = getTarget(targetId);
  const custom = selectCustomPalettes(state).find(({ id }) => id === chosenId);
  if (custom && sharePalettes(custom.targetId, targetId) && selectCanCustomize(state, targetId)) {
    return { id: custom.id, palette: getResolvedPalette(custom) };
  }
  const builtIn = getBuiltInPalettes(defaultPalette).find(({ id }) => id === chosenId);
  return builtIn ?? { id: DEFAULT_PALETTE_ID, palette: defaultPalette };
}

export const selectActivePaletteId = (state: RootState, targetId: TargetId): string =>
  selectActiveChoice(state, targetId).id;

/** The palette that draws a product. The reference is stable until the palette changes. */
export function selectPalette(state: RootState, targetId: TargetId): RadarPalette {
  const { preview } = state.palettes;
  return preview?.targetId === targetId
    ? getResolvedPalette(preview)
    : selectActiveChoice(state, targetId).palette;
}

export function selectRadarPalette(state: RootState, productCode: ProductCode): RadarPalette {
  return selectPalette(state, productCode);
}

const createProductStyle = weakMapMemoize((style: ProductStyle, palette: RadarPalette): ProductStyle => ({
  ...style,
  palette,
}));

/** The style of a gridded product, with the user's palette. The reference is stable. */
export function selectProductStyle(state: RootState, productId: ProductId): ProductStyle {
  return createProductStyle(PRODUCT_STYLES[productId], selectPalette(state, productId));
}
