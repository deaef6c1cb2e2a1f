import type { Storage } from 'redux-persist';

import { selectIsUnlocked } from '../entitlement';
import { persistSlice } from '../persistence';
import type { AppStore, RootState } from '../store';
import { storedPanes } from '../stored/choices';
import { type Unsubscribe, watchState } from '../subscriptions';
import { panesSlice, setPaneCount } from './slice';

export function createPaneReducers(storage: Storage) {
  return { panes: persistSlice(storage, panesSlice, { version: 1, schema: storedPanes }) };
}

/** Closes the panes when the tier is lost, so that a later purchase does not reopen them. */
export function startPaneEffects(store: AppStore): Unsubscribe {
  const selectIsLocked = (state: RootState) => !selectIsUnlocked(state, 'multiPane');
  return watchState(store, selectIsLocked, (isLocked) => {
    if (isLocked) store.dispatch(setPaneCount(1));
  });
}
