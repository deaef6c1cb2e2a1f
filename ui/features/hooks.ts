import { shallowEqual } from 'react-redux';

import type { LatLon } from '@/core/geo/greatCircle';
import type { LayerStatus } from '@/core/layers/status';
import { lightningQuery, selectLightningStatus } from '@/state/features/lightning';
import { observationQuery, selectObservationStatus } from '@/state/features/observations';
import { probabilityQuery, selectProbabilityStatus } from '@/state/features/probabilities';
import type { WindowLayerId } from '@/state/features/windowQuery';
import { useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { discussionQuery, selectDiscussionStatus } from '@/state/text/discussions';
import { selectStormReportStatus, stormReportQuery } from '@/state/text/stormReports';

const LAYERS = {
  observation: { query: observationQuery, selectStatus: selectObservationStatus },
  probability: { query: probabilityQuery, selectStatus: selectProbabilityStatus },
  lightning: { query: lightningQuery, selectStatus: selectLightningStatus },
  discussion: { query: discussionQuery, selectStatus: selectDiscussionStatus },
  stormReport: { query: stormReportQuery, selectStatus: selectStormReportStatus },
};

export function useFeatureStatus(id: WindowLayerId, position?: LatLon): LayerStatus {
  return useAppSelector((state) => LAYERS[id].selectStatus(state, position), shallowEqual);
}

export function useIsLayerActive(id: WindowLayerId): boolean {
  return useAppSelector((state) => selectIsLayerActive(state, id));
}

export function useDataCredit(id: WindowLayerId): string | undefined {
  const credit = useAppSelector((state) => LAYERS[id].query.selectWindow(state)?.metadata.credit);
  return credit && `Data: ${credit}`;
}

/** Names the sources that have stopped while the layer still has data, or gives an empty string. */
export function useUnavailableSources(id: WindowLayerId): string {
  return useAppSelector(
    (state) => LAYERS[id].query.selectWindow(state)?.metadata.unavailableSources.join(', ') ?? '',
  );
}
