import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createSocketClient } from '../lib/api/socketClient';
import type { Connectivity } from '../lib/services/Connectivity';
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
import { createFakeClock, type FakeClock } from './services/createFakeClock';
import { createFakeConnectivity } from './services/createFakeConnectivity';
import { createFakeDocumentExporter } from './services/createFakeDocumentExporter';
import { createFakeNotifier } from './services/createFakeNotifier';
import { createFakeStepCounter } from './services/createFakeStepCounter';
import { downloadFakeFile } from './services/downloadFakeFile';

/**
 * Starts online, whatever `navigator.onLine` says: it is false on a computer without a network,
 * which still reaches the local API.
 */
function createBrowserConnectivity(): Connectivity {
  const connectivity = createFakeConnectivity();
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  return connectivity;
}

function loadOptions(): BrowserOptions {
  return JSON.parse(localStorage.getItem(BROWSER_OPTIONS_KEY) ?? '{}');
}

function saveOptions(update: BrowserOptions): void {
  localStorage.setItem(BROWSER_OPTIONS_KEY, JSON.stringify({ ...loadOptions(), ...update }));
}

/** Keeps the offset and the zone across a reload. */
function createPersistentClock(options: BrowserOptions): FakeClock {
  const clock = createFakeClock(createDeviceClock(), options.clockOffsetMs);
  clock.setTimeZone(options.timeZone);
  clock.subscribe(() =>
    saveOptions({ clockOffsetMs: clock.getOffsetMs(), timeZone: clock.getTimeZoneOverride() }),
  );
  return clock;
}

export function createBrowserServices(): DevServices {
  const options = loadOptions();
  const clock = createPersistentClock(options);
  const fakeStepCounter = createFakeStepCounter({
    clock,
    initialPermission: options.stepPermission,
    onPermissionChange: (stepPermission) => saveOptions({ stepPermission }),
  });
  return {
    apiUrl: options.apiUrl ?? `http://${location.hostname}:${DEV_API_PORT}`,
    backgroundScheduler: { registerTask: () => undefined },
    billing: createFakeBilling({ clock }),
    clock,
    connectivity: createFakeConnectivity(createBrowserConnectivity()),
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
