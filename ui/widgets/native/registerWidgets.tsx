import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';
import { watchEvents } from 'react-native-watch-connectivity';

import { appleWatch } from '@/services/widgets/appleWatch';
import { iosWidgets } from '@/services/widgets/iosWidgets';
import type { WidgetService } from '@/services/widgets/types';

import type { Host } from '../../root/HostContext';
import { refreshWidgetsHeadless, serializeTask } from '../refreshWidgets';
import { createAndroidWidgets, getLocationKey } from './androidWidgets';
import { WidgetConfigurationRoot } from './WidgetConfigurationRoot';

const TASK_NAME = 'refresh-widgets';
/** The shortest interval that either platform accepts. */
const TASK_OPTIONS = { minimumInterval: 15 };

function registerAndroidHandlers(host: Host, refresh: () => Promise<void>): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo }) => {
    if (widgetAction === 'WIDGET_DELETED')
      await host.services.storage.removeItem(getLocationKey(widgetInfo.widgetId));
    await refresh();
  });
  registerWidgetConfigurationScreen((props) => (
    <WidgetConfigurationRoot {...props} host={host} refresh={refresh} />
  ));
}

/** Call it while the entry module is evaluated, because the system can start these handlers without a view. */
export function registerWidgets(host: Host): WidgetService {
  const { services } = host;
  const isAndroid = Platform.OS === 'android';
  const widgets: WidgetService = {
    surfaces: isAndroid ? [createAndroidWidgets(services)] : [iosWidgets, appleWatch],
    setBackgroundRefresh: (isEnabled) =>
      isEnabled ? registerTaskAsync(TASK_NAME, TASK_OPTIONS) : unregisterTaskAsync(TASK_NAME),
  };
  const refresh = serializeTask(() => refreshWidgetsHeadless(services, widgets));
  const runTask = () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    );
  defineTask(TASK_NAME, runTask);
  if (isAndroid) registerAndroidHandlers(host, refresh);
  else watchEvents.addListener('message', () => void runTask());
  return widgets;
}
