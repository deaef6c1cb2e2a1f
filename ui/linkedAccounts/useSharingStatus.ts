import { shallowEqual } from 'react-redux';

import { formatAge } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { SHARING_INTERVAL_MS } from '@/state/linkedAccounts/sharing';
import { selectSharing } from '@/state/linkedAccounts/sharingSlice';
import type { RootState } from '@/state/store';

const STALE_AGE_MS = 3 * SHARING_INTERVAL_MS;
const PROBLEM_TEXTS = {
  noPosition: 'Can’t find your location',
  notDelivered: 'Last update didn’t get through',
};

function selectSharingStatus(state: RootState) {
  const { isOn, problem, lastSharedAtMs } = selectSharing(state);
  if (!isOn) return null;
  if (problem) return { text: PROBLEM_TEXTS[problem], isCurrent: false };
  if (lastSharedAtMs === null) return { text: 'Waiting for your location', isCurrent: false };
  const nowMs = selectNow(state);
  return {
    text: `Sent ${formatAge(lastSharedAtMs, nowMs)}`,
    isCurrent: nowMs - lastSharedAtMs < STALE_AGE_MS,
  };
}

/** Null while sharing is off. */
export function useSharingStatus() {
  return useAppSelector(selectSharingStatus, shallowEqual);
}
