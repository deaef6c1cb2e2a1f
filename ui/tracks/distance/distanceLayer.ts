import { type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import { getBearingDeg, getDestination, getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { projectPosition, unprojectPoint, type Viewport } from '@/core/geo/mercator';
import { getTrackOffset, type MovingStorm } from '@/core/tracks/arrival';
import { getPathEnd } from '@/core/tracks/towns';
import type { RootState } from '@/state/store';
import {
  chooseTrack,
  placeDistancePoint,
  selectDistancePoints,
  selectIsMeasuring,
  selectMeasuredStorm,
} from '@/state/tracks/distance';
import { selectVisibleCells } from '@/state/tracks/selectors';
import { PRIMARY_GRADIENT } from '@/theme/tokens';

import { CASING_COLOR } from '../../features/mapDrawing';
import { createFillPaint, createStrokePaint, drawLabel } from '../../map/drawing';
import type { MapLayer, MapLayerContext } from '../../map/mapLayer';
import { findCellAt } from '../cellMarks';

const ARC_SEGMENT_COUNT = 24;
const HANDLE_RADIUS_PT = 12;
const HANDLE_NAMES = ['A', 'B'];

const selectInput = (state: RootState) => ({
  isMeasuring: selectIsMeasuring(state),
  points: selectDistancePoints(state),
  storm: selectMeasuredStorm(state),
});

function drawGreatCircle(canvas: SkCanvas, viewport: Viewport, from: LatLon, to: LatLon, paints: SkPaint[]) {
  const [bearingDeg, stepM] = [getBearingDeg(from, to), getDistanceM(from, to) / ARC_SEGMENT_COUNT];
  const points = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    projectPosition(viewport, getDestination(from, bearingDeg, index * stepM)),
  );
  const path = Skia.Path.Polygon(points, false);
  for (const paint of paints) canvas.drawPath(path, paint);
  path.dispose();
}

/** Returns the position of the closest approach to `target`, or else the end of the storm's path. */
function getProjectionEnd(storm: MovingStorm, target: LatLon | undefined): LatLon {
  const alongM = target ? getTrackOffset(storm, storm.headingDeg, target).alongM : 0;
  return alongM > 0 ? getDestination(storm, storm.headingDeg, alongM) : getPathEnd(storm);
}

export function createDistanceLayer({
  store,
  typefaces,
}: MapLayerContext): MapLayer<ReturnType<typeof selectInput>> {
  const font = Skia.Font(typefaces.bold, 13);
  const dashes = Skia.PathEffect.MakeDash([1, 6]);
  const paints = {
    casing: createStrokePaint(`${CASING_COLOR}CC`, 5.5),
    line: createStrokePaint('#7FD4FF', 2.6),
    white: createStrokePaint('#FFFFFF', 2.4),
    dottedCasing: createStrokePaint(`${CASING_COLOR}CC`, 5),
    dotted: createStrokePaint('#FFFFFF', 2.4),
    handle: createFillPaint(PRIMARY_GRADIENT[1]),
    text: createFillPaint('#FFFFFF'),
  };
  for (const paint of [paints.dottedCasing, paints.dotted]) paint.setPathEffect(dashes);
  return {
    selectInput,
    draw(canvas, viewport, { points, storm }) {
      const [start, end] = points;
      const dotted = [paints.dottedCasing, paints.dotted];
      if (storm) drawGreatCircle(canvas, viewport, storm, getProjectionEnd(storm, end), dotted);
      if (start && end) drawGreatCircle(canvas, viewport, start, end, [paints.casing, paints.line]);
      points.forEach((position, index) => {
        const center = projectPosition(viewport, position);
        for (const paint of [paints.casing, paints.handle, paints.white])
          canvas.drawCircle(center.x, center.y, HANDLE_RADIUS_PT, paint);
        drawLabel(canvas, HANDLE_NAMES[index] ?? '', center, {
          font,
          fill: paints.text,
          halo: paints.handle,
        });
      });
    },
    handleTap(point, viewport, { isMeasuring, points }) {
      if (!isMeasuring) return false;
      // The tap after the start always places the end, also under a storm.
      const cell = points.length !== 1 && findCellAt(point, viewport, selectVisibleCells(store.getState()));
      if (cell) store.dispatch(chooseTrack(cell));
      else store.dispatch(placeDistancePoint(Math.min(points.length, 1), unprojectPoint(viewport, point)));
      return true;
    },
    dispose: () => [...Object.values(paints), font, dashes].forEach((resource) => resource.dispose()),
  };
}
