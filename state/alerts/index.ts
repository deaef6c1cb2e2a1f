import type { Storage } from 'redux-persist';

import { MINUTE_MS, SECOND_MS } from '@/core/time';
import type { Services } from '@/services/types';

import { selectIsForeground } from '../device';
import { persistSlice } from '../persistence';
import { selectAlertRevision, selectStatementRevision } from '../push/slice';
import type { AppStore, RootState } from '../store';
import { storedAlertBanners, storedAlertHealth, storedAlertList } from '../stored/alerts';
import { createChunkedStorage } from '../stored/chunkedStorage';
import { combineSubscriptions, pollQuery, type Unsubscribe, watchState } from '../subscriptions';
import { alertBannerSlice, announceWarnings } from './bannerSlice';
import { alertsEndpoint } from './endpoint';
import { alertHealthSlice } from './healthSlice';
import { alertListSlice } from './listSlice';
import { selectAlertBbox } from './bbox';
import { isWarning, selectAlertsOverUser } from './selectors';
import { selectStatementBbox, statementsEndpoint } from './statements';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function createAlertReducers(storage: Storage) {
  return {
    alertList: persistSlice(createChunkedStorage(storage), alertListSlice, {
      version: 1,
      schema: storedAlertList,
    }),
    alertHealth: persistSlice(storage, alertHealthSlice, { version: 1, schema: storedAlertHealth }),
    alertBanners: persistSlice(storage, alertBannerSlice, { version: 1, schema: storedAlertBanners }),
  };
}

export function startAlertEffects(store: AppStore, services: Services): Unsubscribe {
  // A banner counts as shown once it is announced, so none is announced in the background.
  const selectAnnounceable = (state: RootState) =>
    selectIsForeground(state) ? selectAlertsOverUser(state) : null;
  return combineSubscriptions(
    pollQuery(
      store,
      alertsEndpoint,
      (state) => ({ bbox: selectAlertBbox(state) }),
      POLL_INTERVAL_MS,
      selectAlertRevision,
    ),
    pollQuery(store, statementsEndpoint, selectStatementBbox, MINUTE_MS, selectStatementRevision),
    watchState(store, selectAnnounceable, (alerts) => {
      const warnings = alerts?.filter(isWarning) ?? [];
      if (warnings.length > 0) store.dispatch(announceWarnings({ warnings, nowMs: services.getTime() }));
    }),
  );
}
