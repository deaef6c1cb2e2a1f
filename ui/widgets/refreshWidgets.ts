import { MINUTE_MS } from '@/core/time';
import type { Services } from '@/services/types';
import type { WidgetService } from '@/services/widgets/types';
import { selectIsForeground, selectNow } from '@/state/device';
import { selectUserPosition } from '@/state/location/slice';
import {
  selectPreviewLocationId,
  selectSavedLocation,
  selectSavedLocations,
} from '@/state/savedLocations/slice';
import type { AppStore, RootState } from '@/state/store';
import { type Unsubscribe, watchState } from '@/state/subscriptions';
import { createReadOnlyStore, refreshWidgetSources, selectSnapshotInputs } from '@/state/widgets/sources';
import { storeWidgetPosition } from '@/state/widgets/target';

import type { LayerDependencies } from '../snapshot/drawLayers';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

/** Picks up the scans of radars other than the one on the map. */
const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

async function updateStoredPosition(state: RootState, services: Services, locationIds: string[]) {
  const position = selectUserPosition(state);
  if (locationIds.every((id) => selectSavedLocation(state, id))) await storeWidgetPosition(services, null);
  else if (position) await storeWidgetPosition(services, position);
}

/**
 * Publishes new snapshots to the installed surfaces, after `updateSources`.
 * Without any surface, it sends no request and draws nothing.
 */
export async function refreshWidgets(
  dependencies: LayerDependencies,
  widgets: WidgetService,
  updateSources?: () => Promise<void>,
): Promise<void> {
  const { store, services } = dependencies;
  const defaultId = selectPreviewLocationId(store.getState());
  const requests = await Promise.all(
    widgets.surfaces.map(async (surface) => ({ surface, ids: await surface.listLocationIds(defaultId) })),
  );
  const locationIds = requests.flatMap(({ ids }) => ids);
  const isInstalled = locationIds.length > 0;
  await widgets.setBackgroundRefresh(isInstalled);
  await updateStoredPosition(store.getState(), services, locationIds);
  if (isInstalled) await updateSources?.();

  const locations = selectSavedLocations(store.getState()).map(({ id, name }) => ({ id, name }));
  for (const { surface, ids } of requests) {
    const snapshots = await Promise.all(
      [...new Set(ids)].map((id) => buildWidgetSnapshot(dependencies, id, surface.format)),
    );
    // A new widget offers `locations` before it has a snapshot.
    await surface.publish({ snapshots, locations });
  }
}

/** For the background task, the watch and Android's widget host, which can start without the app's root. */
export async function refreshWidgetsHeadless(services: Services, widgets: WidgetService): Promise<void> {
  const [store, typefaces] = await Promise.all([createReadOnlyStore(services), services.loadTypefaces()]);
  await refreshWidgets({ store, services, typefaces }, widgets, () => store.dispatch(refreshWidgetSources()));
}

/** Returns a function that runs `task` with no overlap. The calls during a run share one further run. */
export function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  const startRun = () => {
    queuedRun = null;
    return task();
  };
  return () => (queuedRun ??= lastRun = lastRun.then(startRun, startRun));
}

/** Calls `refresh` now and whenever a snapshot may have changed, while the app is in the foreground. */
export function watchSnapshotInputs(store: AppStore, refresh: () => void): Unsubscribe {
  const selectInputs = (state: RootState) =>
    selectIsForeground(state)
      ? { ...selectSnapshotInputs(state), intervalIndex: Math.floor(selectNow(state) / REFRESH_INTERVAL_MS) }
      : null;
  return watchState(store, selectInputs, (inputs) => {
    if (inputs) refresh();
  });
}

export function startWidgetUpdates(dependencies: LayerDependencies, widgets: WidgetService): Unsubscribe {
  const refresh = serializeTask(() => refreshWidgets(dependencies, widgets));
  // After a failure, the surfaces keep their timelines, which go stale by themselves.
  return watchSnapshotInputs(dependencies.store, () => {
    refresh().catch((error: unknown) => console.warn('refreshWidgets failed', error));
  });
}
