import type { Insets } from '@/core/geo/camera';
import { getWorldSize } from '@/core/geo/mercator';
import type { ProductCode } from '@/core/radar/products';

import { selectViewport, setViewport } from '../map';
import { setProduct, setTilt } from '../radar/slice';
import type { AppThunk } from '../store';
import { type PaneCount, type PaneIndex, selectPaneChoice, setPaneCount, updateExtraPane } from './slice';

export const setPaneProduct = (index: PaneIndex, productCode: ProductCode) =>
  index === 0 ? setProduct(productCode) : updateExtraPane({ index, choice: { productCode } });

export const setPaneTilt = (index: PaneIndex, tilt: number | null) =>
  index === 0 ? setTilt(tilt) : updateExtraPane({ index, choice: { tilt } });

/** The single map's controls cover `insets`, so its visible centre is not the camera's, as a pane's is. */
function shiftCamera({ top, right, bottom, left }: Insets, direction: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const viewport = selectViewport(getState());
    if (!viewport) return;
    const factor = direction / 2 / getWorldSize(viewport.zoom);
    const [x, y] = [viewport.x + (left - right) * factor, viewport.y + (top - bottom) * factor];
    dispatch(setViewport({ ...viewport, x, y }));
  };
}

/** A second pane that would repeat the first takes the last-used product. */
export function openPanes(count: PaneCount, mapInsets?: Insets): AppThunk {
  return (dispatch, getState) => {
    const [first, second] = [selectPaneChoice(getState(), 0), selectPaneChoice(getState(), 1)];
    if (first.productCode === second.productCode && first.tilt === second.tilt) {
      dispatch(setPaneProduct(1, getState().radar.previousProductCode));
    }
    if (mapInsets) dispatch(shiftCamera(mapInsets, 1));
    dispatch(setPaneCount(count));
  };
}

export function closePanes(mapInsets: Insets): AppThunk {
  return (dispatch) => {
    dispatch(shiftCamera(mapInsets, -1));
    dispatch(setPaneCount(1));
  };
}
