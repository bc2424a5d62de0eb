import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../Connectivity';

/**
 * A suspended app receives no network events, so a stale offline state would make the background
 * task skip its sync. The system runs that task only with a network, so the background is online.
 */
export function createDeviceConnectivity(): Connectivity {
  const state = createStore(() => true);
  const updateState = ({ isConnected }: NetworkState): void =>
    state.setState(isConnected !== false || AppState.currentState === 'background');
  const refreshState = (): void => void getNetworkStateAsync().then(updateState);
  addNetworkStateListener(updateState);
  AppState.addEventListener('change', (status) => {
    if (status === 'active') refreshState();
    if (status === 'background') state.setState(true);
  });
  refreshState();
  return { isOnline: state.getState, subscribe: (listener) => state.subscribe(() => listener()) };
}
