import type { ReactElement } from 'react';

import { useLocalValue } from '../../lib/accounts/useAccount';
import { CHANNEL_STATUSES, type AlertChannel } from '../../lib/reminders/channelStatuses';
import { NOTIFICATION_PERMISSION } from '../../lib/reminders/notificationPermission';
import { Notice } from '../ui/Notice';
import { MutedChannelNotice } from './MutedChannelNotice';
import { PermissionNotice } from './PermissionNotice';
import { useExactAlarmSettings } from './useExactAlarmSettings';

interface ReminderDelayWarningProps {
  channel?: AlertChannel;
  /** What to do without a dependable notification. The default suits the recheck countdown. */
  advice?: string;
}

/** Warns when a reminder cannot arrive, makes no sound or may arrive late. Renders nothing otherwise. */
export function ReminderDelayWarning({
  channel = 'recheck',
  advice = 'Keep this screen open or set a timer.',
}: ReminderDelayWarningProps): ReactElement | null {
  const [permission] = useLocalValue(NOTIFICATION_PERMISSION);
  const [channelStatuses] = useLocalValue(CHANNEL_STATUSES);
  const { mayBeDelayed, openSettings } = useExactAlarmSettings();
  if (permission !== 'granted')
    return <PermissionNotice message={`We cannot remind you. ${advice}`} />;
  if (channelStatuses[channel] !== 'audible')
    return <MutedChannelNotice channel={channel} advice={advice} />;
  if (!mayBeDelayed) return null;
  return (
    <Notice
      tone="warning"
      icon="alarm"
      title="Reminders may be late"
      message={`Your phone can delay them until you allow “Alarms & reminders”. ${advice}`}
      action={{ label: 'Open phone settings', onPress: openSettings }}
    />
  );
}
