import type { ReactElement } from 'react';

import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import { CHANNEL_STATUSES } from '../../lib/reminders/channelStatuses';
import { NOTIFICATION_PERMISSION } from '../../lib/reminders/notificationPermission';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { useToast } from '../ui/ToastHost';
import { MutedChannelNotice } from './MutedChannelNotice';
import { PermissionNotice } from './PermissionNotice';
import { useExactAlarmSettings } from './useExactAlarmSettings';

const TEST_DELAY_SECONDS = 10;

export function NotificationStatus(): ReactElement {
  const { notifier, clock } = useAccount().services;
  const showToast = useToast();
  const [permission] = useLocalValue(NOTIFICATION_PERMISSION);
  const [channelStatuses] = useLocalValue(CHANNEL_STATUSES);
  const { mayBeDelayed, openSettings } = useExactAlarmSettings();

  async function sendTestReminder(): Promise<void> {
    try {
      await notifier.scheduleNotification({
        id: 'test',
        deliverAt: new Date(clock.getNow().getTime() + TEST_DELAY_SECONDS * 1000).toISOString(),
        title: 'Test reminder',
        body: 'Reminders are working on this phone.',
        channel: 'doses',
        route: '/',
      });
      showToast({ message: `Lock your phone. It should arrive in ${TEST_DELAY_SECONDS} seconds.` });
    } catch {
      showToast({ kind: 'error', message: 'Your phone did not accept the test reminder.' });
    }
  }

  if (permission !== 'granted') {
    return (
      <PermissionNotice message="You will get no dose, recheck or tip reminders. Everything else still works." />
    );
  }
  const isEveryChannelAudible = Object.values(channelStatuses).every(
    (status) => status === 'audible',
  );
  return (
    <>
      <MutedChannelNotice channel="doses" />
      <MutedChannelNotice channel="recheck" />
      <ListCard>
        {isEveryChannelAudible && (
          <ListItem
            icon="notifications"
            tone="success"
            title="Reminders are on"
            subtitle="Change sounds in your phone’s settings"
            onPress={() => void notifier.openNotificationSettings()}
          />
        )}
        {notifier.hasExactAlarmSetting && (
          <ListItem
            icon="alarm"
            tone={mayBeDelayed ? 'warning' : 'success'}
            title="Alarms & reminders"
            subtitle={
              mayBeDelayed ? 'Allow this, or reminders may be late' : 'You told us this is on'
            }
            onPress={openSettings}
          />
        )}
        <ListItem
          icon="paper-plane"
          title="Send a test reminder"
          hasChevron={false}
          onPress={sendTestReminder}
        />
      </ListCard>
    </>
  );
}
