import type { ReactElement } from 'react';

import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import {
  enableNotifications,
  NOTIFICATION_PERMISSION,
} from '../../lib/reminders/notificationPermission';
import { Notice } from '../ui/Notice';

/** Renders nothing while notifications are allowed. `message` says what the member will miss. */
export function PermissionNotice({ message }: { message: string }): ReactElement | null {
  const account = useAccount();
  const [permission] = useLocalValue(NOTIFICATION_PERMISSION);
  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message={message}
      action={
        permission === 'unavailable'
          ? undefined
          : { label: 'Turn on notifications', onPress: () => void enableNotifications(account) }
      }
    />
  );
}
