import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createSocketClient } from '../lib/api/socketClient';
import { createDeviceClock } from '../lib/services/device/createDeviceClock';

import {
  BROWSER_OPTIONS_KEY,
  BROWSER_TOKEN_KEY,
  DEV_API_PORT,
  type BrowserOptions,
  type DevServices,
} from './DevServices';
import { BrowserDateTimePicker } from './services/BrowserDateTimePicker';
import { BrowserVideoView } from './services/BrowserVideoView';
import { createBrowserImageSource } from './services/createBrowserImageSource';
import { createBrowserStorage } from './services/createBrowserStorage';
import { createFakeBilling } from './services/createFakeBilling';
import { createFakeClock } from './services/createFakeClock';
import { createFakeConnectivity } from './services/createFakeConnectivity';
import { createFakeDocumentExporter } from './services/createFakeDocumentExporter';
import { createFakeNotifier } from './services/createFakeNotifier';
import { createFakeStepCounter } from './services/createFakeStepCounter';
import { downloadFakeFile } from './services/downloadFakeFile';

function subscribeToNetwork(listener: () => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(), { signal: controller.signal });
  window.addEventListener('offline', () => listener(), { signal: controller.signal });
  return () => controller.abort();
}

export function createBrowserServices(): DevServices {
  const options: BrowserOptions = JSON.parse(localStorage.getItem(BROWSER_OPTIONS_KEY) ?? '{}');
  const clock = createFakeClock(createDeviceClock(), options.clockOffsetMs);
  const fakeStepCounter = createFakeStepCounter({ clock });
  return {
    apiUrl: options.apiUrl ?? `http://${location.hostname}:${DEV_API_PORT}`,
    backgroundScheduler: { registerTask: () => undefined },
    billing: createFakeBilling({ clock }),
    clock,
    connectivity: createFakeConnectivity({
      isOnline: () => navigator.onLine,
      subscribe: subscribeToNetwork,
    }),
    deviceInfo: {
      deviceName: 'Browser',
      countryCode: getLocales()[0].regionCode,
      fontScale: options.fontScale,
    },
    documentExporter: createFakeDocumentExporter(downloadFakeFile),
    fakeStepCounter,
    imageSource: createBrowserImageSource(),
    isMenuHidden: options.isMenuHidden,
    notifier: createFakeNotifier({ clock }),
    stepCounter: fakeStepCounter,
    storage: createBrowserStorage(),
    tokenStorage: {
      loadToken: async () => localStorage.getItem(BROWSER_TOKEN_KEY),
      saveToken: async (token) => localStorage.setItem(BROWSER_TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(BROWSER_TOKEN_KEY),
    },
    createId: randomUUID,
    createSocketClient,
    DateTimePicker: BrowserDateTimePicker,
    VideoView: BrowserVideoView,
  };
}
