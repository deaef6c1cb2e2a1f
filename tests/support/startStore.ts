import { api } from '@/state/api';
import { startEffects } from '@/state/effects';
import { createStore } from '@/state/store';

import { createFakeServices } from './fakeServices';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** The real store with all its effects running on fake services. Use it with fake timers. */
export async function startStore(services = createFakeServices()) {
  const store = await createStore(services);
  const stopEffects = startEffects(store, services);
  const stop = () => {
    stopEffects();
    store.dispatch(api.util.resetApiState());
  };
  stopFunctions.push(stop);
  await jest.advanceTimersByTimeAsync(0);
  return { store, services, stop };
}
