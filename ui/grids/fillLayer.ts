import { getTilePatches, getTileZoom } from '@/core/grids/tiles';
import { selectTileStatuses } from '@/state/grids/data';
import { selectGridLayer } from '@/state/grids/frames';
import { selectFilledKinds } from '@/state/grids/options';
import { createLoadedTest, selectDrawnFrame } from '@/state/grids/status';
import { getTileCache } from '@/state/grids/TileCache';
import { selectLayerOpacity } from '@/state/layers';
import { selectProductStyle } from '@/state/palettes/selectors';
import { selectSettings } from '@/state/settings';
import type { RootState } from '@/state/store';

import { type MapLayer, type MapLayerContext, OVERSCAN_PT } from '../map/mapLayer';
import { FillPainter } from './FillPainter';

function selectInput(state: RootState) {
  const [kind] = selectFilledKinds(state);
  const layer = kind && selectGridLayer(state, kind);
  if (!kind || !layer) return null;
  const template = selectDrawnFrame(state, kind)?.tilePath;
  const { palette, isContinuous } = selectProductStyle(state, layer.product.id);
  return {
    template,
    statuses: selectTileStatuses(state, template),
    maxZoom: layer.maxZoom,
    valueTable: layer.valueTable,
    stops: palette.stops,
    isInterpolated: isContinuous || selectSettings(state).smoothing,
    opacity: selectLayerOpacity(state, kind),
  };
}

/** The one filled field, under the radar. */
export function createFillLayer({ services }: MapLayerContext): MapLayer<ReturnType<typeof selectInput>> {
  const painter = new FillPainter(getTileCache(services));
  return {
    selectInput,
    draw(canvas, viewport, input) {
      if (!input) return painter.clear();
      const { template, statuses, maxZoom } = input;
      if (!template) return;
      const z = getTileZoom(viewport.zoom, maxZoom);
      const patches = getTilePatches(viewport, z, OVERSCAN_PT, createLoadedTest(statuses));
      painter.draw(canvas, viewport, { ...input, template, patches });
    },
    dispose: () => painter.dispose(),
  };
}
