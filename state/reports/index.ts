import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import { startSharingEffects } from '../linkedAccounts/sharing';
import { sharingSlice } from '../linkedAccounts/sharingSlice';
import { linkedAccountsSlice } from '../linkedAccounts/slice';
import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import { storedLinkedAccounts, storedReports, storedSharing } from '../stored/userData';
import { combineSubscriptions, type Unsubscribe } from '../subscriptions';
import { startMenuRefresh } from './menu';
import { startReportQueue } from './queue';
import { reportsSlice } from './slice';

export function createReportReducers(storage: Storage) {
  return {
    linkedAccounts: persistSlice(storage, linkedAccountsSlice, { version: 1, schema: storedLinkedAccounts }),
    sharing: persistSlice(storage, sharingSlice, { version: 1, schema: storedSharing }),
    reports: persistSlice(storage, reportsSlice, { version: 1, schema: storedReports }),
  };
}

export function startReportEffects(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions(
    startReportQueue(store, services),
    startMenuRefresh(store),
    startSharingEffects(store, services),
  );
}
