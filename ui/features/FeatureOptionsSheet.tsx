import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';

import type { WindowLayerId } from '@/state/features/windowQuery';

import { LayerOptionsSheet } from '../layers/LayerOptionsSheet';
import { Banner } from '../primitives/Banner';
import { useDataCredit, useFeatureStatus, useIsLayerActive, useUnavailableSources } from './hooks';

interface FeatureOptionsSheetProps {
  id: WindowLayerId;
  legend: ReactNode;
  children: ReactNode;
}

export function FeatureOptionsSheet({ id, legend, children }: FeatureOptionsSheetProps) {
  const unavailableSources = useUnavailableSources(id);
  const isActive = useIsLayerActive(id);
  return (
    <LayerOptionsSheet id={id} status={useFeatureStatus(id)} legend={legend} credit={useDataCredit(id)}>
      {isActive && unavailableSources !== '' && (
        <Banner
          icon={WarningIcon}
          title={`No current data from ${unavailableSources}`}
          message="Part of this layer is missing. Couplet keeps trying."
        />
      )}
      {children}
    </LayerOptionsSheet>
  );
}
