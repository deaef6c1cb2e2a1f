import { describeLayerStatus, type LayerStatus } from '@/core/layers/status';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

export function useLayerStatusText(status: LayerStatus) {
  const text = useAppSelector((state) =>
    describeLayerStatus(status, selectNow(state), selectTimeDisplay(state)),
  );
  const hasProblem = status.kind !== 'ready' && status.kind !== 'loading';
  return { text, color: hasProblem ? 'caution' : 'textSecondary' } as const;
}
