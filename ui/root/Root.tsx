import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { startEffects } from '@/state/effects';
import { createStore } from '@/state/store';
import { combineSubscriptions } from '@/state/subscriptions';

import { startFrameCache } from '../radar/FrameCache';
import { WidgetUpdates } from '../widgets/WidgetUpdates';
import { AppProviders, type AppProvidersProps } from './AppProviders';
import type { Host } from './HostContext';

const routes = require.context('../../app', true, /\.tsx$/);

/** The splash screen stays until the persisted state and the fonts have loaded. */
export function Root({ host }: { host: Host }) {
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
  }, [host]);
  return (
    providerProps && (
      <AppProviders {...providerProps}>
        <WidgetUpdates />
        <ExpoRoot context={routes} />
      </AppProviders>
    )
  );
}
