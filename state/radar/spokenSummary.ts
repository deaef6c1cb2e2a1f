import { describeNearestWarning, describeRadar } from '@/core/radar/spokenSummary';
import { formatTime } from '@/core/time';

import { selectNearestWarning } from '../alerts/nearest';
import { selectFeedNotice } from '../alerts/selectors';
import { selectArchiveWindow } from '../archive/slice';
import { selectNow } from '../device';
import { selectTimeDisplay, selectUnits } from '../settings';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { selectDisplayedScan, selectIsDataStale, selectProductCode } from './selectors';

function selectRadarSentence(state: RootState): string {
  const site = selectSite(state);
  if (!site) return 'No radar selected.';
  const [productCode, scan] = [selectProductCode(state), selectDisplayedScan(state)];
  return describeRadar({ site, productCode, scan, isStale: selectIsDataStale(state) }, selectNow(state));
}

/** Without a notice the feed is current, and only then can it report that there are no warnings. */
function selectWarningSentences(state: RootState): string[] {
  const [warning, notice] = [selectNearestWarning(state), selectFeedNotice(state)];
  const sentences = [
    ...(notice ? [`${notice}.`] : []),
    ...(warning ? [describeNearestWarning(warning, selectUnits(state))] : []),
  ];
  return sentences.length > 0 ? sentences : ['No active warnings.'];
}

/** In the archive the warnings are still today's, so the two periods are named. */
export function selectSpokenSummary(state: RootState): string {
  const [window, warnings] = [selectArchiveWindow(state), selectWarningSentences(state).join(' ')];
  if (!window) return `${selectRadarSentence(state)} ${warnings}`;
  const date = formatTime(window.timeMs, selectTimeDisplay(state), 'full');
  return `Archive of ${date}. ${selectRadarSentence(state)} Today: ${warnings}`;
}
