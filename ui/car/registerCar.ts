import { NitroModules } from 'react-native-nitro-modules';

import { createDeviceCarServices } from '@/services/car/deviceCarServices';
import type { Services } from '@/services/types';

/** Does nothing in a build without `COUPLET_CAR=1`, where the car library is not linked. */
export function registerCar(services: Services): void {
  if (!NitroModules.hasHybridObject('AutoPlay')) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the unlinked library throws at import
  const { connectAutoPlay } = require('./connectAutoPlay') as typeof import('./connectAutoPlay');
  connectAutoPlay(services, createDeviceCarServices());
}
