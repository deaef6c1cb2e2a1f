import { shallowEqual } from 'react-redux';

import type { LatLon } from '@/core/geo/greatCircle';
import type { FeatureLayerId } from '@/state/features/windowQuery';
import { useAppSelector } from '@/state/hooks';

import { LayerReadout } from '../layers/LayerReadout';
import { useLayerStatusText } from '../layers/useLayerStatusText';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { useFeatureStatus, useIsLayerActive } from './hooks';
import { selectLightningReadout, selectObservationReadout, selectProbabilityReadout } from './readouts';

const READOUT_SELECTORS = {
  lightning: selectLightningReadout,
  observation: selectObservationReadout,
  probability: selectProbabilityReadout,
};

function FeatureReadout({ id, position }: { id: FeatureLayerId; position: LatLon }) {
  const status = useFeatureStatus(id, position);
  const statusText = useLayerStatusText(status).text;
  const { label, value } = useAppSelector((state) => READOUT_SELECTORS[id](state, position), shallowEqual);
  if (!useIsLayerActive(id)) return null;
  if (status.validTimeMs === null) {
    return <LayerReadout id={id} label={FEATURE_DESCRIPTIONS[id].title} value={statusText} />;
  }
  return (
    <LayerReadout id={id} label={status.kind === 'ready' ? label : `${label}\n${statusText}`} value={value} />
  );
}

export function FeatureReadouts({ position }: { position: LatLon }) {
  return (
    <>
      <FeatureReadout id="lightning" position={position} />
      <FeatureReadout id="observation" position={position} />
      <FeatureReadout id="probability" position={position} />
    </>
  );
}
