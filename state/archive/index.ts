import type { Storage } from 'redux-persist';

import type { Services } from '@/services/types';

import type { AppStore } from '../store';
import type { Unsubscribe } from '../subscriptions';
import { archiveSlice } from './slice';

export function createArchiveReducers(_storage: Storage) {
  return { archive: archiveSlice.reducer };
}

export function startArchiveEffects(_store: AppStore, _services: Services): Unsubscribe {
  return () => {};
}
