import { getDestination } from '@/core/geo/greatCircle';

import { expect, replaySamples, test } from './support/fixtures';
import { MOORE_DEBRIS, readNumber, readScreenColor, waitForFrame } from './support/radar';

replaySamples();

test.beforeEach(async ({ app }) => {
  const camera = { ...getDestination(MOORE_DEBRIS, 180, 4000), zoom: 11.5 };
  await app.launch({ camera, position: null, state: { layers: { enabled: {} } } });
  await waitForFrame(app);
});

test('the Moore debris ball is drawn where Py-ART puts it, with clear air east of the hook', async ({
  app,
}) => {
  const readColor = async (position: typeof MOORE_DEBRIS) =>
    readScreenColor(app, await app.getScreenPoint(position));
  // Only reflectivity above 59 dBZ is magenta or violet.
  await expect(async () => {
    const { red, green, blue } = await readColor(MOORE_DEBRIS);
    expect(Math.min(red, blue)).toBeGreaterThan(Math.max(green, 130));
  }).toPass({ timeout: 10_000 });
  expect((await readColor(getDestination(MOORE_DEBRIS, 120, 5000))).red).toBeLessThan(130);
});

test('the Inspector reads the debris signature: high reflectivity with low correlation', async ({ app }) => {
  await app.longPressMap(MOORE_DEBRIS);
  expect(await readNumber(app, 'inspector-value', /[\d.]+(?=\s+dBZ)/)).toBeGreaterThan(60);
  expect(await readNumber(app, 'stat-Correlation')).toBeLessThan(0.8);
});
