export { FeatureReadouts } from './FeatureReadouts';
export { LightningRow, ObservationRow, ProbabilityRow } from './FeatureRows';
export { FeatureStatusChips } from './FeatureStatusChips';
