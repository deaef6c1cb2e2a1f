import { unprojectPoint } from '@/core/geo/mercator';
import { isWithinArea } from '@/core/text/areas';
import { selectLayerOpacity } from '@/state/layers';
import type { RootState } from '@/state/store';
import { selectDisplayedDiscussions } from '@/state/text/discussions';

import { drawWithOpacity } from '../../features/mapDrawing';
import type { MapLayer } from '../../map/mapLayer';
import { drawBandedOutline } from '../areaDrawing';
import { openDiscussion } from '../navigation';
import { getDiscussionStyle } from './discussionStyles';

const selectInput = (state: RootState) => ({
  discussions: selectDisplayedDiscussions(state),
  opacity: selectLayerOpacity(state, 'discussion'),
});

export function createDiscussionLayer(): MapLayer<ReturnType<typeof selectInput>> {
  return {
    selectInput,
    draw(canvas, viewport, { discussions, opacity }) {
      if (discussions.length === 0) return;
      drawWithOpacity(canvas, opacity, () => {
        for (const { geometry, properties } of [...discussions].reverse())
          drawBandedOutline(canvas, viewport, geometry.coordinates, getDiscussionStyle(properties).color);
      });
    },
    handleTap(point, viewport, { discussions }) {
      const position = unprojectPoint(viewport, point);
      const tapped = discussions.find(({ geometry }) => isWithinArea(geometry.coordinates, position));
      if (tapped) openDiscussion(tapped.id, position);
      return tapped !== undefined;
    },
  };
}
