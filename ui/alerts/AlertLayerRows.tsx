import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { formatAge } from '@/core/time';
import {
  countNearbyAlerts,
  isWarning,
  selectConfirmedTime,
  selectDisplayedNotice,
  selectFeedState,
  selectOutageText,
  selectUnlocatedAlerts,
} from '@/state/alerts/selectors';
import { selectIsArchive } from '@/state/archive/slice';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import type { RootState } from '@/state/store';

import { LayerToggle } from '../layers/LayerToggle';
import { ListRow } from '../primitives/ListRow';

const PENDING_SUMMARIES = {
  checking: 'Checking…',
  unavailable: 'Unavailable',
  unsupported: 'Not available in this country',
};

function selectArchiveSummary(state: RootState, kind: 'warning' | 'watch'): string {
  const count = countNearbyAlerts(state, kind);
  return selectDisplayedNotice(state) ?? `${count || 'None'} on record at this frame’s time`;
}

function selectWarningSummary(state: RootState): string {
  if (selectIsArchive(state)) return selectArchiveSummary(state, 'warning');
  const feedState = selectFeedState(state);
  if (feedState !== 'current') return selectOutageText(state) ?? PENDING_SUMMARIES[feedState];
  const count = countNearbyAlerts(state, 'warning');
  const emptyText = selectUnlocatedAlerts(state).some(isWarning) ? 'None on the map' : 'No warnings';
  const nowMs = selectNow(state);
  return `${count > 0 ? `${count} active` : emptyText} · updated ${formatAge(selectConfirmedTime(state) ?? nowMs, nowMs)}`;
}

function selectWatchSummary(state: RootState): string {
  if (selectIsArchive(state)) return selectArchiveSummary(state, 'watch');
  const feedState = selectFeedState(state);
  if (feedState !== 'current') return PENDING_SUMMARIES[feedState];
  const count = countNearbyAlerts(state, 'watch');
  return count > 0 ? `${count} active` : 'No watches';
}

export function AlertLayerRows() {
  const subtitleColor = useAppSelector(selectFeedState) === 'unavailable' ? 'caution' : 'textSecondary';
  return (
    <>
      <ListRow
        icon={WarningIcon}
        title="Warnings"
        subtitle={useAppSelector(selectWarningSummary)}
        subtitleColor={subtitleColor}
        control={<LayerToggle id="warnings" label="Warnings" />}
      />
      <ListRow
        icon={BinocularsIcon}
        title="Watches"
        subtitle={useAppSelector(selectWatchSummary)}
        subtitleColor={subtitleColor}
        control={<LayerToggle id="watches" label="Watches" />}
      />
    </>
  );
}
