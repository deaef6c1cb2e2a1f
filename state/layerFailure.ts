import type { LayerStatusKind } from '@/core/layers/status';
import type { ApiFailure } from '@/services/api/failure';

const STATUS_KINDS: Record<string, LayerStatusKind> = {
  still_loading: 'loading',
  out_of_coverage: 'outOfCoverage',
  time_out_of_range: 'gap',
  gap: 'gap',
  offline: 'offline',
};

export function getFailureStatusKind({ code, kind }: ApiFailure): LayerStatusKind {
  return STATUS_KINDS[code ?? ''] ?? STATUS_KINDS[kind] ?? 'error';
}
