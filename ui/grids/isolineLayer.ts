import { isLevelDisplayed } from '@/core/grids/isolines';
import type { GridKind } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { getTilePatches, getTileZoom } from '@/core/grids/tiles';
import { selectTileStatuses } from '@/state/grids/data';
import { selectGridLayer } from '@/state/grids/frames';
import { selectIsFilled } from '@/state/grids/options';
import { createLoadedTest, selectDrawnFrame } from '@/state/grids/status';
import { getTileCache } from '@/state/grids/TileCache';
import { selectLayerOpacity } from '@/state/layers';
import { selectUnits } from '@/state/settings';
import type { RootState } from '@/state/store';

import { type MapLayer, type MapLayerContext, OVERSCAN_PT } from '../map/mapLayer';
import { IsolinePainter } from './IsolinePainter';

function selectInput(state: RootState, kind: GridKind) {
  const layer = selectGridLayer(state, kind);
  const template = selectIsFilled(state, kind) ? null : selectDrawnFrame(state, kind)?.isolinePath;
  if (!layer || !template) return null;
  return {
    template,
    statuses: selectTileStatuses(state, template),
    maxZoom: layer.maxZoom,
    style: PRODUCT_STYLES[layer.product.id],
    units: selectUnits(state),
    opacity: selectLayerOpacity(state, kind),
  };
}

export function createIsolineLayer(
  { services, typefaces }: MapLayerContext,
  kind: GridKind,
): MapLayer<ReturnType<typeof selectInput>> {
  const [tiles, painter] = [getTileCache(services), new IsolinePainter(typefaces)];
  return {
    selectInput: (state) => selectInput(state, kind),
    draw(canvas, viewport, input) {
      if (!input) return;
      const { template, statuses, maxZoom, style, units, opacity } = input;
      const z = getTileZoom(viewport.zoom, maxZoom);
      const patches = getTilePatches(viewport, z, OVERSCAN_PT, createLoadedTest(statuses)).map((patch) => {
        const isolines = tiles.getIsolines(template, patch.source) ?? [];
        return { ...patch, isolines: isolines.filter(({ level }) => isLevelDisplayed(level, style, units)) };
      });
      painter.draw(canvas, viewport, patches, style, opacity);
    },
    dispose: () => painter.dispose(),
  };
}
