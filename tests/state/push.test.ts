import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { selectNewestScan } from '@/state/radar/selectors';
import { setSite } from '@/state/sites/slice';

import { advanceTime, createRadarServices, startRadar } from './radar/startRadar';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

async function startPush() {
  const { services, server, radar } = createRadarServices({ tier: 2 });
  server.handlers.set('/alerts', () => ({ data: { version: 1, alerts: [], unchangedIds: [], feeds: [] } }));
  const newestTime = radar.publishLoop(2).at(-1)!.scanTime;
  const { store } = await startRadar(services);
  const { sockets } = services.push;
  async function sendStatus(scanTime: string | null = newestTime, alerts = 'first') {
    const socket = sockets.at(-1)!;
    if (socket.subscriptions.length === 0) socket.onOpen();
    const [loopKey] = Object.keys(socket.subscriptions.at(-1)!.loops);
    socket.onStatus({ revisions: { alerts, statements: '' }, scanTimes: { [loopKey!]: scanTime } });
    await advanceTime(0);
  }
  async function sendHeartbeats(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += HEARTBEAT_INTERVAL_MS) {
      await advanceTime(HEARTBEAT_INTERVAL_MS);
      await sendStatus();
    }
  }
  await sendStatus();
  server.requests.length = 0;
  return { store, services, server, radar, sockets, sendStatus, sendHeartbeats };
}

describe('push', () => {
  test('tier 1 opens no socket', async () => {
    const { services } = createRadarServices({ tier: 1 });
    await startRadar(services);
    expect(services.push.sockets).toEqual([]);
  });

  test('the subscription names the token and the selected site', async () => {
    const { store, sockets } = await startPush();
    store.dispatch(setSite('KINX'));
    const { token, loops } = sockets[0]!.subscriptions.at(-1)!;
    expect([token, Object.values(loops).map(({ site }) => site)]).toEqual(['tier-2', ['KINX']]);
  });

  test('scans and alerts are not polled while it is healthy', async () => {
    const { server, sendHeartbeats } = await startPush();
    await sendHeartbeats(5 * MINUTE_MS);
    expect([...server.getRequests('/scan'), ...server.getRequests('/alerts')]).toEqual([]);
  });

  test('a heartbeat confirms the alert list', async () => {
    const { store, sendHeartbeats } = await startPush();
    await sendHeartbeats(5 * MINUTE_MS);
    expect(store.getState().alertHealth.respondedMs).toBe(Date.now());
  });

  test('an announced scan loads at once', async () => {
    const { store, radar, sendStatus } = await startPush();
    const scan = radar.publishScan(Date.now() + SECOND_MS);
    await sendStatus(scan.scanTime);
    expect(selectNewestScan(store.getState())).toEqual(scan);
  });

  test('a new alert revision loads the alerts at once', async () => {
    const { server, sendStatus } = await startPush();
    await sendStatus(undefined, 'second');
    expect(server.getRequests('/alerts')).toHaveLength(1);
  });

  test('a revision that arrives during a request causes another request', async () => {
    const { server, sendStatus } = await startPush();
    const respond = server.handlers.get('/alerts')!;
    server.handlers.set('/alerts', async (request) => {
      await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
      return respond(request);
    });
    await sendStatus(undefined, 'second');
    await sendStatus(undefined, 'third');
    await advanceTime(5 * SECOND_MS);
    expect(server.getRequests('/alerts')).toHaveLength(2);
  });

  test.each(['/scan', '/alerts'])('%s is polled within 60 s of a silent failure', async (path) => {
    const { server } = await startPush();
    await advanceTime(MINUTE_MS - 1);
    expect(server.getRequests(path)).not.toEqual([]);
  });

  test('a loop without a pushed scan time is polled', async () => {
    const { server, sendStatus } = await startPush();
    await sendStatus(null);
    expect(server.getRequests('/scan')).toHaveLength(1);
  });

  test('reconnection backs off', async () => {
    const { sockets } = await startPush();
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    const delaysS = [];
    for (let attemptCount = 1; attemptCount <= 3; attemptCount++) {
      const closeMs = Date.now();
      sockets.at(-1)!.onClose();
      while (sockets.length === attemptCount) await advanceTime(SECOND_MS);
      delaysS.push((Date.now() - closeMs) / SECOND_MS);
    }
    random.mockRestore();
    expect(delaysS).toEqual([2, 4, 8]);
  });

  test('a new connection catches up on a scan that it missed', async () => {
    const { store, radar, sockets, sendStatus } = await startPush();
    sockets[0]!.onClose();
    await advanceTime(2 * SECOND_MS);
    const scan = radar.publishScan(Date.now());
    await sendStatus(scan.scanTime);
    expect(selectNewestScan(store.getState())).toEqual(scan);
  });

  test('the background closes the socket and sends no request', async () => {
    const { services, server, sockets } = await startPush();
    services.foreground.emit(false);
    await advanceTime(5 * MINUTE_MS);
    expect([sockets.map(({ isClosed }) => isClosed), server.requests]).toEqual([[true], []]);
  });
});
