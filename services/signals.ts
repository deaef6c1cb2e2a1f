import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** A device state that is true at launch until the listener hears otherwise. */
export interface BooleanSignal {
  subscribe(listener: (value: boolean) => void): () => void;
}

export const deviceConnectivity: BooleanSignal = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};

export const deviceForeground: BooleanSignal = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
