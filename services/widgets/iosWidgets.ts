import { Directory, File, Paths } from 'expo-file-system';

import { listRequestedLocationIds } from '@/core/widgets/requests';
import { HOME_SCREEN_FORMAT } from '@/core/widgets/types';

import type { WidgetSurface } from './types';
import { widgetHost } from './widgetHost';

const APP_GROUP_ID = 'group.app.couplet.radar';

/** targets/_shared/Snapshot.swift uses the same paths. Library/Caches is left out of backups. */
function openDirectory(...names: string[]): Directory {
  const container = Paths.appleSharedContainers[APP_GROUP_ID];
  if (!container) throw new Error(`The app has no entitlement for the app group ${APP_GROUP_ID}`);
  const directory = new Directory(container, 'Library', 'Caches', 'widgets', ...names);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export const iosWidgets: WidgetSurface = {
  format: HOME_SCREEN_FORMAT,
  async listLocationIds() {
    const requests = openDirectory('requests')
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ locationId: file.name, timeMs: file.lastModified ?? 0 }));
    return listRequestedLocationIds(await widgetHost.countWidgets(), requests);
  },
  async publish({ snapshots, locations }) {
    new File(openDirectory(), 'locations.json').write(JSON.stringify(locations));
    openDirectory('snapshots').delete();
    const directory = openDirectory('snapshots');
    for (const snapshot of snapshots) {
      new File(directory, `${snapshot.locationId}.json`).write(JSON.stringify(snapshot));
    }
    widgetHost.reloadWidgets();
  },
};
