import { selectRadarPalette } from '@/state/palettes/selectors';
import type { PaneIndex } from '@/state/panes/slice';
import { PANE_SELECTORS } from '@/state/radar/selectors';
import { selectWeakEchoThreshold } from '@/state/radarOptions/selectors';
import { selectSettings } from '@/state/settings';
import { selectSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';

import type { MapLayer, MapLayerContext } from '../map/mapLayer';
import { drawRadar } from './drawRadar';
import { getFrameCache } from './FrameCache';

function selectInput(state: RootState, paneIndex: PaneIndex) {
  const scan = PANE_SELECTORS[paneIndex].selectDisplayedScan(state);
  return {
    dataPath: scan?.dataPath,
    palette: scan && selectRadarPalette(state, scan.productCode),
    site: selectSite(state),
    isSmoothed: selectSettings(state).smoothing,
    minValue: scan && selectWeakEchoThreshold(state, scan.productCode),
  };
}

/** Draws the displayed frame of a pane's loop. */
export function createRadarLayer(
  { store }: MapLayerContext,
  paneIndex: PaneIndex = 0,
): MapLayer<ReturnType<typeof selectInput>> {
  const frames = getFrameCache(store);
  return {
    selectInput: (state) => selectInput(state, paneIndex),
    draw(canvas, viewport, { dataPath, palette, site, ...style }) {
      const frame = dataPath && frames.get(dataPath);
      if (frame && palette && site) drawRadar(canvas, viewport, { frame, palette, site, ...style });
    },
  };
}
