import type { Storage } from 'redux-persist';

import { MINUTE_MS } from '@/core/time';

import { persistSlice } from '../persistence';
import type { AppStore } from '../store';
import { storedTextOptions } from '../stored/choices';
import { combineSubscriptions, pollQuery, type Unsubscribe } from '../subscriptions';
import { discussionQuery } from './discussions';
import { textApi } from './endpoints';
import { textOptionsSlice } from './options';
import { selectOutlookQuery } from './outlooks';
import { stormReportQuery } from './stormReports';

const OUTLOOK_POLL_INTERVAL_MS = 2 * MINUTE_MS;

export function createTextReducers(storage: Storage) {
  return {
    textOptions: persistSlice(storage, textOptionsSlice, { version: 1, schema: storedTextOptions }),
  };
}

export function startTextEffects(store: AppStore): Unsubscribe {
  return combineSubscriptions(
    pollQuery(store, textApi.endpoints.listOutlooks, selectOutlookQuery, OUTLOOK_POLL_INTERVAL_MS),
    discussionQuery.startPolling(store),
    stormReportQuery.startPolling(store),
  );
}
