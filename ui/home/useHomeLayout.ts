import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Insets } from '@/core/geo/camera';
import { DOCK_WIDTH, SPACING } from '@/theme/tokens';

import { useIsWideLayout } from '../primitives/useIsWideLayout';
import { HEADER_HEIGHT } from './SiteHeader';

const EDGE_MARGIN = 10;
const CONTROL_PANEL_HEIGHT = 210;

interface HomeLayout {
  isWide: boolean;
  /** From the edges of the screen to the controls. */
  margins: Insets;
  /** What a camera move keeps clear. They ignore banners and collapsing, so the map never renders for those. */
  mapInsets: Insets;
}

export function useHomeLayout(): HomeLayout {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return useMemo(() => {
    const margins = {
      top: Math.max(top + SPACING.xs, EDGE_MARGIN),
      right: Math.max(right, EDGE_MARGIN),
      bottom: Math.max(bottom, EDGE_MARGIN),
      left: Math.max(left, EDGE_MARGIN),
    };
    const mapInsets = {
      top: margins.top + SPACING.gutter + (isWide ? 0 : HEADER_HEIGHT),
      right: margins.right + SPACING.gutter,
      bottom: margins.bottom + SPACING.gutter + (isWide ? 0 : CONTROL_PANEL_HEIGHT),
      left: margins.left + SPACING.gutter + (isWide ? DOCK_WIDTH : 0),
    };
    return { isWide, margins, mapInsets };
  }, [isWide, top, right, bottom, left]);
}
