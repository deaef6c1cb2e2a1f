import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { formatAge } from '@/core/time';
import {
  countNearbyAlerts,
  selectConfirmedTime,
  selectFeedState,
  selectOutageText,
} from '@/state/alerts/selectors';
import { selectStatementResult } from '@/state/alerts/statements';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import type { RootState } from '@/state/store';

import { LayerToggle } from '../layers/LayerToggle';
import { ListRow } from '../primitives/ListRow';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { GatedRow } from '../store/GatedRow';

function selectWarningSummary(state: RootState): string {
  const confirmedMs = selectConfirmedTime(state);
  if (selectFeedState(state) !== 'current' || confirmedMs === null)
    return selectOutageText(state) ?? 'Checking…';
  const count = countNearbyAlerts(state, 'warning');
  return `${count > 0 ? `${count} active` : 'No warnings'} · updated ${formatAge(confirmedMs, selectNow(state))}`;
}

function selectWatchSummary(state: RootState): string {
  const feedState = selectFeedState(state);
  if (feedState !== 'current') return feedState === 'checking' ? 'Checking…' : 'Unavailable';
  const count = countNearbyAlerts(state, 'watch');
  return count > 0 ? `${count} active` : 'No watches';
}

function StatementRow() {
  const { title, summary, icon } = FEATURE_DESCRIPTIONS.statement;
  const result = useAppSelector(selectStatementResult);
  const count = useAppSelector((state) => countNearbyAlerts(state, 'statement'));
  const hasFailed = result?.error !== undefined || result?.data?.feeds.some((feed) => !feed.isAvailable);
  const countText = count > 0 ? `${count} active` : 'No statements';
  const statusText = result?.data ? countText : 'Checking…';
  return (
    <GatedRow
      feature="statement"
      icon={icon}
      title={title}
      subtitle={hasFailed ? 'Unavailable' : result ? statusText : summary}
      subtitleColor={hasFailed ? 'caution' : 'textSecondary'}
      control={<LayerToggle id="statement" label={title} />}
    />
  );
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
      <StatementRow />
    </>
  );
}
