import { formatRunHour } from '@/core/grids/frames';
import type { GridKind } from '@/core/grids/kinds';
import { formatTime } from '@/core/time';
import { selectGridLayer } from '@/state/grids/frames';
import { selectArchiveTime } from '@/state/grids/options';
import { selectHaveBarbsFailed } from '@/state/grids/status';
import { selectTimeDisplay } from '@/state/settings';
import type { RootState } from '@/state/store';

/** Says how the map differs from what the user would assume. */
export function selectNotice(state: RootState, kind: GridKind): string | null {
  const archiveTimeMs = selectArchiveTime(state, kind);
  if (archiveTimeMs !== null)
    return `Archive: ${formatTime(archiveTimeMs, selectTimeDisplay(state), 'dateTime')}`;
  const forecast = selectGridLayer(state, kind)?.forecast;
  const runHour = forecast && formatRunHour(forecast.run.time);
  const notices = [
    forecast?.incompleteRunTime &&
      `${formatRunHour(forecast.incompleteRunTime)} run incomplete, showing ${runHour}`,
    forecast?.run.isComplete === false && `${runHour} run incomplete, later hours missing`,
    selectHaveBarbsFailed(state, kind) && 'Wind barbs unavailable',
  ];
  return notices.filter(Boolean).join('. ') || null;
}
