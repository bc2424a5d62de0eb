import type { Account } from '../accounts/Account';
import { getProfilePatch, type ProfileFormValues } from '../accounts/profileForm';
import { IS_PLAN_OPEN } from '../accounts/useAppArea';
import { updateProfile } from '../api/generated';
import { getLocalStamp } from '../time/timeZone';

import { ONBOARDING_DRAFT } from './onboardingDraft';

/** A natural key, so that a retry after a failure logs the start weight once. */
const START_WEIGHT_ID = 'weight:start';

/** Needs a connection, because the server creates the enrolment and the default targets. */
export async function completeOnboarding(
  account: Account,
  values: ProfileFormValues,
): Promise<void> {
  const { api, localState, profileStore, services, store } = account;
  const now = services.clock.getNow();
  const timeZone = services.clock.getTimeZone();
  const patch = getProfilePatch(values, now.getFullYear());

  await localState.setValue(IS_PLAN_OPEN, true);
  const hba1cUnit = ['GB', 'IE', 'NZ'].includes(values.country) ? 'mmolmol' : 'percent';
  const response = await updateProfile({ client: api, body: { ...patch, timeZone, hba1cUnit } });
  await store.saveRecord('vitals', {
    id: START_WEIGHT_ID,
    type: 'weight',
    value1: Number(patch.startWeightKg),
    value2: null,
    source: 'manual',
    recordedAt: now.toISOString(),
    ...getLocalStamp(now, timeZone),
  });
  await profileStore.confirmProfile(response.data);
  await localState.setValue(ONBOARDING_DRAFT, null);
}
