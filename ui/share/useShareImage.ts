import { useEffect, useEffectEvent, useState } from 'react';

import { getSharedViewport } from '@/core/share/viewport';
import { useBasemapCreditsQuery } from '@/state/basemap/endpoints';
import { useAppSelector } from '@/state/hooks';
import { selectViewport } from '@/state/map';
import { selectPaneCount } from '@/state/panes/slice';
import { selectDisplayedScan } from '@/state/radar/selectors';
import { selectBaseMap } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { useHomeLayout } from '../home/useHomeLayout';
import { usePaneLayout } from '../panes/usePaneLayout';
import { useLayerDependencies } from '../snapshot/useLayerDependencies';
import { renderShareImage, type ShareImage } from './renderShareImage';

/** Sharp on a phone. A tablet's map is large enough at a lower scale. */
const IMAGE_SIDE_PX = 1800;
const MAX_SCALE = 3;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

type ShareResult = { status: 'drawing' | 'empty' | 'failed' } | { status: 'ready'; image: ShareImage };

/** Draws the map once, so that the user shares the image that they saw, also when a new scan arrives. */
export function useShareImage() {
  const dependencies = useLayerDependencies();
  const { mapInsets } = useHomeLayout();
  const { columnCount } = usePaneLayout();
  const hasPanes = useAppSelector(selectPaneCount) > 1;
  const canDraw = useAppSelector(
    (state) => selectDisplayedScan(state) !== undefined && selectViewport(state) !== null,
  );
  const hasOnlineMap = useAppSelector(selectBaseMap) !== 'standard';
  const onlineCredits = useBasemapCreditsQuery(undefined, { skip: !hasOnlineMap }).data;
  const [result, setResult] = useState<ShareResult>({ status: 'drawing' });
  const [retryCount, setRetryCount] = useState(0);

  const drawImage = useEffectEvent(async (): Promise<ShareResult> => {
    const homeViewport = selectViewport(dependencies.store.getState());
    if (!homeViewport) return { status: 'empty' };
    const viewport = getSharedViewport(
      homeViewport,
      hasPanes
        ? NO_INSETS
        : {
            top: mapInsets.top - SPACING.gutter,
            right: mapInsets.right - SPACING.gutter,
            bottom: mapInsets.bottom - SPACING.gutter,
            left: mapInsets.left - SPACING.gutter,
          },
    );
    const sidePt = Math.max(viewport.width, viewport.height) * (hasPanes ? 2 : 1);
    const scale = Math.min(MAX_SCALE, Math.ceil(IMAGE_SIDE_PX / sidePt));
    const image = await renderShareImage(dependencies, viewport, scale, onlineCredits, columnCount);
    return image ? { status: 'ready', image } : { status: 'empty' };
  });
  useEffect(() => {
    drawImage().then(setResult, () => setResult({ status: 'failed' }));
  }, [canDraw, retryCount]);

  return { result, retry: () => setRetryCount(retryCount + 1) };
}
