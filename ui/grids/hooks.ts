import { shallowEqual } from 'react-redux';

import { formatRunHour } from '@/core/grids/frames';
import type { GridKind } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import type { LayerStatus } from '@/core/layers/status';
import { selectGridLayer } from '@/state/grids/frames';
import { selectGridOptions, selectProductId } from '@/state/grids/options';
import { selectDrawnFrame, selectGridStatus } from '@/state/grids/status';
import { useAppSelector } from '@/state/hooks';
import type { RootState } from '@/state/store';

import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';

export function useGridStatus(kind: GridKind): LayerStatus {
  return useAppSelector((state) => selectGridStatus(state, kind), shallowEqual);
}

function selectSourceName(state: RootState, kind: GridKind): string | undefined {
  const [layer, frame] = [selectGridLayer(state, kind), selectDrawnFrame(state, kind)];
  if (layer?.forecast && frame) {
    return `${layer.sourceLabel} ${formatRunHour(layer.forecast.run.time)} +${frame.forecastHour} h`;
  }
  return (
    layer?.sourceLabel ?? (kind === 'model' ? selectGridOptions(state).modelId?.toUpperCase() : undefined)
  );
}

/** The product and its source, as in "CAPE · RAP analysis" or "Wind · HRRR 18Z +3 h". */
export function useGridTitle(kind: GridKind): string {
  return useAppSelector((state) => {
    const source = selectSourceName(state, kind) ?? FEATURE_DESCRIPTIONS[kind].title;
    return `${PRODUCT_STYLES[selectProductId(state, kind)].label} · ${source}`;
  });
}
