import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { useAppSelector } from '@/state/hooks';
import type { AppStore } from '@/state/store';
import { ColorSchemeContext } from '@/theme/ThemeContext';

import { HostContext, type LoadedHost } from './HostContext';

function AppearanceProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ColorSchemeContext>
  );
}

export interface AppProvidersProps {
  host: LoadedHost;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ host, store, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <HostContext value={host}>
        <Provider store={store}>
          <AppearanceProvider>{children}</AppearanceProvider>
        </Provider>
      </HostContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
