import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { getRegionName } from '@/core/sites/regionNames';
import { getQueryFailure } from '@/state/api';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { type SoundingStation, useListSoundingStationsQuery } from '@/state/sounding/endpoints';
import { selectStationId, selectStations, updateSoundingState } from '@/state/sounding/slice';

import { Page } from '../primitives/Page';
import { StateView } from '../primitives/StateView';
import { MapListPicker } from '../sites/MapListPicker';
import { FailureView } from './SoundingStates';

function describeStation({ state, country, lastLaunchDate }: SoundingStation): string {
  const region = getRegionName({ state, country: country ?? '' });
  return lastLaunchDate ? `${region} · Closed in ${lastLaunchDate.slice(0, 4)}` : region;
}

const selectPickerItems = createSelector(selectStations, (stations) =>
  stations.map((station) => ({
    ...station,
    description: describeStation(station),
    keywords: station.state ?? '',
    isMinor: station.lastLaunchDate !== null,
  })),
);

export function StationPickerScreen() {
  const dispatch = useAppDispatch();
  const { error, isFetching, refetch } = useListSoundingStationsQuery();
  const failure = getQueryFailure(error);
  const items = useAppSelector(selectPickerItems);
  const selectedId = useAppSelector(selectStationId);
  const chooseStation = useCallback(
    (station: SoundingStation) => {
      dispatch(updateSoundingState({ chosenStationId: station.id }));
      router.dismissTo('/sounding');
    },
    [dispatch],
  );
  return (
    <Page title="Sounding stations" isScrollable={items.length === 0}>
      {items.length > 0 ? (
        <MapListPicker items={items} itemNoun="stations" selectedId={selectedId} onSelect={chooseStation} />
      ) : failure && !isFetching ? (
        <FailureView failure={failure} onRetry={refetch} subject="the stations" />
      ) : (
        <StateView title="Loading the stations" />
      )}
    </Page>
  );
}
