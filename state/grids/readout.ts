import type { LatLon } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';
import type { GridKind } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { formatCode } from '@/core/grids/readout';
import { getTileZoom, sampleCode } from '@/core/grids/tiles';
import type { LayerStatus } from '@/core/layers/status';

import { getFailureStatusKind } from '../layerFailure';
import { selectViewport } from '../map';
import { selectUnits } from '../settings';
import type { RootState } from '../store';
import { selectTileStatuses } from './data';
import { selectGridLayer } from './frames';
import { findTileFailure, selectDrawnFrame, selectGridStatus } from './status';
import type { TileCache } from './TileCache';

/** The value of the picture at `position`. Without a value, the status gives the reason. */
export function selectGridReadout(
  state: RootState,
  tiles: TileCache,
  kind: GridKind,
  position: LatLon,
): { value: string | null; status: LayerStatus } {
  const [layer, frame, viewport] = [
    selectGridLayer(state, kind),
    selectDrawnFrame(state, kind),
    selectViewport(state),
  ];
  const status = selectGridStatus(state, kind);
  if (!layer || !frame || !viewport) return { value: null, status };
  const z = getTileZoom(viewport.zoom, layer.maxZoom);
  const code = sampleCode((tile) => tiles.getCodes(frame.tilePath, tile), toMercator(position), z);
  if (code === undefined) {
    const failure = findTileFailure(selectTileStatuses(state, frame.tilePath));
    return {
      value: null,
      status: { kind: failure ? getFailureStatusKind(failure) : 'loading', validTimeMs: null },
    };
  }
  return {
    value: formatCode(code, layer.valueTable, PRODUCT_STYLES[layer.product.id], selectUnits(state)),
    status: { kind: status.kind === 'outOfCoverage' ? 'ready' : status.kind, validTimeMs: frame.timeMs },
  };
}
