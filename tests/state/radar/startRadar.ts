import { startFrameLoading } from '@/state/radar/frameLoading';
import { setSite } from '@/state/sites/slice';
import { FrameCache } from '@/ui/radar/FrameCache';

import { createFakeRadar } from '../../support/fakeRadar';
import { createFakeServices, type FakeHandler, type FakeServices } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

const stopFunctions: (() => void)[] = [];

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-05-20T21:00:00Z') }));
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function createRadarServices(options?: Parameters<typeof createFakeServices>[0]) {
  const services = createFakeServices(options);
  return { services, server: services.server, radar: createFakeRadar(services.server) };
}

/** Starts the store and loads frames as the radar layer does. KTLX is selected unless a site was restored. */
export async function startRadar(services: FakeServices, frames = new FrameCache()) {
  const { store, stop: stopStore } = await startStore(services);
  const stopLoading = startFrameLoading(store, services, frames);
  stopFunctions.push(stopLoading);
  if (!store.getState().sites.selectedId) store.dispatch(setSite('KTLX'));
  await advanceTime();
  const stop = async () => {
    await advanceTime(100);
    stopLoading();
    stopStore();
  };
  return { store, stop };
}

export function delayResponses(
  server: FakeServices['server'],
  path: string,
  getDelayMs: (params: any) => number,
) {
  const handler = server.handlers.get(path)!;
  const delayedHandler: FakeHandler = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, getDelayMs(request.params)));
    return handler(request);
  };
  server.handlers.set(path, delayedHandler);
}

/** Drops every request until the result is called. */
export function disconnectServer({ handlers }: FakeServices['server']) {
  const savedHandlers = new Map(handlers);
  handlers.clear();
  return () => savedHandlers.forEach((handler, path) => handlers.set(path, handler));
}
