import type { SubscriptionOptions } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { isTransientFailure } from '@/services/api/failure';

import { getQueryFailure } from './api';
import type { AppStore, RootState } from './store';

export type Unsubscribe = () => void;

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/**
 * Runs `effect` now and whenever the selected value changes by shallow comparison.
 * The function that an effect returns runs before the next effect and on unsubscription.
 */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let applied: { value: Value } | undefined;
  let cleanUp: Unsubscribe | void;
  let isApplying = false;

  function applyChange() {
    // An effect that dispatches re-enters here; the loop below picks up that change afterwards.
    if (isApplying) return;
    isApplying = true;
    try {
      for (;;) {
        const value = selectValue(store.getState());
        if (applied && shallowEqual(applied.value, value)) return;
        applied = { value };
        cleanUp?.();
        cleanUp = effect(value);
      }
    } finally {
      isApplying = false;
    }
  }

  const unsubscribe = store.subscribe(applyChange);
  applyChange();
  return combineSubscriptions(unsubscribe, () => cleanUp?.());
}

interface QuerySubscription {
  refetch(): void;
  unsubscribe(): void;
  updateSubscriptionOptions(options: SubscriptionOptions): void;
}

interface QueryEndpoint<Argument> {
  initiate(
    argument: Argument,
    options: { forceRefetch: number },
  ): (dispatch: AppStore['dispatch'], getState: () => RootState, extra: unknown) => QuerySubscription;
  select(
    argument: Argument,
  ): (state: RootState) => { isLoading: boolean; error?: Parameters<typeof getQueryFailure>[0] };
}

/**
 * Keeps a query fresh outside React while `selectArgument` returns a flat argument; null stops it.
 * It polls only in the foreground, refetches on return and on reconnection, and retries failures sooner.
 * While `selectRevision` returns a pushed revision, a change of that value replaces the interval.
 */
export function pollQuery<Argument>(
  store: AppStore,
  endpoint: QueryEndpoint<Argument>,
  selectArgument: (state: RootState) => NoInfer<Argument> | null,
  intervalMs = MINUTE_MS,
  selectRevision: (state: RootState) => string | null = () => null,
): Unsubscribe {
  // A new argument starts a request, so it waits for the foreground.
  let foregroundArgument: Argument | null = null;
  const selectForegroundArgument = (state: RootState) => {
    if (state.api.config.focused) foregroundArgument = selectArgument(state);
    return foregroundArgument;
  };
  return watchState(store, selectForegroundArgument, (argument) => {
    if (argument === null) return;
    const subscription = store.dispatch(
      endpoint.initiate(argument, { forceRefetch: intervalMs / SECOND_MS }),
    );
    const selectResult = endpoint.select(argument);
    const selectIntervalMs = (state: RootState) => {
      if (!state.api.config.focused) return 0;
      const failure = getQueryFailure(selectResult(state).error);
      if (isTransientFailure(failure)) return Math.min(RETRY_INTERVAL_MS, intervalMs);
      return !failure && selectRevision(state) !== null ? 0 : intervalMs;
    };
    const stopWatchingInterval = watchState(store, selectIntervalMs, (pollingInterval) =>
      subscription.updateSubscriptionOptions({ pollingInterval }),
    );
    let fetchedRevision = selectRevision(store.getState());
    // RTK Query ignores a refetch during a request, whose response may predate the revision.
    const selectDueRevision = (state: RootState) =>
      selectResult(state).isLoading || !state.api.config.focused ? fetchedRevision : selectRevision(state);
    const stopWatchingRevision = watchState(store, selectDueRevision, (revision) => {
      if (revision === fetchedRevision) return;
      fetchedRevision = revision;
      subscription.refetch();
    });
    return combineSubscriptions(stopWatchingInterval, stopWatchingRevision, () => subscription.unsubscribe());
  });
}
