import type { Feature } from '../billing/entitlement';
import type { GridKind } from '../grids/kinds';
import { PRODUCT_STYLES, type ProductId } from '../grids/products';
import type { RadarPalette } from '../radar/palettes';
import { PRODUCT_CODES, type ProductCode, PRODUCTS } from '../radar/products';
import type { Quantity } from '../units';

/** A radar product or a product of a gridded layer. */
export type TargetId = ProductCode | ProductId;

export interface PaletteTarget {
  name: string;
  shortName: string;
  quantity: Quantity;
  defaultPalette: RadarPalette;
  /** What a custom palette needs. */
  feature: Feature;
}

export interface TargetGroup {
  source: 'radar' | GridKind;
  label: string;
  targetIds: readonly [TargetId, ...TargetId[]];
}

const SHARED_FIELD_IDS = ['temperature', 'dewpoint', 'wind', 'cape'] as const;

/** The analysis and the forecast share the palette of a field. Contours keep the colours of their levels. */
export const TARGET_GROUPS: readonly [TargetGroup, ...TargetGroup[]] = [
  { source: 'radar', label: 'Radar', targetIds: ['REF', ...PRODUCT_CODES.slice(1)] },
  { source: 'satellite', label: 'Satellite', targetIds: ['infrared', 'visible', 'water-vapor'] },
  {
    source: 'mosaic',
    label: 'Mosaic',
    targetIds: [
      'composite-reflectivity',
      'lowest-reflectivity',
      'precipitation-rate',
      'precipitation-1h',
      'precipitation-24h',
    ],
  },
  {
    source: 'analysis',
    label: 'Analysis',
    targetIds: [...SHARED_FIELD_IDS, 'gust', 'cin', 'helicity-1km', 'helicity-3km', 'shear-6km'],
  },
  {
    source: 'model',
    label: 'Forecast',
    targetIds: [
      'simulated-reflectivity',
      'precipitation-total',
      'updraft-helicity',
      'pressure',
      'mucape',
      ...SHARED_FIELD_IDS,
    ],
  },
];

export const TARGET_IDS = [...new Set(TARGET_GROUPS.flatMap((group) => group.targetIds))];

export function isTargetId(value: unknown): value is TargetId {
  return TARGET_IDS.some((id) => id === value);
}

export function isRadarTarget(id: TargetId): id is ProductCode {
  return id in PRODUCTS;
}

export function getTargetGroup(id: TargetId): TargetGroup {
  return TARGET_GROUPS.find((group) => group.targetIds.includes(id)) ?? TARGET_GROUPS[0];
}

export function getTarget(id: TargetId): PaletteTarget {
  if (isRadarTarget(id)) {
    const { name, shortName, quantity, palette } = PRODUCTS[id];
    return { name, shortName, quantity, defaultPalette: palette, feature: 'radarPalettes' };
  }
  const { label, quantity, palette } = PRODUCT_STYLES[id];
  return { name: label, shortName: label, quantity, defaultPalette: palette, feature: 'layerPalettes' };
}

/** Products with the same colours by default, such as velocity and storm-relative velocity, share palettes. */
export function sharePalettes(firstId: TargetId, secondId: TargetId): boolean {
  const [first, second] = [getTarget(firstId), getTarget(secondId)];
  return first.defaultPalette === second.defaultPalette && first.feature === second.feature;
}
