import { router } from 'expo-router';
import { useCallback } from 'react';

import { formatTime } from '@/core/time';
import { setDraftSite } from '@/state/archive/slice';
import { selectNow } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { getPickerItems } from '@/state/sites/pickerItems';
import { type RadarSite, selectSite, selectSitesAt } from '@/state/sites/slice';

import { Page } from '../primitives/Page';
import { MapListPicker } from '../sites/MapListPicker';

/** The radars that were in service at `timeMs`, or today without it. */
export function ArchiveSitePage({ timeMs }: { timeMs: number | null }) {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => getPickerItems(selectSitesAt(state, timeMs ?? selectNow(state))));
  const selectedId = useAppSelector((state) => state.archive.draftSiteId ?? selectSite(state)?.id ?? null);
  const date = useAppSelector((state) =>
    formatTime(timeMs ?? selectNow(state), selectTimeDisplay(state), 'date'),
  );
  const chooseSite = useCallback(
    (site: RadarSite) => {
      dispatch(setDraftSite(site.id));
      router.dismissTo('/archive');
    },
    [dispatch],
  );
  return (
    <Page title="Radars" subtitle={`For ${date}`} isScrollable={false}>
      <MapListPicker items={items} itemNoun="radars" selectedId={selectedId} onSelect={chooseSite} />
    </Page>
  );
}
