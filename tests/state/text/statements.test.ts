import { SECOND_MS } from '@/core/time';
import { setLayerEnabled } from '@/state/layers';
import { setSite } from '@/state/sites/slice';
import { selectStatementStatus } from '@/state/text/statements';

import { createAlert, createAlertList, FAILED_FEEDS, NOW_MS } from '../../support/alerts';
import { createFakeServices, type FakeResponse } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

async function loadStatus(response: FakeResponse, warningList = createAlertList([])) {
  jest.useFakeTimers({ now: NOW_MS });
  const services = createFakeServices({ tier: 1 });
  services.server.handlers.set('/alerts', ({ params }) =>
    params.kind === 'statement' ? response : { data: warningList },
  );
  const { store } = await startStore(services);
  store.dispatch(setSite('KTLX'));
  store.dispatch(setLayerEnabled({ id: 'statement', isEnabled: true }));
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  return selectStatementStatus(store.getState());
}

test('the status has the number of statements and their age', async () => {
  const status = await loadStatus({ data: createAlertList([createAlert({ kind: 'statement' })]) });
  expect(status).toEqual({ kind: 'ready', summary: '1 in range', validTimeMs: expect.any(Number) });
});

test('a failed request is not shown as no statements', async () => {
  expect(await loadStatus({ status: 502 })).toEqual({ kind: 'error', validTimeMs: null });
});

test('a failed feed is not shown as no statements', async () => {
  const list = createAlertList([], { feeds: FAILED_FEEDS });
  expect(await loadStatus({ data: list }, list)).toEqual({ kind: 'error', validTimeMs: null });
});
