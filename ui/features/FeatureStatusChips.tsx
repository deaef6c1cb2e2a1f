import { HAZARD_NAMES } from '@/core/features/storms';
import { selectHazard, selectStationProduct } from '@/state/features/options';
import type { WindowLayerId } from '@/state/features/windowQuery';
import { useAppSelector } from '@/state/hooks';

import { LayerStatusChip } from '../layers/LayerStatusChip';
import { useFeatureStatus, useIsLayerActive, useUnavailableSources } from './hooks';

const STATION_TITLES = {
  plot: 'Observations',
  temperature: 'Observed temperature',
  dewpoint: 'Observed dewpoint',
  wind: 'Observed wind',
};

export function FeatureStatusChip({ id, title }: { id: WindowLayerId; title: string }) {
  const status = useFeatureStatus(id);
  const unavailableSources = useUnavailableSources(id);
  if (!useIsLayerActive(id)) return null;
  const isPartial = unavailableSources !== '' && status.kind === 'ready';
  return (
    <LayerStatusChip
      id={id}
      title={isPartial ? `${title} · partial` : title}
      status={status}
      hasNotice={isPartial}
    />
  );
}

export function FeatureStatusChips() {
  const stationProduct = useAppSelector(selectStationProduct);
  const hazard = useAppSelector(selectHazard);
  return (
    <>
      <FeatureStatusChip id="lightning" title="Lightning" />
      <FeatureStatusChip id="observation" title={STATION_TITLES[stationProduct]} />
      <FeatureStatusChip
        id="probability"
        title={`${hazard === 'severe' ? 'Severe' : HAZARD_NAMES[hazard]} probability`}
      />
    </>
  );
}
