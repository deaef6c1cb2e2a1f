import { type ReactNode, useEffect, useState } from 'react';

import type { Services } from '@/services/types';
import { type AppStore, createStore } from '@/state/store';
import { combineSubscriptions, type Unsubscribe } from '@/state/subscriptions';

import { startFrameCache } from '../radar/FrameCache';
import { AppProviders, type AppProvidersProps } from './AppProviders';
import type { Host } from './HostContext';

interface StoreRootProps {
  host: Host;
  startEffects: (store: AppStore, services: Services) => Unsubscribe;
  children: ReactNode;
}

/** Renders nothing, so that the splash screen stays, until the persisted state and the fonts have loaded. */
export function StoreRoot({ host, startEffects, children }: StoreRootProps) {
  const [providerProps, setProviderProps] = useState<Omit<AppProvidersProps, 'children'> | null>(null);
  useEffect(() => {
    const storeLoaded = createStore(host.services);
    // Requests start before the first render, so that the network and the layout work in parallel.
    const effectsStarted = storeLoaded.then((store) =>
      combineSubscriptions(startEffects(store, host.services), startFrameCache(store, host.services)),
    );
    void Promise.all([storeLoaded, host.services.loadTypefaces()]).then(([store, typefaces]) =>
      setProviderProps({ store, host: { ...host, typefaces } }),
    );
    return () => void effectsStarted.then((stopEffects) => stopEffects());
  }, [host, startEffects]);
  return providerProps && <AppProviders {...providerProps}>{children}</AppProviders>;
}
