import { ExpoRoot } from 'expo-router';

import { startEffects } from '@/state/effects';

import { WidgetUpdates } from '../widgets/WidgetUpdates';
import type { Host } from './HostContext';
import { StoreRoot } from './StoreRoot';

const routes = require.context('../../app', true, /\.tsx$/);

export function Root({ host }: { host: Host }) {
  return (
    <StoreRoot host={host} startEffects={startEffects}>
      <WidgetUpdates />
      <ExpoRoot context={routes} />
    </StoreRoot>
  );
}
