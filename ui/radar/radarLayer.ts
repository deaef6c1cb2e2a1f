import { PRODUCTS } from '@/core/radar/products';
import { selectDisplayedScan } from '@/state/radar/selectors';
import { selectWeakEchoThreshold } from '@/state/radarOptions/selectors';
import { selectSettings } from '@/state/settings';
import { selectSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';

import type { MapLayer, MapLayerContext } from '../map/mapLayer';
import { drawRadar } from './drawRadar';
import { getFrameCache } from './FrameCache';

function selectInput(state: RootState) {
  const scan = selectDisplayedScan(state);
  return {
    dataPath: scan?.dataPath,
    palette: scan && PRODUCTS[scan.productCode].palette,
    site: selectSite(state),
    isSmoothed: selectSettings(state).smoothing,
    minValue: selectWeakEchoThreshold(state),
  };
}

/** Draws the displayed frame of the selected loop. */
export function createRadarLayer({ store }: MapLayerContext): MapLayer<ReturnType<typeof selectInput>> {
  const frames = getFrameCache(store);
  return {
    selectInput,
    draw(canvas, viewport, { dataPath, palette, site, ...style }) {
      const frame = dataPath && frames.get(dataPath);
      if (frame && palette && site) drawRadar(canvas, viewport, { frame, palette, site, ...style });
    },
  };
}
