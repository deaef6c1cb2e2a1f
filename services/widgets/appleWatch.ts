import { getIsWatchAppInstalled, updateApplicationContext } from 'react-native-watch-connectivity';

import { WATCH_FORMAT } from '@/core/widgets/types';
import { encodeWatchMessage } from '@/core/widgets/watchMessage';

import type { WidgetSurface } from './types';

/** A new application context replaces an undelivered one, so nothing queues up while the watch is away. */
export const appleWatch: WidgetSurface = {
  format: WATCH_FORMAT,
  listLocationIds: async (defaultId) => ((await getIsWatchAppInstalled()) ? [defaultId] : []),
  async publish({ snapshots: [snapshot] }) {
    if (snapshot) updateApplicationContext({ snapshot: encodeWatchMessage(snapshot) });
  },
};
