import { createStore, type StoreApi } from 'zustand/vanilla';

import { getApiFailure } from '../api/apiFailure';
import { createApiClient } from '../api/createApiClient';
import {
  deleteAccount,
  getProfile,
  requestCode,
  signOut,
  verifyCode,
  type Profile,
} from '../api/generated';
import type { Services } from '../services/Services';
import { clearAccountStorage, FORMAT_VERSION } from '../store/accountStorage';
import { createTaskQueue } from '../store/createTaskQueue';

import { openAccount, type Account } from './Account';

const SESSION_KEY = `${FORMAT_VERSION}/session`;

interface StoredSession {
  userId: string;
  email: string;
  /** Set while the account's data is being removed, so that a restart finishes the removal. */
  isClearing?: boolean;
}

export type SignOutReason = 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' | 'failed'; account?: undefined }
  | { status: 'signedOut'; account?: undefined; reason?: SignOutReason; email?: string }
  | { status: 'signedIn'; account: Account };

export interface Session {
  state: StoreApi<SessionState>;
  /** Opens the stored account, without the network. Does nothing if an account is open. */
  restoreSession(): Promise<void>;
  /** Waits for a sign-in or sign-out in progress, and resolves to the open account, if any. */
  waitForAccount(): Promise<Account | undefined>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Removes the account's data from the phone, unsent records included. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSession(services: Services): Session {
  const { apiUrl, notifier, storage, tokenStorage } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const anonymousClient = createApiClient(apiUrl);
  const enqueueTask = createTaskQueue();
  /** A code is single-use, so a sign-in that fails after its verification retries with the token. */
  let verifiedCode: { email: string; code: string; token: string } | undefined;

  async function loadStoredSession(): Promise<StoredSession | null> {
    try {
      return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
    } catch {
      // Signing in again finds the account's data by user id.
      return null;
    }
  }

  async function clearRemindersAndFiles(): Promise<void> {
    await notifier.cancelAllNotifications();
    await services.documentExporter.deleteFiles();
  }

  async function clearPhone(session: StoredSession): Promise<void> {
    await tokenStorage.deleteToken();
    // A full disk refuses this write, and must not prevent the removal.
    const clearingSession = JSON.stringify({ ...session, isClearing: true });
    await storage.setItem(SESSION_KEY, clearingSession).catch(() => undefined);
    await clearAccountStorage(storage, session.userId);
    await clearRemindersAndFiles();
    await storage.removeItem(SESSION_KEY);
  }

  function endSession(token: string, reason?: SignOutReason): Promise<void> {
    return enqueueTask(async () => {
      const { account } = state.getState();
      if (account?.token !== token) return;
      const { email } = account.profileStore.getProfile();
      account.sync.stop();
      const isExpired = reason === 'expired';
      state.setState({ status: 'signedOut', reason, email: isExpired ? email : undefined }, true);
      await account.storage.close();
      // An expired session keeps its outbox and its reminders until the member signs in again.
      await (isExpired
        ? tokenStorage.deleteToken()
        : clearPhone({ userId: account.userId, email }));
    });
  }

  async function startSession(userId: string, token: string, profile?: Profile): Promise<void> {
    const api = createApiClient(apiUrl, token);
    api.instance.interceptors.response.use(undefined, (error: unknown) => {
      const failure = getApiFailure(error);
      if (failure.kind === 'refused' && failure.status === 401) {
        void endSession(token, failure.code === 'account_deleted' ? 'deleted' : 'expired');
      }
      throw error;
    });
    const fetchProfile = async (): Promise<Profile> =>
      profile ?? (await getProfile({ client: api })).data;
    const account = await openAccount({ userId, token, api, services, fetchProfile });
    if (profile) await account.profileStore.confirmProfile(profile);
    state.setState({ status: 'signedIn', account }, true);
  }

  async function openStoredSession(): Promise<void> {
    const session = await loadStoredSession();
    if (session?.isClearing) await clearPhone(session);
    // The iOS keychain outlives a reinstall, so a token counts only beside its stored session.
    if (!session || session.isClearing) return state.setState({ status: 'signedOut' }, true);

    const expiredState = { status: 'signedOut', reason: 'expired', email: session.email } as const;
    const token = await tokenStorage.loadToken().catch(() => null);
    if (!token) return state.setState(expiredState, true);
    await startSession(session.userId, token).catch((error: unknown) => {
      if (getApiFailure(error).kind !== 'refused') throw error;
      state.setState(expiredState, true);
    });
  }

  async function exchangeCode(email: string, code: string): Promise<string> {
    if (verifiedCode?.email === email && verifiedCode.code === code) return verifiedCode.token;
    const body = { email, code, deviceName: services.deviceInfo.deviceName };
    const { token } = (await verifyCode({ client: anonymousClient, body })).data;
    verifiedCode = { email, code, token };
    return token;
  }

  function getOpenAccount(): Account {
    const { account, status } = state.getState();
    if (!account) throw new Error(`Expected session status signedIn, got ${status}`);
    return account;
  }

  return {
    state,

    restoreSession: () =>
      enqueueTask(async () => {
        if (state.getState().status === 'signedIn') return;
        await openStoredSession().catch(() => state.setState({ status: 'failed' }, true));
      }),

    waitForAccount: () => enqueueTask(async () => state.getState().account),

    async requestCode(email) {
      await requestCode({ client: anonymousClient, body: { email } });
    },

    signIn: (email, code) =>
      enqueueTask(async () => {
        const token = await exchangeCode(email, code);
        const profile = (await getProfile({ client: createApiClient(apiUrl, token) })).data;
        const previousSession = await loadStoredSession();
        if (previousSession?.isClearing) await clearPhone(previousSession);
        else if (previousSession?.userId !== profile.id) await clearRemindersAndFiles();
        // The session is saved between the two token writes, so no crash can pair a token with
        // another user's data.
        await tokenStorage.deleteToken();
        const session: StoredSession = { userId: profile.id, email: profile.email };
        await storage.setItem(SESSION_KEY, JSON.stringify(session));
        await tokenStorage.saveToken(token);
        await startSession(profile.id, token, profile);
        verifiedCode = undefined;
      }),

    async signOut() {
      const { token } = getOpenAccount();
      await endSession(token);
      // Offline, the phone still discards the token, and the server expires it later.
      await signOut({ client: createApiClient(apiUrl, token) }).catch(() => undefined);
    },

    async deleteAccount() {
      const { api, token } = getOpenAccount();
      await deleteAccount({ client: api });
      await endSession(token, 'deleted');
    },
  };
}
