import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../Connectivity';

export function createDeviceConnectivity(): Connectivity {
  const state = createStore(() => true);
  const updateState = ({ isConnected }: NetworkState): void =>
    state.setState(isConnected !== false);
  const refreshState = (): void => void getNetworkStateAsync().then(updateState);
  addNetworkStateListener(updateState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', refreshState);
  refreshState();
  return { isOnline: state.getState, subscribe: (listener) => state.subscribe(() => listener()) };
}
