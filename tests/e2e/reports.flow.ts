import type { Request } from '@playwright/test';

import { launchWithLayers, waitForData } from './support/featureLayers';
import { expect, test } from './support/fixtures';
import { signInSpotter, submitRainReport, waitForStoredMenu } from './support/reports';

/** Near KTLX, with digits that no tile edge or radar site has. */
const DEVICE_POSITION = { lat: 35.1873, lon: -97.5316 };
/** Also matches a coordinate that is rounded to two decimals. */
const POSITION_PATTERN = /35\.1[89]|97\.53/;

test('acceptance check 7: a crowd report is queued in airplane mode, and sent after reconnecting', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await waitForStoredMenu(app);
  await context.setOffline(true);
  await submitRainReport(app);
  await app.pressButton('Report queued');
  await expect(page.getByTestId('report-card')).toContainText('Queued');
  expect(app.getRequests('/reports').filter((request) => request.method() === 'POST')).toEqual([]);
  await context.setOffline(false);
  await expect(page.getByTestId('report-card')).toContainText('Accepted by mPING', { timeout: 30_000 });
});

test('the position leaves the device only in a report or while sharing is on', async ({
  app,
  page,
  context,
}) => {
  test.slow();
  const requests: Request[] = [];
  const socketMessages: string[] = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => {
    socketMessages.push(socket.url());
    socket.on('framesent', ({ payload }) => socketMessages.push(String(payload)));
  });
  const takePathsWithPosition = () =>
    requests
      .splice(0)
      .filter((request) =>
        POSITION_PATTERN.test(JSON.stringify([request.url(), request.headers(), request.postData()])),
      )
      .map((request) => new URL(request.url()).pathname);
  const sharingSwitch = page.getByRole('switch', { name: 'Share my location' });

  await test.step('browsing and signing in', async () => {
    const enabled = {
      warnings: true,
      watches: true,
      tracks: true,
      lightning: true,
      observation: true,
      mosaic: true,
    };
    await launchWithLayers(app, [], {
      position: DEVICE_POSITION,
      state: { layers: { enabled, opacities: {} } },
    });
    await app.pressButton(/my location/i);
    await app.pressButton('Show the legends of 3 layers');
    await waitForData(app, 'lightning');
    await waitForData(app, 'observation');
    await app.pressButton(/^More$/);
    await app.pressButton(/^Accounts/);
    await signInSpotter(app);
    await expect(sharingSwitch).not.toBeChecked();
    expect(takePathsWithPosition()).toEqual([]);
  });

  await test.step('sharing', async () => {
    await sharingSwitch.click();
    await expect(page.getByText('On · Sent just now')).toBeVisible();
    await sharingSwitch.click();
    await expect(sharingSwitch).not.toBeChecked();
    expect(new Set(takePathsWithPosition())).toEqual(new Set(['/spotter/positions']));
  });

  await test.step('moving and reporting with sharing off', async () => {
    await context.setGeolocation({ latitude: DEVICE_POSITION.lat + 0.001, longitude: DEVICE_POSITION.lon });
    await app.pressButton('Back');
    await submitRainReport(app);
    await expect(page.getByText('Report sent')).toBeVisible({ timeout: 30_000 });
    expect(takePathsWithPosition()).toEqual(['/reports']);
  });

  expect(socketMessages.join()).not.toMatch(POSITION_PATTERN);
});
