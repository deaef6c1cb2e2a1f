import { useRootNavigationState } from 'expo-router';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { useEffect, useState } from 'react';

import type { RadarLink } from '@/core/archive/links';
import { getRequiredTier } from '@/core/billing/entitlement';
import { openRadarLink } from '@/state/archive/actions';
import { resolveRadarLink } from '@/state/archive/links';
import { selectIsUnlocked } from '@/state/entitlement';
import { useAppDispatch, useAppSelector, useAppStore } from '@/state/hooks';
import type { RadarSite } from '@/state/sites/slice';

import { Page } from '../primitives/Page';
import { returnToMap } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';
import { FeatureGate } from '../store/FeatureGate';
import { openStore } from '../store/useStoreRedirect';

/** A locked link stays under Store, so that it opens once the tier has been bought. */
function LinkOpener({ site, link }: { site: RadarSite; link: RadarLink }) {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector((state) => link.timeMs !== null && !selectIsUnlocked(state, 'archive'));
  // On a cold start this page mounts before the navigator accepts actions.
  const isNavigatorReady = useRootNavigationState()?.key !== undefined;
  useEffect(() => {
    if (!isNavigatorReady) return;
    if (isLocked) return openStore(getRequiredTier('archive'));
    dispatch(openRadarLink(site, link));
    returnToMap();
  }, [dispatch, site, link, isLocked, isNavigatorReady]);
  const progress = <StateView title="Opening the link" />;
  return isLocked ? <FeatureGate feature="archive">{progress}</FeatureGate> : progress;
}

export function RadarLinkPage({ parameters }: { parameters: unknown }) {
  const store = useAppStore();
  const [target] = useState(() => resolveRadarLink(store.getState(), parameters));
  return (
    <Page title="Radar link">
      {'refusal' in target ? (
        <StateView
          icon={LinkBreakIcon}
          {...target.refusal}
          action={{ label: 'Open the map', onPress: returnToMap }}
        />
      ) : (
        <LinkOpener {...target} />
      )}
    </Page>
  );
}
