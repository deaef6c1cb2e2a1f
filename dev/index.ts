import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/loadCanvasKit';

// In the browser, no module that imports Skia may be evaluated before CanvasKit has loaded.
const DevRoot = lazy(async () => {
  if (Platform.OS === 'web') await loadCanvasKit();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a deferred import within one bundle
  return { default: (require('./DevRoot') as typeof import('./DevRoot')).DevRoot };
});

registerRootComponent(() => createElement(DevRoot));
