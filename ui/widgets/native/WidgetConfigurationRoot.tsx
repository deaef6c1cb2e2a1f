import { useEffect, useState } from 'react';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Typefaces } from '@/services/typefaces';
import type { AppStore } from '@/state/store';
import { createReadOnlyStore } from '@/state/widgets/sources';

import { AppProviders } from '../../root/AppProviders';
import type { Host } from '../../root/HostContext';
import { getLocationKey, readLocationId } from './androidWidgets';
import { WidgetConfigurationScreen } from './WidgetConfigurationScreen';

interface WidgetConfigurationRootProps extends WidgetConfigurationScreenProps {
  host: Host;
  refresh: () => Promise<void>;
}

export function WidgetConfigurationRoot({
  host,
  refresh,
  widgetInfo,
  setResult,
}: WidgetConfigurationRootProps) {
  const { services } = host;
  const { widgetId } = widgetInfo;
  const [loaded, setLoaded] = useState<[AppStore, Typefaces, string] | null>(null);
  useEffect(() => {
    void Promise.all([
      createReadOnlyStore(services),
      services.loadTypefaces(),
      readLocationId(services, widgetId),
    ]).then(setLoaded);
  }, [services, widgetId]);

  async function saveLocation(locationId: string) {
    await services.storage.setItem(getLocationKey(widgetId), locationId);
    await refresh();
    setResult('ok');
  }

  if (!loaded) return null;
  const [store, typefaces, initialLocationId] = loaded;
  return (
    <SafeAreaProvider>
      <AppProviders host={{ ...host, typefaces }} store={store}>
        <WidgetConfigurationScreen
          initialLocationId={initialLocationId}
          onSave={saveLocation}
          onCancel={() => setResult('cancel')}
        />
      </AppProviders>
    </SafeAreaProvider>
  );
}
