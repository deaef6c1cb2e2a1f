import type { TileAddress } from '@/core/geo/tiles';
import { getBarbPositions, getWind } from '@/core/grids/barbs';
import type { FieldKind } from '@/core/grids/kinds';
import { getCoarseZoom, getTileZoom, NO_COVERAGE_CODE, sampleCode } from '@/core/grids/tiles';
import { selectTileStatuses } from '@/state/grids/data';
import { selectGridLayer } from '@/state/grids/frames';
import { selectHasBarbs } from '@/state/grids/options';
import { selectDrawnFrame } from '@/state/grids/status';
import { getTileCache } from '@/state/grids/TileCache';
import { selectMapStyle } from '@/state/settings';
import type { RootState } from '@/state/store';

import { CASING_COLOR } from '../features/mapDrawing';
import { type MapLayer, type MapLayerContext, OVERSCAN_PT } from '../map/mapLayer';
import { BarbPainter } from './BarbPainter';

const DARK_CASING = `${CASING_COLOR}99`;
const LIGHT_CASING = '#FFFFFFB3';

/** Forecast barbs have their own colour and lattice, so that both layers can be read together. */
const BARB_STYLES = {
  analysis: {
    phase: 0,
    dark: { line: '#F2F6FB', casing: DARK_CASING },
    light: { line: '#12233F', casing: LIGHT_CASING },
  },
  model: {
    phase: 0.5,
    dark: { line: '#FFE9B0', casing: DARK_CASING },
    light: { line: '#6B4200', casing: LIGHT_CASING },
  },
};

function selectInput(state: RootState, kind: FieldKind) {
  const layer = selectGridLayer(state, kind);
  const frame = selectHasBarbs(state, kind) ? selectDrawnFrame(state, kind) : undefined;
  if (!layer?.barbValueTable || !frame?.uTilePath || !frame.vTilePath) return null;
  return {
    uTemplate: frame.uTilePath,
    vTemplate: frame.vTilePath,
    uStatuses: selectTileStatuses(state, frame.uTilePath),
    vStatuses: selectTileStatuses(state, frame.vTilePath),
    valueTable: layer.barbValueTable,
    maxZoom: layer.maxZoom,
    colors: BARB_STYLES[kind][selectMapStyle(state)],
  };
}

export function createBarbLayer(
  { services }: MapLayerContext,
  kind: FieldKind,
): MapLayer<ReturnType<typeof selectInput>> {
  const [tiles, painter] = [getTileCache(services), new BarbPainter()];
  return {
    selectInput: (state) => selectInput(state, kind),
    draw(canvas, viewport, input) {
      if (!input) return;
      const z = getCoarseZoom(getTileZoom(viewport.zoom, input.maxZoom));
      for (const position of getBarbPositions(viewport, OVERSCAN_PT, BARB_STYLES[kind].phase)) {
        const [u, v] = [input.uTemplate, input.vTemplate].map((template) => {
          const getCodes = (tile: TileAddress) => tiles.getCodes(template, tile);
          return input.valueTable[sampleCode(getCodes, position.world, z) ?? NO_COVERAGE_CODE];
        });
        if (u != null && v != null) painter.draw(canvas, position, getWind(u, v), input.colors);
      }
    },
    dispose: () => painter.dispose(),
  };
}
