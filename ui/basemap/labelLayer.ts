import type { BBox } from 'rbush';

import { placeLabels } from '@/core/basemap/placement';
import type { MapLabel } from '@/core/basemap/tile';
import { projectMercator, type Viewport } from '@/core/geo/mercator';
import { selectMapStyle } from '@/state/settings';
import type { RootState } from '@/state/store';
import type { ColorScheme } from '@/theme/tokens';

import { type MapLayer, type MapLayerContext } from '../map/mapLayer';
import { LabelPainter } from './LabelPainter';
import { MAP_COLORS } from './mapColors';
import { getOnlineTiles, getVisibleRoadTiles } from './onlineTiles';
import { connectTileCache, type VisibleTile } from './TileCache';

/** Less than the overscan, because placement is the costliest part of a redraw. */
const LABEL_MARGIN_PT = 120;

/** Symbols of another layer that labels keep clear of. `selectInput` must return a stable reference. */
export interface ObstacleSource<Input = unknown> {
  selectInput(state: RootState): Input;
  getBoxes(viewport: Viewport, input: Input): BBox[];
}

type LabelInput = [mapStyle: ColorScheme, ...obstacleInputs: unknown[]];

/** An ancestor tile can stand in for several tiles; the set lists its labels once. */
const listLabels = (tiles: VisibleTile[]) => [...new Set(tiles.map((tile) => tile.labels))].flat();

/** True for a bundled shield where the transportation tiles have their own roads. */
function isReplaced(label: MapLabel, roadTiles: VisibleTile[], viewport: Viewport): boolean {
  if (roadTiles.length === 0 || label.kind === 'town' || label.kind === 'region') return false;
  const { x, y } = projectMercator(viewport, label);
  return roadTiles.some(({ paths, origin, scale }) =>
    paths.get('coverage')?.contains((x - origin.x) / scale, (y - origin.y) / scale),
  );
}

/** Town names, state names and route shields. */
export function createLabelLayer(context: MapLayerContext, sources: ObstacleSource[]): MapLayer<LabelInput> {
  const cache = connectTileCache(context);
  const { roads } = getOnlineTiles(context);
  const painters: Partial<Record<ColorScheme, LabelPainter>> = {};
  return {
    selectInput: (state) => [selectMapStyle(state), ...sources.map((source) => source.selectInput(state))],
    draw(canvas, viewport, [mapStyle, ...obstacleInputs]) {
      const painter = (painters[mapStyle] ??= new LabelPainter(context.typefaces, MAP_COLORS[mapStyle]));
      const roadTiles = getVisibleRoadTiles(roads, viewport);
      const labels = listLabels(cache.getVisibleTiles(viewport))
        .filter((label) => !isReplaced(label, roadTiles, viewport))
        .concat(listLabels(roadTiles));
      const placed = placeLabels(labels, viewport, {
        measureLabel: (label) => painter.measureLabel(label, viewport.zoom),
        obstacles: sources.flatMap((source, index) => source.getBoxes(viewport, obstacleInputs[index])),
        marginPt: LABEL_MARGIN_PT,
      });
      for (const label of placed) painter.drawLabel(canvas, label, viewport.zoom);
    },
    dispose: roads.subscribe(context.redraw),
  };
}
