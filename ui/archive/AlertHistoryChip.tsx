import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { selectHistoryProblem } from '@/state/archive/alerts';
import { useAppSelector } from '@/state/hooks';

import { MapChip } from '../primitives/MapChip';

/** Keeps an archive map without outlines from looking like a day without warnings. */
export function AlertHistoryChip() {
  const problem = useAppSelector(selectHistoryProblem);
  if (problem === null || problem === 'loading') return null;
  const detail = problem === 'failed' ? 'Unavailable' : 'Not in the archive';
  return <MapChip icon={WarningIcon} title="Past warnings" detail={detail} href="/alerts" tone="caution" />;
}
