import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { type HistoryProblem, selectAreTagsMissing, selectHistoryProblem } from '@/state/archive/alerts';
import { useAppSelector } from '@/state/hooks';

import { MapChip } from '../primitives/MapChip';

const PROBLEM_DETAILS: Record<HistoryProblem, string | null> = {
  loading: null,
  failed: 'Unavailable',
  tooOld: 'Not in the archive',
  unsupported: 'Not in the archive',
};

/** Keeps an archive map without outlines from looking like a day without warnings. */
export function AlertHistoryChip() {
  const problem = useAppSelector(selectHistoryProblem);
  const tagDetail = useAppSelector(selectAreTagsMissing) ? 'Threat levels missing' : null;
  const detail = problem ? PROBLEM_DETAILS[problem] : tagDetail;
  if (detail === null) return null;
  return <MapChip icon={WarningIcon} title="Past warnings" detail={detail} href="/alerts" tone="caution" />;
}
