import type { router } from 'expo-router';

import type { Session } from '../lib/accounts/createSession';
import type { PermissionStatus } from '../lib/services/PermissionStatus';
import type { Services } from '../lib/services/Services';

import type { FakeBilling } from './services/createFakeBilling';
import type { FakeClock } from './services/createFakeClock';
import type { FakeConnectivity } from './services/createFakeConnectivity';
import type { FakeStepCounter } from './services/createFakeStepCounter';

export const DEV_API_PORT = 8000;

/** The services, with the controls that the dev menu uses. */
export interface DevServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  /** Absent where the phone's own step counter is in use. */
  fakeStepCounter?: FakeStepCounter;
  isMenuHidden?: boolean;
}

/** Read from `localStorage` under `BROWSER_OPTIONS_KEY`. The stand-ins and the end-to-end tests set them. */
export interface BrowserOptions {
  apiUrl?: string;
  clockOffsetMs?: number;
  timeZone?: string;
  stepPermission?: PermissionStatus;
  fontScale?: number;
  isMenuHidden?: boolean;
}

export const BROWSER_OPTIONS_KEY = 'steadyleaf-options';
export const BROWSER_TOKEN_KEY = 'steadyleaf-token';
export const BROWSER_DATABASE_NAME = 'steadyleaf';

/** `globalThis.steadyleaf`, for the debugger's console and the end-to-end tests. */
export interface DevHandle {
  services: DevServices;
  session: Session;
  router: typeof router;
}
