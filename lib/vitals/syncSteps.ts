import type { Account } from '../accounts/Account';
import type { PermissionStatus } from '../services/PermissionStatus';
import { createTaskQueue } from '../store/createTaskQueue';
import type { LocalValue } from '../store/openLocalState';
import { getRecordKey } from '../store/records';
import {
  addLocalDays,
  getTrailingRange,
  listDatesInRange,
  type LocalDate,
} from '../time/localDate';
import { getLocalDate, getZonedInstant } from '../time/timeZone';
import {
  createStepRecord,
  getStepRecordId,
  MAX_DAILY_STEPS,
  shouldStoreDeviceCount,
} from './steps';

/** iOS keeps seven days of steps, so an eighth day would be partial. */
const BACKFILL_DAY_COUNT = 7;

export interface StepSyncStatus {
  permission: PermissionStatus;
  hasFailed: boolean;
}

/** Null until the first sync on this phone. */
export const STEP_SYNC_STATUS: LocalValue<StepSyncStatus | null> = {
  name: 'stepSyncStatus',
  defaultValue: null,
};

/** The counts already handled. A day that the member deleted returns only if its count grows. */
const IMPORTED_STEP_COUNTS: LocalValue<Record<LocalDate, number>> = {
  name: 'importedStepCounts',
  defaultValue: {},
};

const enqueueSync = createTaskQueue();

async function importDeviceCounts({ services, store, localState }: Account): Promise<void> {
  const timeZone = services.clock.getTimeZone();
  const today = getLocalDate(services.clock.getNow(), timeZone);
  const range = getTrailingRange(today, BACKFILL_DAY_COUNT);
  await store.loadRecordsInRange('vitals', range);
  const previousCounts = localState.getValue(IMPORTED_STEP_COUNTS);
  const importedCounts: Record<LocalDate, number> = {};

  for (const localDate of listDatesInRange(range)) {
    const deviceCount = await services.stepCounter.countSteps(
      getZonedInstant(localDate, '00:00', timeZone),
      getZonedInstant(addLocalDays(localDate, 1), '00:00', timeZone),
    );
    const stepCount = Math.min(MAX_DAILY_STEPS, deviceCount);
    const recordId = getStepRecordId(localDate);
    const pendingEntry = store.state.getState().outbox.get(getRecordKey('vitals', recordId));
    if (pendingEntry && !pendingEntry.data) {
      // A count would replace the unsent deletion, and the server would keep a manual entry.
      importedCounts[localDate] = previousCounts[localDate] ?? 0;
      continue;
    }
    const stored = store.getRecords('vitals').find(({ id }) => id === recordId);
    // A count hidden by a manual entry is not marked as imported, so deleting the entry restores it.
    if (stored?.source !== 'manual') importedCounts[localDate] = stepCount;
    // This also skips a count of zero, which means that the phone has no data for the day.
    if (stepCount <= (previousCounts[localDate] ?? 0)) continue;

    const record = createStepRecord({ localDate, stepCount, source: 'device', timeZone });
    // After travel, a finished day has other boundaries here than where it was counted.
    const isFromOtherZone =
      stored !== undefined &&
      localDate < today &&
      stored.utcOffsetMinutes !== record.utcOffsetMinutes;
    if (!isFromOtherZone && shouldStoreDeviceCount(stepCount, stored)) {
      await store.saveRecord('vitals', record);
    }
  }
  await localState.setValue(IMPORTED_STEP_COUNTS, importedCounts);
}

/**
 * Copies the phone's counts for the last seven days into one record a day. A failure to read or
 * save is reported in `STEP_SYNC_STATUS`, which the Steps tab shows.
 */
export function syncSteps(account: Account): Promise<void> {
  const { services, localState, profileStore } = account;
  return enqueueSync(async () => {
    const { role, isOnboarded } = profileStore.state.getState().profile;
    if (role !== 'member' || !isOnboarded) return;

    let permission = localState.getValue(STEP_SYNC_STATUS)?.permission ?? 'undetermined';
    let hasFailed = false;
    try {
      const currentPermission = await services.stepCounter.getPermissionStatus();
      // Health Connect reports a denied permission as undetermined, so a known denial is kept.
      if (currentPermission !== 'undetermined' || permission !== 'denied')
        permission = currentPermission;
      if (permission === 'granted') await importDeviceCounts(account);
    } catch {
      hasFailed = true;
    }
    // The status is visible before it is written, and the next sync writes it again.
    await localState.setValue(STEP_SYNC_STATUS, { permission, hasFailed }).catch(() => undefined);
  });
}

/** Precedes a manual entry, so that deleting the entry brings the phone's count back. */
export function clearImportedCount({ localState }: Account, localDate: LocalDate): Promise<void> {
  return enqueueSync(() =>
    localState.setValue(IMPORTED_STEP_COUNTS, {
      ...localState.getValue(IMPORTED_STEP_COUNTS),
      [localDate]: 0,
    }),
  );
}

/** Prompts for the permission, or opens the system settings once it has been denied. */
export async function enableStepCounting(account: Account): Promise<void> {
  const { services, localState } = account;
  if (localState.getValue(STEP_SYNC_STATUS)?.permission === 'denied') {
    await services.stepCounter.openSettings();
  } else {
    const permission = await services.stepCounter.requestPermission();
    await localState.setValue(STEP_SYNC_STATUS, { permission, hasFailed: false });
  }
  await syncSteps(account);
}
