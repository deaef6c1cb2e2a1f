import type { LatLon } from '@/core/geo/greatCircle';
import type { ProductCode } from '@/core/radar/products';

import { waitForFrame } from './radar';
import { defineScene } from './scenes';

export function defineRegionScene(
  name: string,
  site: string,
  productCode: ProductCode,
  camera: LatLon & { zoom: number },
) {
  defineScene(`region-${name}`, async (app) => {
    const previousProductCode = productCode === 'REF' ? 'VEL' : 'REF';
    await app.launch({
      site,
      camera,
      position: null,
      state: { radar: { productCode, previousProductCode } },
    });
    await waitForFrame(app);
  });
}
