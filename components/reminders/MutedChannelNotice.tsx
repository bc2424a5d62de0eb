import type { ReactElement } from 'react';

import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import { CHANNEL_STATUSES, type AlertChannel } from '../../lib/reminders/channelStatuses';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/ToastHost';

const SUBJECTS: Record<AlertChannel, string> = {
  doses: 'Dose reminders',
  recheck: 'Recheck reminders',
};

interface MutedChannelNoticeProps {
  channel: AlertChannel;
  /** What to do without a dependable notification. */
  advice?: string;
}

/** Renders nothing while `channel` is audible. */
export function MutedChannelNotice({
  channel,
  advice = '',
}: MutedChannelNoticeProps): ReactElement | null {
  const { notifier } = useAccount().services;
  const showToast = useToast();
  const [{ [channel]: status }] = useLocalValue(CHANNEL_STATUSES);
  if (status === 'audible') return null;

  function openSettings(): void {
    notifier.openChannelSettings(channel).catch(() =>
      showToast({
        kind: 'error',
        message: 'That did not work. Look for “Notifications” in your phone’s settings.',
      }),
    );
  }

  const isBlocked = status === 'blocked';
  return (
    <Notice
      tone="warning"
      icon={isBlocked ? 'notifications-off' : 'volume-mute'}
      title={`${SUBJECTS[channel]} are ${isBlocked ? 'off' : 'silent'}`}
      message={`Your phone is set to ${isBlocked ? 'hide them' : 'show them without a sound'}. ${advice}`.trim()}
      action={{ label: 'Open phone settings', onPress: openSettings }}
    />
  );
}
