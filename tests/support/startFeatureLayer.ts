import type { Tier } from '@/core/billing/entitlement';
import type { FeatureLayerId } from '@/state/features/windowQuery';
import { setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';

import { createFakeServices, type FakeResponse } from './fakeServices';
import { NOW_MS, VIEWPORT } from './featureResponses';
import { startStore } from './startStore';

export const getLayerPath = (id: FeatureLayerId) => (id === 'lightning' ? '/lightning' : `/layer/${id}`);

/** Switches a layer on over Oklahoma. A null response is a network failure. Use it with fake timers. */
export async function startFeatureLayer(id: FeatureLayerId, response: FakeResponse | null, tier: Tier = 2) {
  jest.setSystemTime(NOW_MS);
  const services = createFakeServices({ tier });
  const path = getLayerPath(id);
  const setResponse = (next: FakeResponse | null) =>
    next ? services.server.handlers.set(path, () => next) : services.server.handlers.delete(path);
  setResponse(response);
  const { store } = await startStore(services);
  store.dispatch(setViewport(VIEWPORT));
  store.dispatch(setLayerEnabled({ id, isEnabled: true }));
  await jest.advanceTimersByTimeAsync(500);
  const getParams = () => services.server.getRequests(path).map((request) => request.params);
  return { store, services, setResponse, getParams };
}
