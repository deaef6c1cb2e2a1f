import type { GridKind } from '@/core/grids/kinds';

import { PaidLayerRow } from '../layers/PaidLayerRow';
import { useGridStatus } from './hooks';

export function GridLayerRow({ kind }: { kind: GridKind }) {
  return <PaidLayerRow id={kind} status={useGridStatus(kind)} />;
}
