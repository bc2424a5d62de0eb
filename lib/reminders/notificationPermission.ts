import type { Account } from '../accounts/Account';
import type { PermissionStatus } from '../services/PermissionStatus';
import type { LocalValue } from '../store/openLocalState';

/** Null until the system has been asked for the status once. */
export const NOTIFICATION_PERMISSION: LocalValue<PermissionStatus | null> = {
  name: 'reminders.permission',
  defaultValue: null,
};

/** Set by the member, because expo-notifications cannot report whether exact alarms are allowed. */
export const EXACT_ALARMS_CONFIRMED: LocalValue<boolean> = {
  name: 'reminders.exactAlarmsConfirmed',
  defaultValue: false,
};

async function storePermission(
  { localState }: Account,
  permission: PermissionStatus,
): Promise<void> {
  if (localState.getValue(NOTIFICATION_PERMISSION) === permission) return;
  // The value is visible at once and is read again at launch, so a full disk must not stop reminders.
  await localState.setValue(NOTIFICATION_PERMISSION, permission).catch(() => undefined);
}

export async function refreshNotificationPermission(account: Account): Promise<PermissionStatus> {
  const systemPermission = await account.services.notifier.getPermission();
  // Android reports a first refusal as undetermined, because it would show the prompt once more.
  const isStillDenied =
    systemPermission === 'undetermined' &&
    account.localState.getValue(NOTIFICATION_PERMISSION) === 'denied';
  const permission = isStillDenied ? 'denied' : systemPermission;
  await storePermission(account, permission);
  return permission;
}

/** Shows the system prompt if it is still available, and the system settings otherwise. */
export async function enableNotifications(account: Account): Promise<void> {
  const { notifier } = account.services;
  if ((await notifier.getPermission()) === 'denied') await notifier.openNotificationSettings();
  else await storePermission(account, await notifier.requestPermission());
}
