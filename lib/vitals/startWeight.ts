import type { Account } from '../accounts/Account';
import { countDaysBetween } from '../time/localDate';
import { getLocalStamp } from '../time/timeZone';
import { getToday } from '../time/useClock';

import type { Vital } from './vitalRecords';

/** A natural key, so that a retry of onboarding logs the start weight once. */
const START_WEIGHT_ID = 'weight:start';
/** A new start weight after this many days restarts the goal, and leaves the history alone. */
const CORRECTION_DAY_COUNT = 7;

export function saveStartWeighIn({ services, store }: Account, weightKg: number): Promise<void> {
  const now = services.clock.getNow();
  return store.saveRecord('vitals', {
    id: START_WEIGHT_ID,
    type: 'weight',
    value1: weightKg,
    value2: null,
    source: 'manual',
    recordedAt: now.toISOString(),
    ...getLocalStamp(now, services.clock.getTimeZone()),
  });
}

/** True for the onboarding weigh-in while the goal is still calculated from its value. */
export function isStartWeighIn({ profileStore }: Account, vital: Vital): boolean {
  return vital.id === START_WEIGHT_ID && vital.value1 === profileStore.getProfile().startWeightKg;
}

/** Call it before `weightKg` is saved to the profile, or the mistyped weight stays the latest one. */
export async function correctStartWeighIn(account: Account, weightKg: number): Promise<void> {
  const { services, store } = account;
  const weighIn = store.getRecords('vitals').find((vital) => isStartWeighIn(account, vital));
  if (!weighIn) return;
  if (countDaysBetween(weighIn.localDate, getToday(services.clock)) >= CORRECTION_DAY_COUNT) return;
  await store.saveRecord('vitals', { ...weighIn, value1: weightKg });
}
