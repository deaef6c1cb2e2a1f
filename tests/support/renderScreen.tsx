import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DatePicker } from '@/ui/primitives/DatePicker';
import { AppProviders } from '@/ui/root/AppProviders';

import { createFakeServices } from './fakeServices';
import { startStore } from './startStore';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Advances the fake timers and applies the renders that they cause. */
export const advanceTime = (durationMs = 100) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders one screen on the real store with fake timers. */
export async function renderScreen(screen: ReactElement, services = createFakeServices()) {
  jest.useFakeTimers();
  const { store } = await startStore(services);
  const host = { services, DatePicker, typefaces: await services.loadTypefaces() };
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <AppProviders host={host} store={store}>
        {screen}
      </AppProviders>
    </SafeAreaProvider>,
  );
  await advanceTime();
  return { store, services };
}
