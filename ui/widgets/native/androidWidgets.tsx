import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import { findEntryAt } from '@/core/widgets/timeline';
import { CURRENT_LOCATION_ID, HOME_SCREEN_FORMAT } from '@/core/widgets/types';
import type { Services } from '@/services/types';
import type { WidgetSurface } from '@/services/widgets/types';
import { widgetHost } from '@/services/widgets/widgetHost';

import { AndroidWidgetView } from './AndroidWidgetView';

/** As declared in the plugin's configuration. */
const WIDGET_NAME = 'Radar';

export const getLocationKey = (widgetId: number): string => `widgets:android:${widgetId}`;

export async function readLocationId({ storage }: Services, widgetId: number): Promise<string> {
  return (await storage.getItem(getLocationKey(widgetId))) ?? CURRENT_LOCATION_ID;
}

export function createAndroidWidgets(services: Services): WidgetSurface {
  const listWidgets = async () =>
    Promise.all(
      (await getWidgetInfo(WIDGET_NAME)).map(async ({ widgetId }) => ({
        widgetId,
        locationId: await readLocationId(services, widgetId),
      })),
    );
  return {
    format: HOME_SCREEN_FORMAT,
    listLocationIds: async () => (await listWidgets()).map(({ locationId }) => locationId),
    async publish({ snapshots }) {
      const nowMs = services.getTime();
      for (const { widgetId, locationId } of await listWidgets()) {
        const snapshot = snapshots.find((candidate) => candidate.locationId === locationId);
        const entry = snapshot && findEntryAt(snapshot.entries, nowMs);
        if (!entry) continue;
        await requestWidgetUpdateById({
          widgetName: WIDGET_NAME,
          widgetId,
          renderWidget: (size) => <AndroidWidgetView {...{ snapshot, entry, size }} />,
        });
      }
      const changeTimesMs = snapshots
        .flatMap(({ entries }) => entries.map(({ startMs }) => startMs))
        .filter((startMs) => startMs > nowMs);
      if (changeTimesMs.length > 0) widgetHost.scheduleUpdate(WIDGET_NAME, Math.min(...changeTimesMs));
    },
  };
}
