import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { SECOND_MS } from '@/core/time';
import type { Services } from '@/services/types';

import { api } from './api';
import type { AppStore, RootState } from './store';
import { combineSubscriptions, type Unsubscribe, watchState } from './subscriptions';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { nowMs: 0 },
  reducers: {
    setTime(state, action: PayloadAction<number>) {
      state.nowMs = action.payload;
    },
  },
});

export const { setTime } = deviceSlice.actions;

/** Epoch milliseconds; advances every 5 s in the foreground. */
export const selectNow = (state: RootState): number => state.device.nowMs;
export const selectIsForeground = (state: RootState): boolean => state.api.config.focused;
export const selectIsConnected = (state: RootState): boolean => state.api.config.online;

export function startDeviceEffects(store: AppStore, services: Services): Unsubscribe {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;
  const updateTime = () => store.dispatch(setTime(services.getTime()));
  return combineSubscriptions(
    services.foreground.subscribe((isForeground) => {
      if (isForeground !== selectIsForeground(store.getState()))
        store.dispatch(isForeground ? onFocus() : onFocusLost());
    }),
    services.connectivity.subscribe((isConnected) => {
      if (isConnected === selectIsConnected(store.getState())) return;
      store.dispatch(isConnected ? onOnline() : onOffline());
      // This refetches every query. `refetchOnReconnect` would do so in the background too.
      if (isConnected && selectIsForeground(store.getState())) store.dispatch(onFocus());
    }),
    watchState(store, selectIsForeground, (isForeground) => {
      if (!isForeground) return;
      updateTime();
      const timer = setInterval(updateTime, CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    }),
  );
}
