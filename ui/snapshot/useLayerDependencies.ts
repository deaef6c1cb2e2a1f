import { useMemo } from 'react';

import { useAppStore } from '@/state/hooks';

import { useHost } from '../root/HostContext';
import type { LayerDependencies } from './drawLayers';

export function useLayerDependencies(): LayerDependencies {
  const store = useAppStore();
  const { services, typefaces } = useHost();
  return useMemo(() => ({ store, services, typefaces }), [store, services, typefaces]);
}
