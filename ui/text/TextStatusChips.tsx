import { shallowEqual } from 'react-redux';

import { formatOutlookTitle } from '@/core/text/outlooks';
import { useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { selectOutlookKey, selectReportHistoryH } from '@/state/text/options';
import { selectOutlookStatus, selectRiskAreas } from '@/state/text/outlooks';
import { selectStatementStatus } from '@/state/text/statements';

import { FeatureStatusChip } from '../features/FeatureStatusChips';
import { LayerStatusChip } from '../layers/LayerStatusChip';
import { RiskScale } from './outlook/RiskScale';

function OutlookStatusChip() {
  const status = useAppSelector(selectOutlookStatus, shallowEqual);
  const areas = useAppSelector(selectRiskAreas);
  const title = formatOutlookTitle(useAppSelector(selectOutlookKey));
  const hasLegend = areas.length > 0 && status.kind !== 'outOfCoverage';
  return (
    <LayerStatusChip id="outlook" {...{ title, status }} legend={hasLegend && <RiskScale levels={areas} />} />
  );
}

function StatementStatusChip() {
  const status = useAppSelector(selectStatementStatus, shallowEqual);
  return <LayerStatusChip id="statement" title="Statements" status={status} />;
}

export function TextStatusChips() {
  const isStatementActive = useAppSelector((state) => selectIsLayerActive(state, 'statement'));
  const isOutlookActive = useAppSelector((state) => selectIsLayerActive(state, 'outlook'));
  const historyH = useAppSelector(selectReportHistoryH);
  return (
    <>
      {isStatementActive && <StatementStatusChip />}
      {isOutlookActive && <OutlookStatusChip />}
      <FeatureStatusChip id="discussion" title="Discussions" />
      <FeatureStatusChip id="stormReport" title={`Storm reports, ${historyH} h`} />
    </>
  );
}
