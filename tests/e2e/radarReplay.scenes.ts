import { getDestination } from '@/core/geo/greatCircle';
import { PRODUCT_CODES } from '@/core/radar/products';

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

defineScene('inspector', async (app) => {
  await app.launch({ camera: HOOK_CAMERA });
  await waitForFrame(app);
  await app.longPressMap(MOORE_DEBRIS);
  await readNumber(app, 'stat-Correlation');
});
