import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createFakeBilling } from '../dev/services/createFakeBilling';
import { createFakeClock } from '../dev/services/createFakeClock';
import { createFakeConnectivity } from '../dev/services/createFakeConnectivity';
import { createFakeDocumentExporter } from '../dev/services/createFakeDocumentExporter';
import { createFakeImageSource } from '../dev/services/createFakeImageSource';
import { createFakeNotifier } from '../dev/services/createFakeNotifier';
import { createFakeSocketClient } from '../dev/services/createFakeSocketClient';
import { createFakeStepCounter } from '../dev/services/createFakeStepCounter';
import { createSession } from '../lib/accounts/createSession';
import type { Profile } from '../lib/api/generated';
import type { Services } from '../lib/services/Services';
import { createMemoryStorage } from '../lib/store/createMemoryStorage';

import type { RecordFixtures } from './createFakeRecordTable';
import { createFakeServer, VALID_CODE, type FakeHandler } from './createFakeServer';
import { createProfile, TEST_NOW, TEST_TIME_ZONE } from './createProfile';

export interface PhoneOptions {
  /** The clock stands still until `services.clock.setNow`. */
  now?: string;
  timeZone?: string;
  profile?: Partial<Profile>;
  /** Stored on the server, and downloaded by `signIn`. */
  records?: RecordFixtures;
  /** Extra routes of the fake server, for example `{ 'GET /lessons': () => ({ data }) }`. */
  handlers?: Record<string, FakeHandler>;
}

function createTestServices({ now = TEST_NOW, timeZone = TEST_TIME_ZONE }: PhoneOptions = {}) {
  const clock = createFakeClock({
    getNow: () => new Date(now),
    getTimeZone: () => timeZone,
    subscribe: () => () => undefined,
  });
  const socket = createFakeSocketClient();
  const storedValues = new Map<string, string>();
  let token: string | null = null;
  const services = {
    apiUrl: 'http://localhost',
    backgroundScheduler: { registerTask: () => undefined },
    billing: createFakeBilling({ clock }),
    clock,
    connectivity: createFakeConnectivity(),
    deviceInfo: { deviceName: 'Test phone', countryCode: 'SG' as string | null },
    documentExporter: createFakeDocumentExporter(),
    imageSource: createFakeImageSource(),
    notifier: createFakeNotifier({ clock }),
    stepCounter: createFakeStepCounter({ clock }),
    storage: createMemoryStorage(storedValues),
    tokenStorage: {
      loadToken: async () => token,
      saveToken: async (newToken: string) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    createId: () => randomUUID(),
    createSocketClient: () => socket,
    DateTimePicker: (() => null) as Services['DateTimePicker'],
    VideoView: (() => null) as Services['VideoView'],
  } satisfies Services;
  return { services, socket, storedValues };
}

/** A phone and its fake server, without React. Every axios client created later talks to that server. */
export function createTestPhone(options: PhoneOptions = {}) {
  const { services, socket, storedValues } = createTestServices(options);
  const server = createFakeServer(
    createProfile({ timeZone: services.clock.getTimeZone(), ...options.profile }),
  );
  server.isReachable = services.connectivity.isOnline;
  server.table.addRecords(options.records ?? {});
  Object.assign(server.handlers, options.handlers);
  axios.defaults.adapter = server.handleRequest;

  const phone = {
    services,
    socket,
    storedValues,
    server,
    session: createSession(services),

    getAccount() {
      const { account, status } = phone.session.state.getState();
      if (!account) throw new Error(`Expected session status signedIn, got ${status}`);
      return account;
    },

    /** Signs in and syncs once. Later syncs are explicit, unless a screen starts the controller. */
    async signIn() {
      await phone.session.signIn(server.profile.email, VALID_CODE);
      await phone.getAccount().sync.syncNow();
      return phone.getAccount();
    },

    /** Discards everything in memory and opens the stored session. */
    async restartSession() {
      phone.session.state.getState().account?.sync.stop();
      phone.session = createSession(services);
      await phone.session.restoreSession();
    },
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;
