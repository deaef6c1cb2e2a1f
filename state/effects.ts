import type { Services } from '@/services/types';

import { startAlertEffects } from './alerts';
import { startDeviceEffects } from './device';
import { startEntitlementEffects } from './entitlement';
import { startFeatureEffects } from './features';
import { startGridEffects } from './grids';
import { startLocationEffects } from './location';
import { startRadarEffects } from './radar';
import { startSiteEffects } from './sites';
import type { AppStore } from './store';
import { combineSubscriptions, type Unsubscribe } from './subscriptions';
import { startRadarOptionEffects } from './radarOptions';
import { startArchiveEffects } from './archive';
import { startPaneEffects } from './panes';
import { startTextEffects } from './text';
import { startAccountEffects } from './account';
import { startReportEffects } from './reports';
import { startPushEffects } from './push';
import { startTrackEffects } from './tracks';

const EFFECTS: ((store: AppStore, services: Services) => Unsubscribe)[] = [
  startDeviceEffects,
  startEntitlementEffects,
  startRadarEffects,
  startAlertEffects,
  startLocationEffects,
  startSiteEffects,
  startGridEffects,
  startFeatureEffects,
  startRadarOptionEffects,
  startTrackEffects,
  startArchiveEffects,
  startPaneEffects,
  startTextEffects,
  startAccountEffects,
  startReportEffects,
  startPushEffects,
];

/** Starts every timer, poll and device subscription. */
export function startEffects(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions(...EFFECTS.map((startEffect) => startEffect(store, services)));
}
