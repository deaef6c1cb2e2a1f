import type { LayerStatus } from '@/core/layers/status';

import { countNearbyAlerts, selectConfirmedTime, selectFeedState } from '../alerts/selectors';
import { selectStatementResult } from '../alerts/statements';
import { getQueryFailure } from '../api';
import { selectIsArchive } from '../archive/slice';
import { getFailureStatusKind } from '../layerFailure';
import type { RootState } from '../store';

/** The status of the statement polygons, which the alert layer draws. Compare it shallowly. */
export function selectStatementStatus(state: RootState): LayerStatus {
  if (selectIsArchive(state)) return { kind: 'gap', validTimeMs: null, summary: 'Not in the archive' };
  const [result, feedState] = [selectStatementResult(state), selectFeedState(state)];
  const failure = getQueryFailure(result?.error);
  if (failure) return { kind: getFailureStatusKind(failure), validTimeMs: null };
  if (feedState === 'unsupported') return { kind: 'outOfCoverage', validTimeMs: null };
  if (feedState === 'unavailable') return { kind: 'error', validTimeMs: null };
  if (feedState === 'checking' || !result?.data) return { kind: 'loading', validTimeMs: null };
  const summary = `${countNearbyAlerts(state, 'statement') || 'None'} in range`;
  return { kind: 'ready', validTimeMs: selectConfirmedTime(state), summary };
}
