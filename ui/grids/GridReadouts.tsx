import { shallowEqual } from 'react-redux';

import type { LatLon } from '@/core/geo/greatCircle';
import { GRID_KINDS, type GridKind } from '@/core/grids/kinds';
import { describeLayerStatus } from '@/core/layers/status';
import { selectNow } from '@/state/device';
import { selectGridReadout } from '@/state/grids/readout';
import { getTileCache } from '@/state/grids/TileCache';
import { useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { selectTimeDisplay } from '@/state/settings';

import { LayerReadout } from '../layers/LayerReadout';
import { useHost } from '../root/HostContext';
import { useGridTitle } from './hooks';

function GridReadout({ kind, position }: { kind: GridKind; position: LatLon }) {
  const tiles = getTileCache(useHost().services);
  const title = useGridTitle(kind);
  const readout = useAppSelector((state) => {
    if (!selectIsLayerActive(state, kind)) return null;
    const { value, status } = selectGridReadout(state, tiles, kind, position);
    return { value, statusText: describeLayerStatus(status, selectNow(state), selectTimeDisplay(state)) };
  }, shallowEqual);
  if (!readout) return null;
  const { value, statusText } = readout;
  // The Inspector hides the layers' chips, so each value has its time beside it.
  return (
    <LayerReadout id={kind} label={value ? `${title}\n${statusText}` : title} value={value ?? statusText} />
  );
}

export function GridReadouts({ position }: { position: LatLon }) {
  return GRID_KINDS.map((kind) => <GridReadout key={kind} kind={kind} position={position} />);
}
