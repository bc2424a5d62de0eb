import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '../lib/services/device/createDeviceServices';

import { DEV_API_PORT, type DevServices } from './DevServices';
import { createFakeBilling } from './services/createFakeBilling';
import { createFakeClock } from './services/createFakeClock';
import { createFakeConnectivity } from './services/createFakeConnectivity';
import { createFakeStepCounter } from './services/createFakeStepCounter';

/** Keeps the real services, except billing and what Expo Go lacks. */
export function createPhoneServices(): DevServices {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const deviceServices = createDeviceServices(`http://${host}:${DEV_API_PORT}`);
  const clock = createFakeClock(deviceServices.clock);
  const lacksHealthConnect = Platform.OS === 'android' && isRunningInExpoGo();
  const fakeStepCounter = lacksHealthConnect ? createFakeStepCounter({ clock }) : undefined;
  return {
    ...deviceServices,
    billing: createFakeBilling({ clock }),
    clock,
    connectivity: createFakeConnectivity(deviceServices.connectivity),
    fakeStepCounter,
    stepCounter: fakeStepCounter ?? deviceServices.stepCounter,
  };
}
