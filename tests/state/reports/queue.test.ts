import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { signInToSpotterNetwork, signOut } from '@/state/linkedAccounts/signIn';
import { selectLinkedAccount } from '@/state/linkedAccounts/slice';
import { queueReport } from '@/state/reports/saving';
import { deleteReport, selectCrowdMenu, selectReports } from '@/state/reports/slice';

import {
  createCrowdDraft,
  createReportServices,
  createSpotterDraft,
  CREDENTIALS,
  CROWD_MENU,
  SPOTTER_TOKEN,
} from '../../support/reports';
import { startStore } from '../../support/startStore';

beforeEach(() => jest.useFakeTimers());

const advanceTime = (durationMs = 2 * SECOND_MS) => jest.advanceTimersByTimeAsync(durationMs);

async function startQueue(services = createReportServices()) {
  const { store, stop } = await startStore(services);
  await store.dispatch(signInToSpotterNetwork(CREDENTIALS));
  return {
    store,
    stop,
    services,
    handlers: services.server.handlers,
    getPosts: () => services.server.getRequests('/reports'),
    getReport: () => selectReports(store.getState())[0]!,
  };
}

test('a report is sent only once the destination has accepted it', async () => {
  const { store, services, getReport } = await startQueue();
  services.backend.outcome = { status: 'queued', failure: null };
  await store.dispatch(queueReport(createCrowdDraft()));
  await advanceTime();
  expect(getReport().stage).toBe('forwarding');
  services.backend.outcome = { status: 'sent', failure: null };
  await advanceTime();
  expect(getReport().stage).toBe('sent');
});

test('a report is in storage before its first request', async () => {
  const { store, services, getReport, getPosts } = await startQueue();
  await store.dispatch(queueReport(createCrowdDraft()));
  expect(services.storage.records.get('persist:reports')).toContain(getReport().id);
  expect(getPosts()).toEqual([]);
});

test('a report that cannot be stored is refused and not sent', async () => {
  const { store, services, getPosts } = await startQueue();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services.storage.setItem = () => Promise.reject(new Error('disk full'));
  expect(await store.dispatch(queueReport(createCrowdDraft()))).toBe(false);
  await advanceTime();
  expect(getPosts()).toEqual([]);
});

test('only a spotter report carries the token', async () => {
  const { store, getPosts } = await startQueue();
  for (const draft of [createSpotterDraft(), createCrowdDraft()]) {
    await store.dispatch(queueReport(draft));
    await advanceTime();
  }
  expect(getPosts().map(({ headers }) => headers.Authorization)).toEqual([
    `Bearer ${SPOTTER_TOKEN}`,
    undefined,
  ]);
});

describe('offline', () => {
  async function queueOffline(createDraft = createCrowdDraft) {
    const queue = await startQueue();
    queue.services.connectivity.emit(false);
    await queue.store.dispatch(queueReport(createDraft()));
    return queue;
  }

  test('a report uses no attempt', async () => {
    const { getPosts, getReport } = await queueOffline();
    await advanceTime(10 * MINUTE_MS);
    expect([getPosts(), getReport().attemptCount]).toEqual([[], 0]);
  });

  test('a report is sent after a restart', async () => {
    const { services, stop } = await queueOffline();
    stop();
    const { getReport } = await startQueue(services);
    await advanceTime();
    expect(getReport().stage).toBe('sent');
  });

  test('a spotter report fails after 20 minutes and is never sent', async () => {
    const { services, getPosts, getReport } = await queueOffline(createSpotterDraft);
    await advanceTime(21 * MINUTE_MS);
    expect(getReport()).toMatchObject({ stage: 'failed', failure: 'too_old' });
    services.connectivity.emit(true);
    await advanceTime();
    expect(getPosts()).toEqual([]);
  });

  test('a deleted report is never sent', async () => {
    const { store, services, getPosts, getReport } = await queueOffline();
    store.dispatch(deleteReport(getReport().id));
    services.connectivity.emit(true);
    await advanceTime();
    expect(getPosts()).toEqual([]);
  });

  test('a sign-out fails a queued spotter report', async () => {
    const { store, services, getReport } = await queueOffline(createSpotterDraft);
    await store.dispatch(signOut('spotter'));
    services.connectivity.emit(true);
    await advanceTime();
    expect(getReport()).toMatchObject({ stage: 'failed', failure: 'token_revoked' });
  });

  test('a request that is cut by the loss of the connection is not counted', async () => {
    const { store, services, handlers, getReport } = await startQueue();
    handlers.set('/reports', () => {
      services.connectivity.emit(false);
      throw new Error('connection lost');
    });
    await store.dispatch(queueReport(createCrowdDraft()));
    await advanceTime();
    expect(getReport()).toMatchObject({ stage: 'waiting', attemptCount: 0 });
  });
});

