import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { createStore } from '@/state/store';

import { AppProviders, type AppProvidersProps } from './AppProviders';
import type { Host } from './HostContext';

const routes = require.context('../../app', true, /\.tsx$/);

/** The splash screen stays until the persisted state and the fonts have loaded. */
export function Root({ host }: { host: Host }) {
  const [providerProps, setProviderProps] = useState<Omit<AppProvidersProps, 'children'> | null>(null);
  useEffect(() => {
    void Promise.all([createStore(host.services), host.services.loadTypefaces()]).then(([store, typefaces]) =>
      setProviderProps({ store, host: { ...host, typefaces } }),
    );
  }, [host]);
  return (
    providerProps && (
      <AppProviders {...providerProps}>
        <ExpoRoot context={routes} />
      </AppProviders>
    )
  );
}
