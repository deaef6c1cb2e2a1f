import { describeNearestWarning, describeRadar } from '@/core/radar/spokenSummary';

import { selectNearestWarning } from '../alerts/nearest';
import { selectFeedNotice, selectFeedState } from '../alerts/selectors';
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

/** Only a current feed can report that there are no warnings. */
function selectWarningSentences(state: RootState): string[] {
  const warning = selectNearestWarning(state);
  const notice = selectFeedNotice(state);
  const sentences = warning ? [describeNearestWarning(warning, selectUnits(state))] : [];
  if (notice) return [`${notice}.`, ...sentences];
  if (warning) return sentences;
  return [selectFeedState(state) === 'current' ? 'No active warnings.' : 'Checking for warnings.'];
}

export const selectSpokenSummary = (state: RootState): string =>
  [selectRadarSentence(state), ...selectWarningSentences(state)].join(' ');
