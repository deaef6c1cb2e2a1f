import { useEffect } from 'react';

import { useHost } from '../root/HostContext';
import { useLayerDependencies } from '../snapshot/useLayerDependencies';
import { startWidgetUpdates } from './refreshWidgets';

/** Keeps the installed widgets and the watch current while the app is open. */
export function WidgetUpdates() {
  const dependencies = useLayerDependencies();
  const { widgets } = useHost();
  useEffect(() => widgets && startWidgetUpdates(dependencies, widgets), [dependencies, widgets]);
  return null;
}
