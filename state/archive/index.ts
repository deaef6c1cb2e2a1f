import type { Services } from '@/services/types';

import { selectIsUnlocked } from '../entitlement';
import { PANE_INDICES } from '../panes/slice';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { closeArchive } from './actions';
import { startAlertHistory } from './alerts';
import { startWindowLoading } from './loading';
import { archiveSlice } from './slice';

export function createArchiveReducers(_storage: unknown) {
  return { archive: archiveSlice.reducer };
}

const selectIsLocked = (state: RootState) => !selectIsUnlocked(state, 'archive');

export function startArchiveEffects(store: AppStore, { api }: Services): Unsubscribe {
  return combineSubscriptions(
    ...PANE_INDICES.map((paneIndex) => startWindowLoading(store, api, paneIndex)),
    startAlertHistory(store),
    watchState(store, selectIsLocked, (isLocked) => (isLocked ? store.dispatch(closeArchive()) : undefined)),
  );
}
