import { Skia } from '@shopify/react-native-skia';
import { router } from 'expo-router';

import { getPercent, PROBABILITY_STOPS } from '@/core/features/storms';
import { type Point, projectPosition, type Viewport } from '@/core/geo/mercator';
import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { selectHazard } from '@/state/features/options';
import { selectDisplayedStorms, type Storm } from '@/state/features/probabilities';
import { selectLayerOpacity } from '@/state/layers';
import type { RootState } from '@/state/store';

import { isWithinOverscan } from '../../map/mapLayer';

/** Below this zoom, a storm is smaller than its label. */
export const DETAIL_ZOOM = 7;

export const selectStormInput = (state: RootState) => ({
  storms: selectDisplayedStorms(state),
  hazard: selectHazard(state),
  opacity: selectLayerOpacity(state, 'probability'),
});

export type StormInput = ReturnType<typeof selectStormInput>;

/** The position is the outline's northernmost corner. */
export interface StormMark extends Point {
  storm: Storm;
  percent: number | null;
  outline: Point[];
}

/** Returns the storms near the viewport, most probable last. */
export function getStormMarks(viewport: Viewport, { storms, hazard }: StormInput): StormMark[] {
  const marks = storms.flatMap((storm) => {
    const ring = storm.geometry.coordinates[0] ?? [];
    const outline = ring.map(([lon, lat]) => projectPosition(viewport, { lat, lon }));
    if (!outline.some((point) => isWithinOverscan(point, viewport))) return [];
    const top = outline.reduce((highest, point) => (point.y < highest.y ? point : highest));
    return [{ ...top, storm, outline, percent: getPercent(storm, hazard) }];
  });
  return marks.sort((first, second) => (first.percent ?? 0) - (second.percent ?? 0));
}

export function getMarkColor({ percent }: StormMark) {
  return Skia.Color(formatColor(getScaleColor(PROBABILITY_STOPS, percent ?? 0)));
}

/** Returns false when there is no storm to open. */
export function openStorm(storm: Storm | undefined): boolean {
  if (storm) router.push({ pathname: '/features/storm', params: { id: storm.id } });
  return storm !== undefined;
}
