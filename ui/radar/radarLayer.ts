import { PRODUCTS } from '@/core/radar/products';
import { startFrameLoading } from '@/state/radar/frameLoading';
import { selectDisplayedScan } from '@/state/radar/selectors';
import { selectWeakEchoThreshold } from '@/state/radarOptions/selectors';
import { selectSettings } from '@/state/settings';
import { selectSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';

import type { MapLayer, MapLayerContext, MapLayerFactory } from '../map/mapLayer';
import { drawRadar } from './drawRadar';
import { FrameCache } from './FrameCache';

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

/** Loads the selected loop and draws its displayed frame. */
export function createRadarLayer({
  store,
  services,
}: MapLayerContext): MapLayer<ReturnType<typeof selectInput>> {
  const frames = new FrameCache();
  const stopLoading = startFrameLoading(store, services, frames);
  return {
    selectInput,
    draw(canvas, viewport, { dataPath, palette, site, ...style }) {
      const frame = dataPath && frames.get(dataPath);
      if (frame && palette && site) drawRadar(canvas, viewport, { frame, palette, site, ...style });
    },
    dispose() {
      stopLoading();
      frames.dispose();
    },
  };
}

export const radarLayers: MapLayerFactory[] = [createRadarLayer];
