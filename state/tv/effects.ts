import { SECOND_MS } from '@/core/time';
import type { Services } from '@/services/types';

import { startAlertEffects } from '../alerts';
import { startDeviceEffects } from '../device';
import { startRadarEffects } from '../radar';
import { setPlaying } from '../radar/slice';
import { startRadarOptionEffects } from '../radarOptions';
import { startSiteEffects } from '../sites';
import { selectSite } from '../sites/slice';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { startTrackEffects } from '../tracks';
import { openMenu } from './remote';
import { setTvMode } from './slice';

export const TOOLBAR_TIMEOUT_MS = 15 * SECOND_MS;

/** Every move of the focus or the map gives the slice a new identity, which restarts the timeout. */
function startToolbarTimeout(store: AppStore): Unsubscribe {
  const selectActivity = ({ tv, radar }: RootState) => ({ tv, isPlaying: radar.isPlaying });
  return watchState(store, selectActivity, ({ tv }) => {
    if (tv.mode !== 'toolbar' || tv.menus.length > 0) return;
    const timer = setTimeout(() => store.dispatch(setTvMode('hidden')), TOOLBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  });
}

const TV_EFFECTS: ((store: AppStore, services: Services) => Unsubscribe)[] = [
  startDeviceEffects,
  startRadarEffects,
  startAlertEffects,
  startSiteEffects,
  startRadarOptionEffects,
  startTrackEffects,
  startToolbarTimeout,
];

/** The TV's counterpart of `startEffects`. It starts the loop, and asks for a radar on the first launch. */
export function startTvEffects(store: AppStore, services: Services): Unsubscribe {
  store.dispatch(setPlaying(true));
  if (!selectSite(store.getState())) store.dispatch(openMenu({ name: 'sites' }));
  return combineSubscriptions(...TV_EFFECTS.map((startEffect) => startEffect(store, services)));
}
