import { randomUUID } from 'node:crypto';

import { expect, test as baseTest, type Page } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { receiveCode } from '../../dev/devApi';
import {
  BROWSER_DATABASE_NAME,
  BROWSER_OPTIONS_KEY,
  BROWSER_TOKEN_KEY,
  type BrowserOptions,
  type DevHandle,
} from '../../dev/DevServices';
import { createApiClient, type ApiClient } from '../../lib/api/createApiClient';
import {
  getProfile,
  pushOperations,
  requestCode,
  updateProfile,
  verifyCode,
  type OperationRequest,
  type Profile,
} from '../../lib/api/generated';
import type { ProfilePatch } from '../../lib/store/openProfileStore';
import type { CollectionName } from '../../lib/store/records';

import { API_URL } from './environment';

declare global {
  /** Available inside `page.evaluate`. */
  var steadyleaf: DevHandle;
}

export { expect };

/** A signed-in user of the real server. */
export interface TestUser {
  token: string;
  api: ApiClient;
  profile: Profile;
}

/** Record fields as the API takes them. `id` defaults to a UUID. */
export type RecordInputs = Partial<Record<CollectionName, object[]>>;

const DEFAULT_ANSWERS: ProfilePatch = {
  condition: 'type2',
  birthYear: 1965,
  sex: 'female',
  heightCm: 170,
  startWeightKg: 100,
  glucoseUnit: 'mgdl',
  region: 'singapore',
  hasMeter: true,
  timeZone: 'Asia/Singapore',
  country: 'SG',
  privacyAccepted: true,
};

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function signInUser(email: string): Promise<TestUser> {
  const client = createApiClient(API_URL);
  const code = await receiveCode(API_URL, email, () => requestCode({ client, body: { email } }));
  const { token } = (await verifyCode({ client, body: { email, code } })).data;
  const api = createApiClient(API_URL, token);
  return { token, api, profile: (await getProfile({ client: api })).data };
}

const demoSignIns: Partial<Record<keyof typeof accounts, Promise<TestUser>>> = {};

/** A new code voids the address's previous one, so parallel workers may need another attempt. */
export function signInDemoUser(name: keyof typeof accounts) {
  const signIn = () => signInUser(accounts[name].email);
  return (demoSignIns[name] ??= signIn().catch(signIn).catch(signIn));
}

export async function addRecords({ api }: TestUser, records: RecordInputs) {
  const modifiedAt = new Date().toISOString();
  const operations = Object.entries(records).flatMap(([collection, inputs]) =>
    inputs.map((data: { id?: string }) => {
      const [id, version] = [data.id ?? randomUUID(), randomUUID()];
      return { collection, id, action: 'upsert', version, modifiedAt, data } as OperationRequest;
    }),
  );
  for (let index = 0; index < operations.length; index += 500) {
    const body = { operations: operations.slice(index, index + 500) };
    const { results } = (await pushOperations({ client: api, body })).data;
    expect(results.filter((result) => result.status === 'refused')).toEqual([]);
  }
}

/** Creates an onboarded member in Singapore, enrolled today. */
export async function createMember(profile: ProfilePatch = {}, records: RecordInputs = {}) {
  const user = await signInUser(createEmail());
  const body = { ...DEFAULT_ANSWERS, ...profile };
  user.profile = (await updateProfile({ client: user.api, body })).data;
  await addRecords(user, records);
  return user;
}

interface OpenOptions {
  /** Without it, the app opens signed out. */
  user?: TestUser;
  route?: string;
  /** Moves the phone's clock only. The server refuses records dated after its own time. */
  now?: Date | string;
  fontScale?: number;
}

/** Opens the dev entry as a phone on which `user` has just signed in. */
export async function openApp(page: Page, { user, route = '/', now, fontScale }: OpenOptions = {}) {
  const clockOffsetMs = now ? new Date(now).getTime() - Date.now() : 0;
  const options: BrowserOptions = { apiUrl: API_URL, clockOffsetMs, fontScale, isMenuHidden: true };
  await page.goto('/metadata.json');
  await page.evaluate(
    ({ localValues, session, databaseName }) =>
      new Promise<void>((resolve) => {
        Object.assign(localStorage, localValues);
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(databaseName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(databaseName, 'readwrite');
          transaction.objectStore(databaseName).put(session, 'v1/session');
          transaction.oncomplete = () => resolve();
        };
      }),
    {
      databaseName: BROWSER_DATABASE_NAME,
      session: JSON.stringify(user ? { userId: user.profile.id, email: user.profile.email } : null),
      localValues: {
        [BROWSER_OPTIONS_KEY]: JSON.stringify(options),
        [BROWSER_TOKEN_KEY]: user?.token ?? '',
      },
    },
  );
  await page.goto(route);
}

/** Navigates inside the running app, which also works offline. */
export async function navigateTo(page: Page, route: string) {
  await page.evaluate((path) => steadyleaf.router.navigate(path), route);
}

/** Fails a test whose page throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
