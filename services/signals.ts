import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** A device state that is true at launch until the listener hears otherwise. */
export interface BooleanSignal {
  subscribe(listener: (value: boolean) => void): () => void;
}

export const deviceConnectivity: BooleanSignal = {
  subscribe(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    // Android sends no event to an app that is launched offline.
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

export const deviceForeground: BooleanSignal = {
  subscribe(listener) {
    // iOS mounts the root also when it launches the app for a background task, and sends no event then.
    if (AppState.currentState === 'background') listener(false);
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
