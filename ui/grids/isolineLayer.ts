import type { Viewport } from '@/core/geo/mercator';
import { getLabelBox, isLevelDisplayed, placeLabels } from '@/core/grids/isolines';
import type { GridKind } from '@/core/grids/kinds';
import { getTilePatches, getTileZoom } from '@/core/grids/tiles';
import { selectTileStatuses } from '@/state/grids/data';
import type { GridFrame } from '@/state/grids/endpoints';
import { createLatestSelector, FRAME_SELECTORS, selectGridLayer } from '@/state/grids/frames';
import { selectIsFilled, selectProductId } from '@/state/grids/options';
import { createLoadedTest, selectDrawnFrame } from '@/state/grids/status';
import { getTileCache, type TileCache } from '@/state/grids/TileCache';
import { selectLayerOpacity } from '@/state/layers';
import { selectProductStyle } from '@/state/palettes/selectors';
import { selectUnits } from '@/state/settings';
import type { RootState } from '@/state/store';

import type { ObstacleSource } from '../basemap/labelLayer';
import { type MapLayer, type MapLayerContext, OVERSCAN_PT } from '../map/mapLayer';
import { IsolinePainter, type IsolinePatch } from './IsolinePainter';

/** From bottom to top. */
export const ISOLINE_KINDS: readonly GridKind[] = ['model', 'analysis', 'contour'];

function createInputSelector(kind: GridKind, selectFrame: (state: RootState) => GridFrame | undefined) {
  const selectTemplate = (state: RootState) =>
    selectIsFilled(state, kind) ? null : selectFrame(state)?.isolinePath;
  return createLatestSelector(
    (state: RootState) => (selectTemplate(state) ? selectGridLayer(state, kind) : null),
    selectTemplate,
    (state: RootState) => selectTileStatuses(state, selectTemplate(state)),
    selectUnits,
    (state: RootState) => selectLayerOpacity(state, kind),
    (state: RootState) => selectProductStyle(state, selectProductId(state, kind)),
    (layer, template, statuses, units, opacity, style) => {
      if (!layer || !template) return null;
      return {
        template,
        statuses,
        units,
        opacity,
        maxZoom: layer.maxZoom,
        style,
      };
    },
  );
}

type IsolineInput = ReturnType<ReturnType<typeof createInputSelector>>;

function getPatches(tiles: TileCache, viewport: Viewport, input: IsolineInput): IsolinePatch[] {
  if (!input) return [];
  const { template, statuses, maxZoom, style, units } = input;
  const z = getTileZoom(viewport.zoom, maxZoom);
  return getTilePatches(viewport, z, OVERSCAN_PT, createLoadedTest(statuses)).map((patch) => {
    const isolines = tiles.getIsolines(template, patch.source) ?? [];
    return { ...patch, isolines: isolines.filter(({ level }) => isLevelDisplayed(level, style, units)) };
  });
}

export function createIsolineLayer(
  { services, typefaces }: MapLayerContext,
  kind: GridKind,
): MapLayer<IsolineInput> {
  const [tiles, painter] = [getTileCache(services), new IsolinePainter(typefaces)];
  return {
    selectInput: createInputSelector(kind, (state) => selectDrawnFrame(state, kind)),
    draw(canvas, viewport, input) {
      if (input)
        painter.draw(canvas, viewport, getPatches(tiles, viewport, input), input.style, input.opacity);
    },
    dispose: () => painter.dispose(),
  };
}

/** An observed layer reserves the labels of its newest frame, so that town names hold still during a loop. */
export function createIsolineObstacles({ services }: MapLayerContext): ObstacleSource<IsolineInput>[] {
  return ISOLINE_KINDS.map((kind) => ({
    selectInput: createInputSelector(kind, (state) =>
      kind === 'model' ? selectDrawnFrame(state, kind) : FRAME_SELECTORS[kind].selectDefaultFrame(state),
    ),
    getBoxes: (viewport, input) =>
      placeLabels(getPatches(getTileCache(services), viewport, input), viewport).map(getLabelBox),
  }));
}
