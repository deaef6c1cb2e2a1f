import { selectLayerOpacity } from '@/state/layers';
import type { RootState } from '@/state/store';

import { drawWithOpacity, findNearestMark } from '../features/mapDrawing';
import type { MapLayer, MapLayerContext } from '../map/mapLayer';
import { MarkPainter } from './MarkPainter';
import { getLabelPosition, placeMarks, selectMarkInput } from './marks';
import { openDiscussion, openOutlook, openStormReport } from './navigation';

const TAP_RADIUS_PT = 22;

const selectInput = (state: RootState) => ({
  marks: selectMarkInput(state),
  reportOpacity: selectLayerOpacity(state, 'stormReport'),
});

/** Storm reports, and the labels of areas. A label opens its area even where a warning or watch covers it. */
export function createMarkLayer({ typefaces }: MapLayerContext): MapLayer<ReturnType<typeof selectInput>> {
  const painter = new MarkPainter(typefaces);
  return {
    selectInput,
    draw(canvas, viewport, { marks, reportOpacity }) {
      const { reports, labels } = placeMarks(viewport, marks);
      labels.forEach((label) => painter.drawAreaLabel(canvas, label));
      drawWithOpacity(canvas, reportOpacity, () =>
        reports.forEach((mark) => painter.drawReport(canvas, mark)),
      );
    },
    handleTap(point, viewport, { marks }) {
      const { reports, labels } = placeMarks(viewport, marks);
      const mark = findNearestMark([...reports, ...labels], point, TAP_RADIUS_PT);
      if (!mark) return false;
      if ('report' in mark) openStormReport(mark.report.id);
      else if (mark.discussionId) openDiscussion(mark.discussionId, getLabelPosition(mark, viewport));
      else openOutlook(getLabelPosition(mark, viewport));
      return true;
    },
    dispose: () => painter.dispose(),
  };
}
