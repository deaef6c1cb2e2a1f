import { fetchWarning } from './support/alerts';
import { expect, test } from './support/fixtures';
import { createDrag, readScreenColor, waitForFrame } from './support/radar';
import { pressKeys, pressTvButton } from './support/surfaces';

test('the car screen names the warning over the car, and Locate returns to it', async ({ app, page }) => {
  const POSITION_DOT = { point: { x: 176, y: 106 }, color: { red: 0x2e, green: 0x9b, blue: 0xf0 } };
  const readDotColor = () => readScreenColor(app, POSITION_DOT.point);
  await page.setViewportSize({ width: 400, height: 240 });
  await app.launch({ path: '/car', site: null, position: (await fetchWarning(app)).center });
  await expect(page.getByTestId('car-warning')).toContainText('You’re inside');
  await expect(page.getByTestId('car-status')).toContainText(/KTLX \d+:\d\d/);

  await app.touch(createDrag({ x: 100, y: 100 }, { x: 220, y: 100 }));
  await expect.poll(readDotColor).not.toEqual(POSITION_DOT.color);
  await app.pressButton('Locate');
  await expect.poll(readDotColor).toEqual(POSITION_DOT.color);
});

test('the remote pans and zooms the TV’s map, and changes the product', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.launch({ path: '/tv', state: { settings: { frames: 1 } } });
  await waitForFrame(app);
  await expect(page.getByTestId('tv-warnings')).toContainText('Tornado');
  const camera = await app.getCamera();

  await pressTvButton(app, 'Move');
  await pressKeys(app, 'ArrowRight', 'Enter');
  await expect.poll(async () => (await app.getCamera()).x).toBeGreaterThan(camera.x + 1e-4);
  await pressTvButton(app, 'Zoom in');
  await expect.poll(async () => (await app.getCamera()).zoom).toBe(camera.zoom + 1);

  await pressTvButton(app, 'Products');
  await pressKeys(app, 'ArrowDown', 'Enter');
  await expect(page.getByTestId('tv-header')).toContainText('Velocity');
});
