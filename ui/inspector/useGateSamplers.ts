import { useEffect, useState } from 'react';

import type { GateSampler } from '@/core/radar/sampling';
import { selectIsConnected } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { loadGateSamplers } from '@/state/radar/gateSamplers';
import type { Scan } from '@/state/radar/slice';

import { useHost } from '../root/HostContext';

/** By `dataPath`. A scan that is still loading has no entry. */
export type GateSamplers = Partial<Record<string, GateSampler | 'failed'>>;

/** Holds the gates of `scans` in JavaScript while the caller is mounted. `scans` must keep its identity. */
export function useGateSamplers(scans: readonly Scan[]): GateSamplers {
  const { services } = useHost();
  const isConnected = useAppSelector(selectIsConnected);
  const [samplers, setSamplers] = useState<GateSamplers>({});
  useEffect(() => {
    const controller = new AbortController();
    const storeSampler = (dataPath: string, sampler: GateSamplers[string]) =>
      setSamplers((previous) => ({
        ...Object.fromEntries(scans.map((scan) => [scan.dataPath, previous[scan.dataPath]])),
        [dataPath]: sampler,
      }));
    loadGateSamplers(services, scans, controller.signal, storeSampler);
    return () => controller.abort();
    // A reconnection loads the failed scans again.
  }, [services, scans, isConnected]);
  return samplers;
}
