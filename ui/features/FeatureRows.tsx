import { PaidLayerRow } from '../layers/PaidLayerRow';
import { useFeatureStatus } from './hooks';

export function LightningRow() {
  return <PaidLayerRow id="lightning" status={useFeatureStatus('lightning')} />;
}

export function ObservationRow() {
  return <PaidLayerRow id="observation" status={useFeatureStatus('observation')} />;
}

export function ProbabilityRow() {
  return <PaidLayerRow id="probability" status={useFeatureStatus('probability')} />;
}
