import { GRID_KINDS, type GridKind, isFieldKind } from '@/core/grids/kinds';
import { getTargetGroup, isRadarTarget, type TargetId } from '@/core/palettes/targets';

import { selectGridStatus } from '../grids/status';
import { selectProductId, setGridProduct, updateFieldOptions } from '../grids/options';
import { selectIsLayerActive, setLayerEnabled } from '../layers';
import { selectDisplayedScan, selectProductCode, selectRadarProblem } from '../radar/selectors';
import { setProduct } from '../radar/slice';
import { selectSite } from '../sites/slice';
import type { AppThunk, RootState } from '../store';

export type PreviewStatus = 'ready' | 'notOnMap' | 'noSite' | 'loading' | 'unavailable';

/** The active gridded layer that shows a product. */
export function selectKindShowing(state: RootState, targetId: TargetId): GridKind | undefined {
  return GRID_KINDS.find(
    (kind) => selectIsLayerActive(state, kind) && selectProductId(state, kind) === targetId,
  );
}

/** A preview draws the map's own data, so it has none for a product that the map does not show. */
export function selectPreviewStatus(state: RootState, targetId: TargetId): PreviewStatus {
  if (isRadarTarget(targetId)) {
    if (!selectSite(state)) return 'noSite';
    if (selectProductCode(state) !== targetId) return 'notOnMap';
    if (selectDisplayedScan(state)) return 'ready';
    return selectRadarProblem(state) ? 'unavailable' : 'loading';
  }
  const kind = selectKindShowing(state, targetId);
  if (!kind) return 'notOnMap';
  const status = selectGridStatus(state, kind);
  if (status.validTimeMs !== null) return 'ready';
  return status.kind === 'loading' ? 'loading' : 'unavailable';
}

export function showTargetOnMap(targetId: TargetId): AppThunk {
  return (dispatch) => {
    const { source: kind } = getTargetGroup(targetId);
    if (isRadarTarget(targetId)) return void dispatch(setProduct(targetId));
    if (kind === 'radar') return;
    dispatch(setGridProduct({ kind, productId: targetId }));
    if (isFieldKind(kind)) dispatch(updateFieldOptions({ kind, display: 'fill' }));
    dispatch(setLayerEnabled({ id: kind, isEnabled: true }));
  };
}
