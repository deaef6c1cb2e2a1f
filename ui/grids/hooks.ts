import { shallowEqual } from 'react-redux';

import type { GridKind } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import type { LayerStatus } from '@/core/layers/status';
import { selectProductId } from '@/state/grids/options';
import { selectGridStatus } from '@/state/grids/status';
import { selectSourceName } from '@/state/grids/sourceName';
import { useAppSelector } from '@/state/hooks';

import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';

export function useGridStatus(kind: GridKind): LayerStatus {
  return useAppSelector((state) => selectGridStatus(state, kind), shallowEqual);
}

/** The product and its source, as in "CAPE · RAP analysis" or "Wind · HRRR 18Z +3 h". */
export function useGridTitle(kind: GridKind): string {
  return useAppSelector((state) => {
    const source = selectSourceName(state, kind) ?? FEATURE_DESCRIPTIONS[kind].title;
    return `${PRODUCT_STYLES[selectProductId(state, kind)].label} · ${source}`;
  });
}
