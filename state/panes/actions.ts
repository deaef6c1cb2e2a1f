import type { ProductCode } from '@/core/radar/products';

import { setProduct, setTilt } from '../radar/slice';
import type { AppThunk } from '../store';
import { type PaneCount, type PaneIndex, selectPaneChoice, setPaneCount, updateExtraPane } from './slice';

export const setPaneProduct = (index: PaneIndex, productCode: ProductCode) =>
  index === 0 ? setProduct(productCode) : updateExtraPane({ index, choice: { productCode } });

export const setPaneTilt = (index: PaneIndex, tilt: number | null) =>
  index === 0 ? setTilt(tilt) : updateExtraPane({ index, choice: { tilt } });

/** A second pane that would repeat the first takes the last-used product. */
export function openPanes(count: PaneCount): AppThunk {
  return (dispatch, getState) => {
    const [first, second] = [selectPaneChoice(getState(), 0), selectPaneChoice(getState(), 1)];
    if (first.productCode === second.productCode && first.tilt === second.tilt) {
      dispatch(setPaneProduct(1, getState().radar.previousProductCode));
    }
    dispatch(setPaneCount(count));
  };
}
