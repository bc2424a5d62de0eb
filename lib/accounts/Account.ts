import type { ApiClient } from '../api/createApiClient';
import type { Profile } from '../api/generated';
import type { Services } from '../services/Services';
import { openAccountStorage, type AccountStorage } from '../store/accountStorage';
import { openLocalState, type LocalState } from '../store/openLocalState';
import { openProfileStore, type ProfileStore } from '../store/openProfileStore';
import { openRecordStore } from '../store/openRecordStore';
import type { RecordStore } from '../store/RecordStore';
import { createContentCache, type ContentCache } from '../sync/createContentCache';
import { createSyncController, type SyncController } from '../sync/createSyncController';

import { resolveProfile } from './resolveProfile';

/** One user's hydrated data and connection. Screens get it from `useAccount`. */
export interface Account {
  userId: string;
  /** For the socket and for image requests. `api` already sends it. */
  token: string;
  /** True when a coach views a member: screens then offer no add, edit or delete. */
  isReadOnly: boolean;
  api: ApiClient;
  services: Services;
  storage: AccountStorage;
  store: RecordStore;
  profileStore: ProfileStore;
  localState: LocalState;
  content: ContentCache;
  sync: SyncController;
}

interface AccountParameters extends Pick<Account, 'userId' | 'token' | 'api' | 'services'> {
  isReadOnly?: boolean;
  /** Called only if `services.storage` holds no profile. */
  fetchProfile: () => Promise<Profile>;
}

export async function openAccount(parameters: AccountParameters): Promise<Account> {
  const { userId, token, api, services, isReadOnly = false, fetchProfile } = parameters;
  const storage = await openAccountStorage(services.storage, userId, services.createId);
  const profileStore = await openProfileStore(storage, fetchProfile, resolveProfile);
  const store = await openRecordStore(storage, services);
  return {
    userId,
    token,
    isReadOnly,
    api,
    services,
    storage,
    store,
    profileStore,
    localState: await openLocalState(storage),
    content: createContentCache(storage, api, services.clock),
    sync: createSyncController({ api, profileStore, store, services }),
  };
}
