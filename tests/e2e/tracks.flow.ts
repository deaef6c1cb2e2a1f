import { getDestination } from '@/core/geo/greatCircle';

import { expect, test } from './support/fixtures';
import { createDrag, readNumber } from './support/radar';
import { launchOnCell, openDistanceTool } from './support/tracks';

const METERS_PER_MILE = 1609.344;

test('a tap on a cell shows its attributes and its path', async ({ app, page }) => {
  const cell = await launchOnCell(app);
  await app.tapMap(cell);
  await expect(page.getByRole('heading', { name: `Storm cell ${cell.cellId}` })).toBeVisible();
  await expect(page.getByTestId('stat-Hail chance')).toContainText(/\d+ %/);
  await expect(page.getByRole('heading', { name: 'In its path' })).toBeVisible();
});

test('the distance tool measures, follows a drag and estimates the arrival', async ({ app, page }) => {
  const cell = await launchOnCell(app);
  const [ahead, behind] = [0, 180].map((turnDeg) =>
    getDestination(cell, cell.motion!.headingDeg + turnDeg, 15 * METERS_PER_MILE),
  );
  await openDistanceTool(app);
  await app.tapMap(cell);
  await expect(page.getByText('Tap the second point')).toBeVisible();
  await app.tapMap(ahead!);
  await expect(page.getByTestId('stat-Arrival')).toContainText(/\d:\d\d/);
  // A new volume can move the cell by 3 miles between the launch and the tap.
  expect(Math.abs((await readNumber(app, 'distance-value')) - 15)).toBeLessThan(3.5);

  const camera = await app.getCamera();
  await app.touch(createDrag(await app.getScreenPoint(ahead!), await app.getScreenPoint(behind!)));
  await expect(page.getByTestId('approach')).toContainText('Moving away');
  expect(await app.getCamera()).toEqual(camera);

  await app.pressButton('Close distance tool');
  await expect(page.getByRole('button', { name: 'Tools' })).toBeVisible();
});
