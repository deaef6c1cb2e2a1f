import { getWorldSize } from '@/core/geo/mercator';

import { openTool } from './support/archive';
import { installMapCommitCounter } from './support/commitCounter';
import { expect, test } from './support/fixtures';
import { createDrag, readScreenColor } from './support/radar';

const ZOOM = 8;
/** On the crosshair's ring, between two of its ticks. */
const RING_OFFSET = 20 / Math.SQRT2;

test('acceptance check 8: a phone has exactly 2 panes, and panning one moves the other', async ({
  app,
  page,
}) => {
  const readCommitCount = await installMapCommitCounter(page);
  await app.launch({ tier: 1, position: null, state: { settings: { frames: 1 }, layers: { enabled: {} } } });
  await openTool(app, /^Multi-pane/);
  await expect(page.getByTestId('pane')).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Pane 2: Velocity · 0.5°, \d/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pane 1: Reflectivity · 0.5°, \d/ })).toBeVisible();

  // The crosshair is a mark that both panes draw at one position.
  const [first, second] = await Promise.all(
    [0, 1].map((index) => page.getByTestId('pane').nth(index).boundingBox()),
  );
  await app.touch([[{ x: 120, y: first!.y + 140 }]], 700);
  await expect(page.getByTestId('pane-value')).toHaveCount(2);
  const [{ x: startX }, commitCount] = [await app.getCamera(), await readCommitCount()];

  await app.touch(createDrag({ x: 100, y: first!.y + 100 }, { x: 160, y: first!.y + 100 }));
  await expect(async () => {
    const offsetX = (startX - (await app.getCamera()).x) * getWorldSize(ZOOM);
    expect(offsetX).toBeGreaterThan(25);
    const ringPoint = { x: 120 + offsetX + RING_OFFSET, y: second!.y + 140 + RING_OFFSET };
    expect(Math.min(...Object.values(await readScreenColor(app, ringPoint)))).toBeGreaterThan(170);
  }).toPass({ timeout: 20_000 });
  expect(await readCommitCount()).toBe(commitCount);
});
