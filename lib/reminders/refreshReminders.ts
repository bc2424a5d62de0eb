import type { Account } from '../accounts/Account';
import { getActiveLow } from '../glucose/glucoseActions';
import { TIPS_SOURCE } from '../lessons/contentSources';
import { loadTipLookup } from '../lessons/dailyTip';
import { listTodayDoseItems } from '../medications/doseHistory';
import { createTaskQueue } from '../store/createTaskQueue';
import { addLocalDays } from '../time/localDate';
import { getToday } from '../time/useClock';
import { refreshChannelStatuses } from './channelStatuses';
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
  // `loadTipLookup` downloads missing tips, and a recheck reminder must not wait for the network.
  const hasTips = (await account.content.loadStoredContent(TIPS_SOURCE)) !== undefined;
  const getTip = hasTips ? await loadTipLookup(account) : null;
  const now = services.clock.getNow();
  const startDate = addLocalDays(getToday(services.clock), -DOSE_LOG_DAY_COUNT);
  return {
    now,
    timeZone: services.clock.getTimeZone(),
    medications: store.getRecords('medications'),
    doseLogs: store.getRecords('doseLogs').filter(({ localDate }) => localDate >= startDate),
    snoozes: localState.getValue(SNOOZES),
    settings: profileStore.getProfile(),
    recheckAt: getActiveLow(account)?.recheckAt ?? null,
    getTipText: (date) => getTip?.(date)?.text ?? null,
  };
}

/** Returns the doses on the Today list that are neither marked nor snoozed. */
function listUnansweredDoseKeys({
  medications,
  doseLogs,
  snoozes,
  now,
  timeZone,
}: ReminderInput): string[] {
  const isSnoozed = (doseKey: string): boolean => Date.parse(snoozes[doseKey]) > now.getTime();
  return listTodayDoseItems(medications, doseLogs, now, timeZone)
    .filter(({ key, log }) => !log && !isSnoozed(key))
    .map(({ key }) => key);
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
    const unansweredKeys = listUnansweredDoseKeys(input);
    await reconcileReminders(account.services.notifier, isPermitted ? planReminders(input) : [], {
      ...options,
      now: input.now,
      isDoseUnanswered: (doseKey) => unansweredKeys.includes(doseKey),
    });
    await refreshChannelStatuses(account);
  });
}
