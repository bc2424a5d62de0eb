import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { filterDueDoseKeys } from '../../lib/reminders/snoozes';
import { watchReminders } from '../../lib/reminders/watchReminders';
import { useToast } from '../ui/ToastHost';
import { useSnooze } from './useSnooze';

const TAB_ROUTES = ['/', '/coach'];

function openRoute(route: string): void {
  // A push from above the tabs would mount a second tab navigator.
  if (TAB_ROUTES.includes(route) && router.canDismiss()) router.dismissTo(route as Href);
  else router.navigate(route as Href);
}

/** Keeps reminders current and handles notification taps while a member is signed in. */
export function RemindersHost(): null {
  const account = useAccount();
  const showToast = useToast();
  const snoozeDoses = useSnooze();

  useEffect(
    () =>
      watchReminders(account, () =>
        showToast({
          kind: 'error',
          message: 'We could not update your reminders. Close and reopen Steadyleaf to try again.',
        }),
      ),
    [account, showToast],
  );

  useEffect(
    () =>
      account.services.notifier.subscribeToResponses(({ action, notification }) => {
        const dueKeys = filterDueDoseKeys(account, notification.doseKeys ?? []);
        if (action === 'snooze' && dueKeys.length > 0) void snoozeDoses(dueKeys);
        else openRoute(notification.route);
      }),
    [account, snoozeDoses],
  );

  return null;
}