describe('with a server that does not answer', () => {
  async function exhaustAttempts() {
    const queue = await startQueue();
    const startMs = Date.now();
    const attemptTimesS: number[] = [];
    queue.handlers.set('/reports', () => {
      attemptTimesS.push(Math.round((Date.now() - startMs) / SECOND_MS));
      throw new Error('timeout');
    });
    await queue.store.dispatch(queueReport(createCrowdDraft()));
    // The background stops the polls of the other features, which would slow the test.
    queue.services.foreground.emit(false);
    await advanceTime(25 * MINUTE_MS);
    return { ...queue, attemptTimesS };
  }

  test('a report gets five attempts with exponential backoff', async () => {
    expect((await exhaustAttempts()).attemptTimesS).toEqual([0, 10, 40, 130, 400]);
  });

  test('every attempt has the same id', async () => {
    const { getPosts, getReport } = await exhaustAttempts();
    expect(new Set(getPosts().map(({ data }) => JSON.parse(data).id))).toEqual(new Set([getReport().id]));
  });

  test.each([
    [{ data: { status: 'sent', failure: null } }, { stage: 'sent', failure: null }],
    [
      { status: 404, data: { code: 'not_found' } },
      { stage: 'failed', failure: 'server_unreachable' },
    ],
    [{ status: 404, data: '<html>' }, { stage: 'unconfirmed' }],
  ])('the later receipt %j gives %j', async (response, expected) => {
    const { handlers, getReport } = await exhaustAttempts();
    handlers.set(`/reports/${getReport().id}`, () => response);
    await advanceTime(MINUTE_MS);
    expect(getReport()).toMatchObject(expected);
  });
});

test('an invalid report is not retried', async () => {
  const { store, handlers, getPosts, getReport } = await startQueue();
  handlers.set('/reports', () => ({ status: 422, data: { code: 'invalid_parameter' } }));
  await store.dispatch(queueReport(createCrowdDraft()));
  await advanceTime(MINUTE_MS);
  expect([getReport().failure, getPosts().length]).toEqual(['rejected', 1]);
});

test.each([
  ['token_revoked', 'revoked'],
  ['reporting_not_permitted', 'restricted'],
  ['may_have_been_received', 'active'],
] as const)('the failure %s leaves the account %s', async (failure, expectedStatus) => {
  const { store, services } = await startQueue();
  services.backend.outcome = { status: 'failed', failure };
  await store.dispatch(queueReport(createSpotterDraft()));
  await advanceTime();
  expect(selectLinkedAccount(store.getState(), 'spotter')?.status).toBe(expectedStatus);
});

test.each([
  [MINUTE_MS, 1],
  [DAY_MS, 2],
])('after %d ms, a restart has the stored menu and %d requests for it', async (elapsedMs, expectedCount) => {
  const { services, stop, handlers } = await startQueue();
  await advanceTime();
  stop();
  handlers.delete('/reports/menu');
  jest.setSystemTime(Date.now() + elapsedMs);
  const { store } = await startQueue(services);
  expect(selectCrowdMenu(store.getState())).toMatchObject(CROWD_MENU);
  expect(services.server.getRequests('/reports/menu')).toHaveLength(expectedCount);
});
