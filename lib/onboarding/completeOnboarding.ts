import type { Account } from '../accounts/Account';
import { getProfilePatch, type ProfileFormValues } from '../accounts/profileForm';
import { IS_PLAN_OPEN } from '../accounts/useAppArea';
import { updateProfile } from '../api/generated';
import { saveStartWeighIn } from '../vitals/startWeight';

import { ONBOARDING_DRAFT } from './onboardingDraft';

/** Needs a connection, because the server creates the enrolment and the default targets. */
export async function completeOnboarding(
  account: Account,
  values: ProfileFormValues,
): Promise<void> {
  const { api, localState, profileStore, services, store, sync } = account;
  const now = services.clock.getNow();
  const timeZone = services.clock.getTimeZone();
  const patch = getProfilePatch(values, now.getFullYear());

  await localState.setValue(IS_PLAN_OPEN, true);
  const hba1cUnit = ['GB', 'IE', 'NZ'].includes(values.country) ? 'mmolmol' : 'percent';
  // Saved first, because the server can finish onboarding although its reply is lost.
  await saveStartWeighIn(account, Number(patch.startWeightKg));
  await sync.runExclusiveTask(async () => {
    // A new member has no records to wait for, so the app opens even if no sync has succeeded.
    const { cursor } = store.state.getState().position;
    await store.applyPull({ records: {} }, cursor, { hasRecentRecords: true });
    const response = await updateProfile({ client: api, body: { ...patch, timeZone, hba1cUnit } });
    await profileStore.confirmProfile(response.data);
  });
  await localState.setValue(ONBOARDING_DRAFT, null);
}
