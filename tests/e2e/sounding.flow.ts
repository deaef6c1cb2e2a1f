import type { Page } from '@playwright/test';

import type { Point } from '@/core/geo/mercator';

import type { App } from './support/App';
import { expect, test } from './support/fixtures';
import { chooseLaunch, openSounding, waitForCharts } from './support/soundings';

async function getPressureHpa(page: Page, chart: 'Skew-T' | 'Hodograph') {
  return parseInt(
    (await page.getByRole('slider', { name: `${chart} level` }).getAttribute('aria-valuetext')) ?? '',
  );
}

async function getCenter(page: Page, testId: string) {
  const { x, y, width, height } = (await page.getByTestId(testId).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(app: App, testId: string, distanceX: number, distanceY: number) {
  const { x, y } = await getCenter(app.page, testId);
  const fractions = Array.from({ length: 9 }, (_, index) => index / 8);
  await app.touch(
    fractions.map((fraction) => [{ x: x + fraction * distanceX, y: y + fraction * distanceY }]),
  );
}

/** Sends the events without waiting between them, so that a slow machine does not turn the swipe into a hold. */
async function swipeUp(page: Page, { x, y }: Point) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove', distance: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y - distance }] });
  await Promise.all([sendTouch('touchStart', 0), sendTouch('touchMove', 40)]);
  await sendTouch('touchMove', 120);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a subscriber chooses a station, a time and a parcel', async ({ app, page }) => {
  await app.launch({ tier: 2 });
  await app.pressButton('Tools');
  await app.pressButton(/^Sounding/);
  await waitForCharts(app);
  await expect(page.getByText('Norman, OK')).toBeVisible();
  await expect(page.getByTestId('launch-time')).toContainText(/18Z May 20, 2026.*Special/);

  await app.pressButton(/^Station KOUN/);
  await page.getByLabel('Search by ID, name or region').fill('nebraska oma');
  await app.pressButton(/^KOAX/);
  await expect(page.getByText('Omaha, NE')).toBeVisible();

  await app.pressButton('Earlier launch');
  await expect(page.getByTestId('launch-time')).toContainText('12Z May 20, 2026');
  await waitForCharts(app);

  const response = await app
    .getRequests('/sounding')
    .findLast((request) => /sounding\?/.test(request.url()))!
    .response();
  const { stationId, indices } = await response!.json();
  expect(stationId).toBe('KOAX');
  await page.getByRole('radio', { name: 'Mixed layer' }).click();
  const expectedCape = Math.round(indices.mixedLayerCape).toLocaleString('en-US');
  await expect(page.getByRole('button', { name: `CAPE, ${expectedCape} J/kg`, exact: true })).toBeVisible();
});

test('a missed launch is a gap that leads to the launch before it', async ({ app, page }) => {
  await openSounding(app);
  await chooseLaunch(app, '2026-05-17', '00Z');
  await app.pressButton('Later launch');
  await expect(page.getByText('No sounding at this time')).toBeVisible();
  await app.pressButton('Show 00Z May 17, 2026');
  await expect(page.getByTestId('skew-t')).toBeVisible();
});

test('the charts take the cursor and the pinch, and leave vertical swipes to the page', async ({
  app,
  page,
}) => {
  await openSounding(app);
  await waitForCharts(app);
  const chartCenter = await getCenter(page, 'skew-t');

  await test.step('dragging the cursor moves both readouts and not the page', async () => {
    await drag(app, 'skew-t-cursor', 0, -100);
    await expect.poll(() => getPressureHpa(page, 'Skew-T')).toBeLessThan(560);
    await expect
      .poll(async () => (await getPressureHpa(page, 'Hodograph')) - (await getPressureHpa(page, 'Skew-T')))
      .toBe(0);
    expect(await getCenter(page, 'skew-t')).toEqual(chartCenter);
  });

  await test.step('a pinch zooms', async () => {
    const { x, y } = chartCenter;
    await app.touch(
      [20, 30, 45, 60, 80].map((spread) => [
        { x: x - spread, y },
        { x: x + spread, y },
      ]),
    );
    await app.pressButton('Show the whole sounding');
    await expect(page.getByRole('button', { name: 'Zoom to the lowest levels' })).toBeVisible();
  });

  await test.step('a vertical swipe scrolls the page and leaves the cursor', async () => {
    const pressureHpa = await getPressureHpa(page, 'Skew-T');
    await swipeUp(page, chartCenter);
    await expect.poll(async () => (await getCenter(page, 'skew-t')).y).toBeLessThan(chartCenter.y - 50);
    expect(await getPressureHpa(page, 'Skew-T')).toBe(pressureHpa);
  });

  await test.step('a tap on the hodograph moves the cursor of the skew-T', async () => {
    await page.getByTestId('hodograph').tap({ position: { x: 20, y: 140 } });
    await expect.poll(() => getPressureHpa(page, 'Skew-T')).toBeGreaterThan(850);
  });
});

test('tier 1 is sent to Store and requests no sounding', async ({ app, page }) => {
  await app.launch({ tier: 1 });
  await app.pressButton('Tools');
  await app.pressButton(/^Sounding/);
  await expect(page).toHaveURL(/\/store/);
  expect(app.getRequests('/sounding')).toEqual([]);
});
