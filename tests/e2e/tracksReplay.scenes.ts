import { getDestination } from '@/core/geo/greatCircle';

import { expect, replaySamples } from './support/fixtures';
import { defineScene } from './support/scenes';
import { launchOnCell, openDistanceTool } from './support/tracks';

replaySamples();

defineScene('replay-tracks-region', async (app) => void (await launchOnCell(app, 7)));

defineScene('replay-tracks', async (app) => void (await launchOnCell(app, 8.6)));

defineScene('replay-track-cell', async (app) => {
  await app.tapMap(await launchOnCell(app));
  await expect(app.page.getByTestId('town-arrival').first()).toBeAttached();
});

defineScene('replay-distance-start', async (app) => {
  await app.tapMap(await launchOnCell(app));
  await app.pressButton('Measure from this cell');
  await expect(app.page.getByText('Tap the second point')).toBeVisible();
});

defineScene('replay-distance', async (app) => {
  const cell = await launchOnCell(app, 9);
  await openDistanceTool(app);
  await app.tapMap(cell);
  await expect(app.page.getByText('Tap the second point')).toBeVisible();
  await app.tapMap(getDestination(cell, cell.motion!.headingDeg + 15, 25_000));
  await expect(app.page.getByTestId('approach')).toBeVisible();
});

defineScene('tracks-unavailable', async (app) => {
  await app.failRequests('/tracks', 502);
  await app.launch();
  await expect(app.page.getByTestId('layer-status-tracks')).toContainText('Tracks unavailable');
});

defineScene('replay-tracks-layer-row', async (app) => {
  await launchOnCell(app);
  await app.pressButton('Layers');
  await expect(app.page.getByText(/^22 cells/)).toBeVisible();
});
