import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import { EXACT_ALARMS_CONFIRMED } from '../../lib/reminders/notificationPermission';
import { refreshReminders } from '../../lib/reminders/refreshReminders';
import { useConfirm } from '../ui/ConfirmDialog';
import { useToast } from '../ui/ToastHost';

interface ExactAlarmSettings {
  /** True on a phone that has the setting, until the member confirms that it is on. */
  mayBeDelayed: boolean;
  openSettings: () => Promise<void>;
}

export function useExactAlarmSettings(): ExactAlarmSettings {
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isConfirmed, setIsConfirmed] = useLocalValue(EXACT_ALARMS_CONFIRMED);
  const { notifier } = account.services;

  async function openSettings(): Promise<void> {
    try {
      await notifier.openExactAlarmSettings();
      await refreshReminders(account, { reschedulesAll: true });
      const isAllowed = await confirm({
        title: 'Is “Alarms & reminders” switched on?',
        message: 'Your phone does not tell us, so we need to ask.',
        confirmLabel: 'Yes, it is on',
        cancelLabel: 'Not yet',
      });
      await setIsConfirmed(isAllowed);
    } catch {
      showToast({
        kind: 'error',
        message: 'That did not work. Look for “Alarms & reminders” in your phone’s settings.',
      });
    }
  }

  return { mayBeDelayed: notifier.hasExactAlarmSetting && !isConfirmed, openSettings };
}
