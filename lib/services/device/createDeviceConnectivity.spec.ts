import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { createDeviceConnectivity } from './createDeviceConnectivity';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function setAppState(status) {
  AppState.currentState = status;
  AppState.addEventListener.mock.lastCall[1](status);
  await Promise.resolve();
}

async function createOfflineConnectivity() {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const connectivity = createDeviceConnectivity();
  await setAppState('active');
  return connectivity;
}

it('follows network events in the foreground', async () => {
  const connectivity = await createOfflineConnectivity();

  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });

  expect(connectivity.isOnline()).toBe(true);
});

it('lets the background task sync after the app was suspended offline', async () => {
  const connectivity = await createOfflineConnectivity();

  await setAppState('background');

  expect(connectivity.isOnline()).toBe(true);
});

it('reads the network again on a return to the foreground', async () => {
  const connectivity = await createOfflineConnectivity();
  await setAppState('background');

  await setAppState('active');

  expect(connectivity.isOnline()).toBe(false);
});
