import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

import { type CarServices, TICK_INTERVAL_MS } from './types';

function startTimeout(callback: () => void, delayMs: number): void {
  'worklet';
  setTimeout(() => scheduleOnRN(callback), delayMs);
}

export function createDeviceCarServices(): CarServices {
  // React Native's timers follow the phone's display. Those of a worklet runtime have their own thread.
  const runtime = createWorkletRuntime({ name: 'car-ticker' });
  return {
    startTicker(listener) {
      let isActive = true;
      function scheduleTick() {
        scheduleOnRuntime(runtime, startTimeout, handleTick, TICK_INTERVAL_MS);
      }
      function handleTick() {
        if (!isActive) return;
        scheduleTick();
        listener();
      }
      scheduleTick();
      return () => void (isActive = false);
    },
    async readPosition() {
      const options = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };
      const { coords } = await getCurrentPositionAsync(options);
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
