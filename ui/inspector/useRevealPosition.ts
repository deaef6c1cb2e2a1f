import { useEffect } from 'react';
import type { LayoutRectangle } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { projectPosition, unprojectPoint } from '@/core/geo/mercator';
import { useAppSelector, useAppStore } from '@/state/hooks';
import { selectIsLongPressActive, selectViewport, setCameraTarget } from '@/state/map';

import { useHomeLayout } from '../home/useHomeLayout';
import { CROSSHAIR_RADIUS } from './crosshairLayer';

const MAX_ROUNDING_ERROR = 2;

/** Moves the map when a control covers `position`. `panel` is the Inspector's, relative to the home controls. */
export function useRevealPosition(
  position: LatLon | null,
  panel: LayoutRectangle | null,
  bannerHeight: number,
): void {
  const store = useAppStore();
  const { isWide, margins, mapInsets } = useHomeLayout();
  const isPressing = useAppSelector(selectIsLongPressActive);
  // After a rotation, the map reports its new size later than the panel does.
  const viewportHeight = useAppSelector((state) => selectViewport(state)?.height);
  useEffect(() => {
    const viewport = selectViewport(store.getState());
    if (!position || !viewport || !panel || isPressing) return;
    const panelTop = margins.top + panel.y;
    // A move that is computed from the size before a rotation would end in the wrong place.
    const isViewportStale =
      Math.abs(panelTop + panel.height + margins.bottom - viewport.height) > MAX_ROUNDING_ERROR;
    if (isViewportStale) return;
    const { x, y } = projectPosition(viewport, position);
    const panelRight = margins.left + panel.x + panel.width;
    const bannerBottom = mapInsets.top + bannerHeight;
    const isUnderPanel = y + CROSSHAIR_RADIUS > panelTop && x - CROSSHAIR_RADIUS < panelRight;
    if (!isUnderPanel && y > bannerBottom) return;
    // A camera target is centred between the map's insets, which assume the shorter control panel.
    const insetCenterY = (mapInsets.top + viewport.height - mapInsets.bottom) / 2;
    const offsetY = isWide ? 0 : insetCenterY - (bannerBottom + panelTop) / 2;
    store.dispatch(setCameraTarget({ center: unprojectPoint(viewport, { x, y: y + offsetY }) }));
  }, [store, position, panel, bannerHeight, viewportHeight, isPressing, isWide, margins, mapInsets]);
}
