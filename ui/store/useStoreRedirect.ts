import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Tier } from '@/core/billing/entitlement';
import { selectIsRefusedByServer } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

export function openStore(tier: Tier): void {
  router.push({ pathname: '/store', params: { tier } });
}

/** Opens Store once when the server answers 403. */
export function useStoreRedirect(): void {
  const isRefused = useAppSelector(selectIsRefusedByServer);
  useEffect(() => {
    if (isRefused) router.navigate('/store');
  }, [isRefused]);
}
