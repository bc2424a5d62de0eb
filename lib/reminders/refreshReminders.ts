import type { Account } from '../accounts/Account';
import { STARTED_LOW_IDS } from '../glucose/glucoseActions';
import { findActiveLow } from '../glucose/lowFlow';
import { loadTipLookup } from '../lessons/dailyTip';
import { indexDoseLogs } from '../medications/doseOccurrences';
import { createTaskQueue } from '../store/createTaskQueue';
import { addLocalDays } from '../time/localDate';
import { getToday } from '../time/useClock';
import { refreshNotificationPermission } from './notificationPermission';
import { planReminders, type ReminderInput } from './planReminders';
import { reconcileReminders, type ReconcileOptions } from './reconcileReminders';
import { SNOOZES } from './snoozes';

/** Covers half of a weekly interval, the longest that the last taken dose affects a reminder. */
const DOSE_LOG_DAY_COUNT = 7;

// The phone has one list of notifications, so the foreground and background task share one queue.
const enqueueTask = createTaskQueue();

async function loadReminderInput(account: Account): Promise<ReminderInput> {
  const { store, localState, profileStore, services } = account;
  const getTip = await loadTipLookup(account);
  const now = services.clock.getNow();
  const startDate = addLocalDays(getToday(services.clock), -DOSE_LOG_DAY_COUNT);
  const activeLow = findActiveLow(
    store.getRecords('glucose'),
    localState.getValue(STARTED_LOW_IDS),
    now,
  );
  return {
    now,
    timeZone: services.clock.getTimeZone(),
    medications: store.getRecords('medications'),
    doseLogs: store.getRecords('doseLogs').filter(({ localDate }) => localDate >= startDate),
    snoozes: localState.getValue(SNOOZES),
    settings: profileStore.getProfile(),
    recheckAt: activeLow?.recheckAt ?? null,
    getTipText: (date) => getTip(date)?.text ?? null,
  };
}

/** Brings the phone's notifications in line with the account's records and settings. */
export function refreshReminders(
  account: Account,
  options: Pick<ReconcileOptions, 'reschedulesAll' | 'signal'> = {},
): Promise<void> {
  return enqueueTask(async () => {
    if (options.signal?.aborted) return;
    const isPermitted = (await refreshNotificationPermission(account)) === 'granted';
    const input = await loadReminderInput(account);
    const { now, snoozes } = input;
    const logsByKey = indexDoseLogs(input.doseLogs);
    await reconcileReminders(account.services.notifier, isPermitted ? planReminders(input) : [], {
      ...options,
      now,
      isDoseAnswered: (doseKey) =>
        logsByKey.has(doseKey) || Date.parse(snoozes[doseKey]) > now.getTime(),
    });
  });
}
