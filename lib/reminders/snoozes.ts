import type { Account } from '../accounts/Account';
import { listTodayDoseItems } from '../medications/doseHistory';
import type { LocalValue } from '../store/openLocalState';
import { DAY_MS } from '../time/localDate';
import { SNOOZE_DURATION_MS, type Snoozes } from './planDoseReminders';

export const SNOOZES: LocalValue<Snoozes> = { name: 'reminders.snoozes', defaultValue: {} };

/** Returns those of `doseKeys` that are due now. A marked or missed dose cannot be snoozed. */
export function filterDueDoseKeys(
  { store, services }: Account,
  doseKeys: readonly string[],
): string[] {
  const { clock } = services;
  return listTodayDoseItems(
    store.getRecords('medications'),
    store.getRecords('doseLogs'),
    clock.getNow(),
    clock.getTimeZone(),
  )
    .filter(({ key, status }) => status === 'due' && doseKeys.includes(key))
    .map(({ key }) => key);
}

/** Stores one snooze for all of `doseKeys` and drops those older than a day. Returns its end. */
export async function snoozeDoses(
  { localState, services }: Account,
  doseKeys: readonly string[],
): Promise<Date> {
  const nowMs = services.clock.getNow().getTime();
  const snoozedUntil = new Date(nowMs + SNOOZE_DURATION_MS);
  const recentSnoozes = Object.entries(localState.getValue(SNOOZES)).filter(
    ([, until]) => Date.parse(until) > nowMs - DAY_MS,
  );
  const newSnoozes = doseKeys.map((doseKey) => [doseKey, snoozedUntil.toISOString()]);
  await localState.setValue(SNOOZES, Object.fromEntries([...recentSnoozes, ...newSnoozes]));
  return snoozedUntil;
}
