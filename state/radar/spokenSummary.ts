import { describeNearestWarning, describeRadar } from '@/core/radar/spokenSummary';

import { selectNearestWarning } from '../alerts/nearest';
import { selectFeedNotice } from '../alerts/selectors';
import { selectNow } from '../device';
import { selectUnits } from '../settings';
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

export const selectSpokenSummary = (state: RootState): string =>
  [selectRadarSentence(state), ...selectWarningSentences(state)].join(' ');
