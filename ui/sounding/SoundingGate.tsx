import type { ReactNode } from 'react';

import { selectIsUnlocked } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { Page } from '../primitives/Page';
import { FeatureGate } from '../store/FeatureGate';

/** Shows the lock in a page of its own, because the title bar of an unlocked page shows loaded data. */
export function SoundingGate({ children }: { children: ReactNode }) {
  const isUnlocked = useAppSelector((state) => selectIsUnlocked(state, 'sounding'));
  if (isUnlocked) return children;
  return (
    <Page title="Sounding">
      <FeatureGate feature="sounding">{children}</FeatureGate>
    </Page>
  );
}
