import { useEffect, useState } from 'react';

import type { WidgetFormat, WidgetSnapshot } from '@/core/widgets/types';

import { useLayerDependencies } from '../../snapshot/useLayerDependencies';
import { buildWidgetSnapshot } from '../buildWidgetSnapshot';
import { serializeTask, watchSnapshotInputs } from '../refreshWidgets';

interface BuildResult {
  locationId: string;
  format: WidgetFormat;
  /** Null when the build failed. */
  snapshot: WidgetSnapshot | null;
}

/** The live snapshot; undefined until the first build has ended, and null after a failed one. */
export function useWidgetSnapshot(
  locationId: string,
  format: WidgetFormat,
): WidgetSnapshot | null | undefined {
  const dependencies = useLayerDependencies();
  const [result, setResult] = useState<BuildResult | null>(null);
  useEffect(() => {
    let isActive = true;
    const rebuild = serializeTask(async () => {
      if (!isActive) return;
      const snapshot = await buildWidgetSnapshot(dependencies, locationId, format).catch(() => null);
      if (isActive) setResult({ locationId, format, snapshot });
    });
    const unsubscribe = watchSnapshotInputs(dependencies.store, () => void rebuild());
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [dependencies, locationId, format]);
  return result?.locationId === locationId && result.format === format ? result.snapshot : undefined;
}
