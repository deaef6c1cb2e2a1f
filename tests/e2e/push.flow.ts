import { expect, test } from './support/fixtures';

test('at tier 2, the server announces the scan time over a WebSocket whose URL has no token', async ({
  app,
  page,
}) => {
  const urls: string[] = [];
  const scanTimes: unknown[] = [];
  page.on('websocket', (socket) => {
    urls.push(socket.url());
    socket.on('framereceived', ({ payload }) =>
      scanTimes.push(...Object.values(JSON.parse(String(payload)).scanTimes)),
    );
  });
  await app.launch({ tier: 2 });
  await expect.poll(() => scanTimes).toContainEqual(expect.stringMatching(/^2026-05-20T/));
  expect(new Set(urls)).toEqual(new Set([`${app.api.url.replace('http', 'ws')}/push`]));
});
