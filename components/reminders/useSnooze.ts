import { useCallback } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { formatInstant } from '../../lib/medications/formatMedication';
import { snoozeDoses } from '../../lib/reminders/snoozes';
import { useToast } from '../ui/ToastHost';

/** Returns a function that snoozes doses and reports the result in a toast. */
export function useSnooze(): (doseKeys: readonly string[]) => Promise<void> {
  const account = useAccount();
  const showToast = useToast();
  return useCallback(
    async (doseKeys) => {
      const { clock } = account.services;
      try {
        const snoozedUntil = await snoozeDoses(account, doseKeys);
        const instantText = formatInstant(
          snoozedUntil.getTime(),
          clock.getNow(),
          clock.getTimeZone(),
        );
        showToast({ message: `We will remind you ${instantText}` });
      } catch {
        showToast({ kind: 'error', message: 'We could not snooze that. Please try again.' });
      }
    },
    [account, showToast],
  );
}
