import { router } from 'expo-router';

import type { PaneIndex } from '@/state/panes/slice';

export function openProductPicker(paneIndex: PaneIndex): void {
  router.push(paneIndex === 0 ? '/products' : { pathname: '/products', params: { pane: paneIndex } });
}
