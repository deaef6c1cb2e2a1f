import { getDestination } from '@/core/geo/greatCircle';
import { PRODUCT_CODES } from '@/core/radar/products';

import { openTool } from './support/archive';
import { replaySamples } from './support/fixtures';
import { MOORE_DEBRIS, readNumber, waitForFrame } from './support/radar';
import { defineScene } from './support/scenes';

replaySamples();

const HOOK_CAMERA = { ...getDestination(MOORE_DEBRIS, 120, 4000), zoom: 10.4 };

defineScene('moore', async (app) => {
  await app.launch({ camera: { ...getDestination(MOORE_DEBRIS, 80, 8000), zoom: 9.3 } });
  await waitForFrame(app);
});

for (const productCode of PRODUCT_CODES) {
  defineScene(`moore-${productCode.toLowerCase()}`, async (app) => {
    const previousProductCode = productCode === 'REF' ? 'VEL' : 'REF';
    await app.launch({ camera: HOOK_CAMERA, state: { radar: { productCode, previousProductCode } } });
    if (productCode === 'SRV') await app.page.getByText(/^Motion of the/).waitFor({ timeout: 60_000 });
    await waitForFrame(app);
  });
}

defineScene('moore-smoothed', async (app) => {
  await app.launch({ camera: HOOK_CAMERA, state: { settings: { smoothing: true } } });
  await waitForFrame(app);
});

defineScene('moore-panes', async (app) => {
  await app.launch({
    tier: 1,
    position: null,
    camera: { ...getDestination(MOORE_DEBRIS, 180, 5000), zoom: 10.4 },
  });
  await waitForFrame(app);
  await openTool(app, /^Multi-pane/);
  await app.page.getByRole('button', { name: /^Pane 2: .*\d:\d\d/ }).waitFor({ timeout: 80_000 });
});

defineScene('inspector', async (app) => {
  await app.launch({ camera: HOOK_CAMERA });
  await waitForFrame(app);
  await app.longPressMap(MOORE_DEBRIS);
  await readNumber(app, 'stat-Correlation');
});
