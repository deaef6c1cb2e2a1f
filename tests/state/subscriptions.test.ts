import { api } from '@/state/api';
import { selectUnits, updateSettings } from '@/state/settings';
import { pollQuery, watchState } from '@/state/subscriptions';

import { createFakeServices } from '../support/fakeServices';
import { startStore } from '../support/startStore';

jest.useFakeTimers();

const { getProbe } = api.injectEndpoints({
  endpoints: (build) => ({
    getProbe: build.query<unknown, string>({ query: (units) => ({ url: '/probe', params: { units } }) }),
  }),
}).endpoints;

async function startPolling(status = 200) {
  const services = createFakeServices();
  services.server.handlers.set('/probe', () => ({ status, data: {} }));
  const { store } = await startStore(services);
  pollQuery(store, getProbe, selectUnits);
  await jest.advanceTimersByTimeAsync(1000);
  return { store, services, getRequestCount: () => services.server.getRequests('/probe').length };
}

test('a query is polled every 60 s', async () => {
  const { getRequestCount } = await startPolling();
  await jest.advanceTimersByTimeAsync(121_000);
  expect(getRequestCount()).toBe(3);
});

test('a failing query is retried every 10 s', async () => {
  const { getRequestCount } = await startPolling(503);
  await jest.advanceTimersByTimeAsync(21_000);
  expect(getRequestCount()).toBe(3);
});

test('no request is sent in the background', async () => {
  const { services, getRequestCount } = await startPolling();
  services.foreground.emit(false);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(getRequestCount()).toBe(1);
});

test.each(['foreground', 'connectivity'] as const)(
  'a query is sent again when %s returns',
  async (signal) => {
    const { services, getRequestCount } = await startPolling();
    services[signal].emit(false);
    services[signal].emit(true);
    await jest.advanceTimersByTimeAsync(1000);
    expect(getRequestCount()).toBe(2);
  },
);

test('polling of the previous argument stops when the argument changes', async () => {
  const { store, services } = await startPolling();
  store.dispatch(updateSettings({ units: 'metric' }));
  await jest.advanceTimersByTimeAsync(61_000);
  const requestedUnits = services.server.getRequests('/probe').map((request) => request.params.units);
  expect(requestedUnits).toEqual(['imperial', 'metric', 'metric']);
});

test('an effect that changes its own input is cleaned up before it runs again', async () => {
  const { store } = await startStore();
  const events: string[] = [];
  watchState(store, selectUnits, (units) => {
    store.dispatch(updateSettings({ units: 'metric' }));
    events.push(`start ${units}`);
    return () => events.push(`stop ${units}`);
  });
  expect(events).toEqual(['start imperial', 'stop imperial', 'start metric']);
});
