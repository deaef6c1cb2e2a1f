import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectPickerItems } from '@/state/sites/pickerItems';
import { showSite } from '@/state/sites/showSite';
import { type RadarSite, selectFavoriteSiteIds, selectSite, toggleFavoriteSite } from '@/state/sites/slice';

import { Page } from '../primitives/Page';
import { MapListPicker } from './MapListPicker';

export function RadarPickerScreen() {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectPickerItems);
  const selectedId = useAppSelector(selectSite)?.id ?? null;
  const favoriteIds = useAppSelector(selectFavoriteSiteIds);
  const chooseSite = useCallback(
    (site: RadarSite) => {
      dispatch(showSite(site));
      router.dismissTo('/');
    },
    [dispatch],
  );
  return (
    <Page title="Radars" isScrollable={false}>
      <MapListPicker
        items={items}
        itemNoun="radars"
        selectedId={selectedId}
        favorites={{ ids: favoriteIds, onToggle: (id) => dispatch(toggleFavoriteSite(id)) }}
        onSelect={chooseSite}
      />
    </Page>
  );
}
