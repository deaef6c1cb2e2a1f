import type { GridKind } from '@/core/grids/kinds';
import { formatUtcHour } from '@/core/time';

import type { RootState } from '../store';
import { selectGridLayer } from './frames';
import { selectGridOptions } from './options';
import { selectDrawnFrame } from './status';

export function selectSourceName(state: RootState, kind: GridKind): string | undefined {
  const [layer, frame] = [selectGridLayer(state, kind), selectDrawnFrame(state, kind)];
  if (layer?.forecast && frame) {
    return `${layer.sourceLabel} ${formatUtcHour(layer.forecast.run.time)} +${frame.forecastHour} h`;
  }
  return (
    layer?.sourceLabel ?? (kind === 'model' ? selectGridOptions(state).modelId?.toUpperCase() : undefined)
  );
}
