import { useEffect } from 'react';
import type { LayoutRectangle } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { projectPosition, unprojectPoint } from '@/core/geo/mercator';
import { useAppStore } from '@/state/hooks';
import { selectViewport, setCameraTarget } from '@/state/map';

import { useHomeLayout } from '../home/useHomeLayout';
import { CROSSHAIR_RADIUS } from './crosshairLayer';

/** Moves the map when the Inspector's panel covers `position`. `panel` is relative to the home controls. */
export function useRevealPosition(position: LatLon | null, panel: LayoutRectangle | null): void {
  const store = useAppStore();
  const { isWide, margins, mapInsets } = useHomeLayout();
  useEffect(() => {
    const viewport = selectViewport(store.getState());
    if (!position || !viewport || !panel) return;
    const { x, y } = projectPosition(viewport, position);
    const panelTop = margins.top + panel.y;
    const panelRight = margins.left + panel.x + panel.width;
    if (y + CROSSHAIR_RADIUS < panelTop || x - CROSSHAIR_RADIUS > panelRight) return;
    // A camera target is centred between the map's insets, which assume the shorter control panel.
    const insetCenterY = (mapInsets.top + viewport.height - mapInsets.bottom) / 2;
    const offsetY = isWide ? 0 : insetCenterY - (mapInsets.top + panelTop) / 2;
    store.dispatch(setCameraTarget({ center: unprojectPoint(viewport, { x, y: y + offsetY }) }));
  }, [store, position, panel, isWide, margins, mapInsets]);
}
