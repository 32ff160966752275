import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../device';

/** The device counts as online until the system says otherwise. */
export function createNativeNetwork(): Network {
  const store = createStore<boolean>(() => true);

  function applyState({ isConnected }: NetworkState): void {
    store.setState(isConnected !== false, true);
  }

  function refreshState(): void {
    void getNetworkStateAsync().then(applyState);
  }

  refreshState();
  addNetworkStateListener(applyState);
  // A suspended app receives no network event.
  AppState.addEventListener('change', refreshState);
  return { isOnline: store.getState, subscribe: store.subscribe };
}
