import { type ComponentType, useMemo } from 'react';

import type { Services } from '@/services/types';
import { startTvEffects } from '@/state/tv/effects';

import { StoreRoot } from '../root/StoreRoot';
import type { RemoteProps } from './DeviceRemote';
import { TvScreen } from './TvScreen';

export function TvRoot({ services, Remote }: { services: Services; Remote: ComponentType<RemoteProps> }) {
  const host = useMemo(() => ({ services, DatePicker: () => null }), [services]);
  return (
    <StoreRoot host={host} startEffects={startTvEffects}>
      <TvScreen Remote={Remote} />
    </StoreRoot>
  );
}
