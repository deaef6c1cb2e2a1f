import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient, loadImmutableBytes } from '@/services/api/client';
import { toApiFailure } from '@/services/api/failure';

import { createFakeServices } from '../support/fakeServices';

async function requestFromLoopback(listener: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createApiClient(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    createFakeServices().billing,
  );
  return client
    .send({ url: '/' })
    .then((response) => response.status, toApiFailure)
    .finally(() => {
      server.close();
      server.closeAllConnections();
    });
}

test("a captive portal's page is a failure, not data", async () => {
  expect(await requestFromLoopback((_, response) => response.end('<html>Sign in</html>'))).toMatchObject({
    kind: 'offline',
  });
});

test.each([204, 304])('status %d without a body is a success', async (status) => {
  expect(await requestFromLoopback((_, response) => response.writeHead(status).end())).toBe(status);
});

test("a proxy's HTML error page counts as an unavailable server", async () => {
  expect(
    await requestFromLoopback((_, response) => response.writeHead(502).end('<html></html>')),
  ).toMatchObject({ kind: 'unavailable' });
});

test('a base request carries no token', async () => {
  const { api, server } = createFakeServices({ tier: 2 });
  server.handlers.set('/scan', () => ({}));
  await api.send({ url: '/scan' });
  expect(server.requests[0]!.headers.Authorization).toBeUndefined();
});

test('an expired token is replaced once for concurrent requests, which are sent again', async () => {
  const { api, billing, server } = createFakeServices({ tier: 2 });
  await new Promise((resolve) => setTimeout(resolve));
  const fetchTierToken = jest.spyOn(billing, 'fetchTierToken').mockResolvedValueOnce('expired');
  server.handlers.set('/layer', ({ headers }) => ({
    status: headers.Authorization === 'Bearer expired' ? 401 : 200,
  }));
  const responses = await Promise.all([1, 2].map(() => api.send({ url: '/layer', requiresTier: true })));
  expect([responses.map(({ status }) => status), fetchTierToken.mock.calls.length]).toEqual([[200, 200], 2]);
});

test('immutable bytes are downloaded once', async () => {
  const services = createFakeServices();
  services.server.handlers.set('/data', () => ({ data: new ArrayBuffer(4) }));
  await loadImmutableBytes(services, { url: '/data' }, 4);
  await new Promise((resolve) => setTimeout(resolve));
  await loadImmutableBytes(services, { url: '/data' }, 4);
  expect(services.server.requests).toHaveLength(1);
});

test('immutable bytes of the wrong length are refused', async () => {
  const services = createFakeServices();
  services.server.handlers.set('/data', () => ({ data: new ArrayBuffer(3) }));
  await expect(loadImmutableBytes(services, { url: '/data' }, 4)).rejects.toThrow('has 3 bytes; expected 4');
});
