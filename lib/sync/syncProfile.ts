import { describeApiError, getApiFailure } from '../api/apiFailure';
import type { ApiClient } from '../api/createApiClient';
import { getProfile, updateProfile } from '../api/generated';
import type { ProfileStore } from '../store/openProfileStore';

/** Uploads the pending patch, if any, and stores the server's profile. */
export async function syncProfile(profileStore: ProfileStore, client: ApiClient): Promise<void> {
  const patch = profileStore.state.getState().pendingPatch;
  if (Object.keys(patch).length === 0) {
    return profileStore.confirmProfile((await getProfile({ client })).data);
  }
  try {
    await profileStore.confirmProfile((await updateProfile({ client, body: patch })).data, patch);
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure.kind !== 'refused' || failure.status !== 400) throw error;
    const refusedFields = Object.entries(patch).filter(([field]) => field in failure.fields);
    const refusedPatch = refusedFields.length > 0 ? Object.fromEntries(refusedFields) : patch;
    await profileStore.refusePatch(refusedPatch, describeApiError(error));
    await syncProfile(profileStore, client);
  }
}
