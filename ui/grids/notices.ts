import type { GridKind } from '@/core/grids/kinds';
import { formatTime, formatUtcHour } from '@/core/time';
import type { GridLayer } from '@/state/grids/endpoints';
import { selectGridLayer } from '@/state/grids/frames';
import { selectArchiveTime } from '@/state/grids/options';
import { selectHaveBarbsFailed } from '@/state/grids/status';
import { selectTimeDisplay } from '@/state/settings';
import type { RootState } from '@/state/store';

export function describeIncompleteRun(forecast: GridLayer['forecast'] | undefined): string | null {
  if (!forecast) return null;
  const runHour = formatUtcHour(forecast.run.time);
  if (!forecast.run.isComplete) return `${runHour} run incomplete, later hours missing`;
  const { incompleteRunTime } = forecast;
  return incompleteRunTime && `${formatUtcHour(incompleteRunTime)} run incomplete, showing ${runHour}`;
}

/** Says how the map differs from what the user would assume. */
export function selectNotice(state: RootState, kind: GridKind): string {
  const archiveTimeMs = selectArchiveTime(state, kind);
  const notices = [
    archiveTimeMs !== null && `Archive: ${formatTime(archiveTimeMs, selectTimeDisplay(state), 'dateTime')}`,
    describeIncompleteRun(selectGridLayer(state, kind)?.forecast),
    selectHaveBarbsFailed(state, kind) && 'Wind barbs unavailable',
  ];
  return notices.filter(Boolean).join('. ');
}
