import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile, UpdateProfileData } from '../api/generated';

import type { AccountStorage } from './accountStorage';
import { createTaskQueue } from './createTaskQueue';

const STORAGE_NAME = 'profile';

export type ProfilePatch = NonNullable<UpdateProfileData['body']>;

interface StoredProfile {
  confirmedProfile: Profile;
  /** Only the fields that the member changed, so an upload never undoes a coach's target. */
  pendingPatch: ProfilePatch;
  /** Why the server refused the last patch. */
  refusalMessage: string | null;
}

export interface ProfileState extends StoredProfile {
  /** The confirmed profile with the pending patch laid over it. */
  profile: Profile;
}

export interface ProfileStore {
  state: StoreApi<ProfileState>;
  getProfile(): Profile;
  /** Works offline. Resolves once the change is on disk. */
  updateProfile(patch: ProfilePatch): Promise<void>;
  /** Stores the server's profile, and removes `sentPatch` from what is pending. */
  confirmProfile(profile: Profile, sentPatch?: ProfilePatch): Promise<void>;
  refusePatch(refusedPatch: ProfilePatch, message: string): Promise<void>;
  dismissRefusal(): Promise<void>;
}

/** Keeps the fields that were not sent, or that changed again during the request. */
function subtractPatch(pendingPatch: ProfilePatch, sentPatch: ProfilePatch): ProfilePatch {
  return Object.fromEntries(
    Object.entries(pendingPatch).filter(
      ([field, value]) => sentPatch[field as keyof ProfilePatch] !== value,
    ),
  );
}

/** Calls `fetchProfile` only if the phone has no readable profile. */
export async function openProfileStore(
  storage: AccountStorage,
  fetchProfile: () => Promise<Profile>,
  resolveProfile: (confirmedProfile: Profile, pendingPatch: ProfilePatch) => Profile,
): Promise<ProfileStore> {
  function getProfileState(value: StoredProfile): ProfileState {
    return { ...value, profile: resolveProfile(value.confirmedProfile, value.pendingPatch) };
  }

  let stored = await storage.readValue<StoredProfile>(STORAGE_NAME).catch(() => undefined);
  if (!stored) {
    stored = { confirmedProfile: await fetchProfile(), pendingPatch: {}, refusalMessage: null };
    await storage.writeValue(STORAGE_NAME, stored);
  }
  const initialState = getProfileState(stored);
  const state = createStore(() => initialState);
  const enqueueTask = createTaskQueue();

  function saveUpdate(getUpdate: (patch: ProfilePatch) => Partial<StoredProfile>): Promise<void> {
    return enqueueTask(async () => {
      const { profile, ...current } = state.getState();
      const next = { ...current, ...getUpdate(current.pendingPatch) };
      if (JSON.stringify(next) === JSON.stringify(current)) return;
      await storage.writeValue(STORAGE_NAME, next);
      state.setState(getProfileState(next));
    });
  }

  return {
    state,
    getProfile: () => state.getState().profile,
    updateProfile: (patch) => saveUpdate((pending) => ({ pendingPatch: { ...pending, ...patch } })),
    confirmProfile: (confirmedProfile, sentPatch = {}) =>
      saveUpdate((pending) => ({
        confirmedProfile,
        pendingPatch: subtractPatch(pending, sentPatch),
      })),
    refusePatch: (refusedPatch, refusalMessage) =>
      saveUpdate((pending) => ({
        pendingPatch: subtractPatch(pending, refusedPatch),
        refusalMessage,
      })),
    dismissRefusal: () => saveUpdate(() => ({ refusalMessage: null })),
  };
}
