import { findNamedUnit, normalizeLabel } from './fileUnits';
import type { PaletteTable } from './paletteTable';
import { getTarget, isRadarTarget, sharePalettes, TARGET_IDS, type TargetId } from './targets';

/** The names in the Product lines of other programs. An export uses the first. */
const PRODUCT_NAMES: Partial<Record<TargetId, string[]>> = {
  REF: ['BR', 'DR', 'Reflectivity'],
  VEL: ['BV', 'DV', 'Velocity'],
  SRV: ['SRV', 'SRM'],
  CC: ['CC', 'RHO', 'RHOHV'],
  PHI: ['PHI', 'PHIDP'],
  HCA: ['HCA', 'HC'],
  CREF: ['CR'],
  VIL: ['VIL', 'DVL'],
  ET: ['ET', 'EET'],
  RATE: ['DPR'],
  OHA: ['OHR', 'OHP', 'DAA'],
  STA: ['STR', 'STP', 'DSP', 'DTA'],
  infrared: ['IR'],
  visible: ['VIS'],
  'water-vapor': ['WV'],
};

export function getProductName(targetId: TargetId): string {
  return PRODUCT_NAMES[targetId]?.[0] ?? targetId;
}

/** The product that a file is for. `viewedId`, the product on screen, wins wherever the file fits it. */
export function guessTarget({ product, units }: PaletteTable, viewedId: TargetId): TargetId {
  const namedId = TARGET_IDS.find((id) =>
    [id, ...(PRODUCT_NAMES[id] ?? [])].some((name) => normalizeLabel(name) === normalizeLabel(product)),
  );
  if (!namedId) return [viewedId, ...TARGET_IDS].find((id) => findNamedUnit(units, id)) ?? viewedId;
  const fitsLayer = !isRadarTarget(viewedId) && getTarget(viewedId).quantity === getTarget(namedId).quantity;
  return fitsLayer || sharePalettes(namedId, viewedId) ? viewedId : namedId;
}
