import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { selectOutlookStatus } from '@/state/text/outlooks';
import { selectStatementStatus } from '@/state/text/statements';

import { useFeatureStatus } from '../features/hooks';
import { PaidLayerRow } from '../layers/PaidLayerRow';
import { OutlookTypeChips } from './outlook/OutlookTypeChips';

export function TextLayerRows() {
  const isOutlookActive = useAppSelector((state) => selectIsLayerActive(state, 'outlook'));
  return (
    <>
      <PaidLayerRow id="statement" status={useAppSelector(selectStatementStatus, shallowEqual)} />
      <PaidLayerRow id="outlook" status={useAppSelector(selectOutlookStatus, shallowEqual)}>
        {isOutlookActive && <OutlookTypeChips />}
      </PaidLayerRow>
      <PaidLayerRow id="discussion" status={useFeatureStatus('discussion')} />
      <PaidLayerRow id="stormReport" status={useFeatureStatus('stormReport')} />
    </>
  );
}
