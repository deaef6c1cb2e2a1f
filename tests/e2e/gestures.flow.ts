import { getWorldSize, unprojectPoint } from '@/core/geo/mercator';

import { type App, KTLX } from './support/App';
import { expect, test } from './support/fixtures';
import { createDrag, createPinch } from './support/radar';

const FOCUS = { x: 150, y: 300 };
const START_ZOOM = 8;

/** Returns a function that gives how far the position that is now under FOCUS has moved on the screen. */
async function trackFocus(app: App) {
  const position = unprojectPoint({ ...(await app.getCamera()), ...app.page.viewportSize()! }, FOCUS);
  return async () => {
    const { x, y } = await app.getScreenPoint(position);
    return Math.hypot(x - FOCUS.x, y - FOCUS.y);
  };
}

/** Drags 100 points east with explicit event times, so that the speed does not depend on the machine. */
async function dragEast({ page }: App, stepDurationMs: number) {
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const steps = [...createDrag(FOCUS, { ...FOCUS, x: FOCUS.x + 100 }), []];
  for (const [index, touchPoints] of steps.entries()) {
    const type = index === 0 ? 'touchStart' : touchPoints.length > 0 ? 'touchMove' : 'touchEnd';
    const timestamp = (startMs + index * stepDurationMs) / 1000;
    const sent = session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    // The first events go together, so that a busy page cannot take the touch for a long press.
    if (index >= 2) await sent;
  }
}

test.beforeEach(async ({ app, page }) => {
  await app.launch({ state: { settings: { frames: 1 } } });
  await page.getByTestId('scan-time').waitFor();
});

test('a slow drag pans the map with the finger', async ({ app }) => {
  const { x: startX } = await app.getCamera();
  await dragEast(app, 200);
  const getDistance = async () => (startX - (await app.getCamera()).x) * getWorldSize(START_ZOOM);
  await expect.poll(getDistance).toBeGreaterThan(70);
  expect(await getDistance()).toBeLessThan(110);
});

test('a fling carries the map further than the finger', async ({ app }) => {
  const getDistance = await trackFocus(app);
  await dragEast(app, 10);
  await expect.poll(getDistance).toBeGreaterThan(200);
});

test('a pinch zooms around the fingers', async ({ app }) => {
  const getDistance = await trackFocus(app);
  await app.touch(createPinch(FOCUS, 40, 130));
  // The browser's recogniser uses the first 50 points of the spread to activate, which leaves a factor of 2.
  await expect.poll(async () => (await app.getCamera()).zoom).toBeCloseTo(START_ZOOM + 1, 0);
  expect(await getDistance()).toBeLessThan(25);
});

test('a double tap zooms in by one level around the tap', async ({ app, page }) => {
  const getDistance = await trackFocus(app);
  await page.mouse.dblclick(FOCUS.x, FOCUS.y);
  await expect.poll(async () => (await app.getCamera()).zoom).toBeCloseTo(START_ZOOM + 1);
  expect(await getDistance()).toBeLessThan(2);
});

test('rotating to landscape keeps the middle of the map clear of the docked panel', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await app.getScreenPoint(KTLX)).x).toBeGreaterThan(550);
});
