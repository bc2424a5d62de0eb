import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createSocketClient } from '../../api/socketClient';
import type { Services } from '../Services';

import { DeviceVideoView } from './DeviceVideoView';
import { createDeviceBackgroundScheduler } from './createDeviceBackgroundScheduler';
import { createDeviceBilling } from './createDeviceBilling';
import { createDeviceClock } from './createDeviceClock';
import { createDeviceConnectivity } from './createDeviceConnectivity';
import { createDeviceDocumentExporter } from './createDeviceDocumentExporter';
import { createDeviceImageSource } from './createDeviceImageSource';
import { createDeviceNotifier } from './createDeviceNotifier';
import { createDeviceStepCounter } from './createDeviceStepCounter';
import { createDeviceTokenStorage } from './createDeviceTokenStorage';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    backgroundScheduler: createDeviceBackgroundScheduler(),
    billing: createDeviceBilling(),
    clock: createDeviceClock(),
    connectivity: createDeviceConnectivity(),
    deviceInfo: {
      deviceName: Constants.deviceName ?? 'Phone',
      countryCode: getLocales()[0].regionCode,
    },
    documentExporter: createDeviceDocumentExporter(),
    imageSource: createDeviceImageSource(),
    notifier: createDeviceNotifier(),
    stepCounter: createDeviceStepCounter(),
    storage: AsyncStorage,
    tokenStorage: createDeviceTokenStorage(),
    createId: randomUUID,
    createSocketClient,
    DateTimePicker: DeviceDateTimePicker,
    VideoView: DeviceVideoView,
  };
}
