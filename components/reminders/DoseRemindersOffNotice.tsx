import type { ReactElement } from 'react';

import { useLocalValue } from '../../lib/accounts/useAccount';
import { CHANNEL_STATUSES } from '../../lib/reminders/channelStatuses';
import { NOTIFICATION_PERMISSION } from '../../lib/reminders/notificationPermission';
import { MutedChannelNotice } from './MutedChannelNotice';
import { PermissionNotice } from './PermissionNotice';

/**
 * Covers the two states that a member may not know about: a new phone, which skips onboarding and
 * so has never been asked, and a dose channel that is blocked while other notifications arrive.
 */
export function DoseRemindersOffNotice(): ReactElement | null {
  const [permission] = useLocalValue(NOTIFICATION_PERMISSION);
  const [channelStatuses] = useLocalValue(CHANNEL_STATUSES);
  if (permission === 'undetermined')
    return <PermissionNotice message="This phone cannot remind you of your doses yet." />;
  if (permission === 'granted' && channelStatuses.doses === 'blocked')
    return <MutedChannelNotice channel="doses" />;
  return null;
}
