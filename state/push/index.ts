import type { Services } from '@/services/types';

import { selectIsConnected, selectIsForeground } from '../device';
import { selectIsUnlocked } from '../entitlement';
import type { AppStore, RootState } from '../store';
import { type Unsubscribe, watchState } from '../subscriptions';
import { PushConnection } from './PushConnection';

const selectCanConnect = (state: RootState) =>
  selectIsUnlocked(state, 'push') && selectIsForeground(state) && selectIsConnected(state);

export function startPushEffects(store: AppStore, services: Services): Unsubscribe {
  return watchState(store, selectCanConnect, (canConnect) => {
    if (!canConnect) return;
    const connection = new PushConnection(store, services);
    void connection.connect();
    return () => connection.stop();
  });
}
