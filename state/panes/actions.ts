import { type Insets, NO_INSETS, shiftCameraForInsets } from '@/core/geo/camera';
import type { ProductCode } from '@/core/radar/products';

import { selectViewport, setViewport } from '../map';
import { setProduct, setTilt } from '../radar/slice';
import type { AppThunk } from '../store';
import { type PaneCount, type PaneIndex, selectPaneChoice, setPaneCount, updateExtraPane } from './slice';

export const setPaneProduct = (index: PaneIndex, productCode: ProductCode) =>
  index === 0 ? setProduct(productCode) : updateExtraPane({ index, choice: { productCode } });

export const setPaneTilt = (index: PaneIndex, tilt: number | null) =>
  index === 0 ? setTilt(tilt) : updateExtraPane({ index, choice: { tilt } });

/** The single map's controls cover part of it, so its visible centre is not the camera's, as a pane's is. */
function shiftCamera(from: Insets, to: Insets): AppThunk {
  return (dispatch, getState) => {
    const viewport = selectViewport(getState());
    if (viewport) dispatch(setViewport({ ...viewport, ...shiftCameraForInsets(viewport, from, to) }));
  };
}

/** A second pane that would repeat the first takes the last-used product. */
export function openPanes(count: PaneCount, mapInsets?: Insets): AppThunk {
  return (dispatch, getState) => {
    const [first, second] = [selectPaneChoice(getState(), 0), selectPaneChoice(getState(), 1)];
    if (first.productCode === second.productCode && first.tilt === second.tilt) {
      dispatch(setPaneProduct(1, getState().radar.previousProductCode));
    }
    if (mapInsets) dispatch(shiftCamera(mapInsets, NO_INSETS));
    dispatch(setPaneCount(count));
  };
}

export function closePanes(mapInsets: Insets): AppThunk {
  return (dispatch) => {
    dispatch(shiftCamera(NO_INSETS, mapInsets));
    dispatch(setPaneCount(1));
  };
}
