import type { Account } from '../accounts/Account';
import type { LocalValue } from '../store/openLocalState';

import { getChatSession } from './chatSession';
import { listUnreadMessages } from './threadHistory';

export const REPLY_NOTIFICATION_ID = 'chat:reply';

const NOTIFIED_MESSAGE_ID: LocalValue<string> = { name: 'notifiedReplyId', defaultValue: '' };

/** The background job: sends waiting messages, and notifies once of the newest unread reply. */
export async function checkReplies(account: Account): Promise<void> {
  const { userId, localState, profileStore, services } = account;
  const profile = profileStore.getProfile();
  if (profile.role !== 'member') return;

  const { history, outbox } = getChatSession(account).getConversation(userId);
  await outbox.flushMessages('http');
  await history.refreshMessages();
  const reply = listUnreadMessages(history.state.getState(), 'member')
    .filter(({ senderKind }) => senderKind === 'coach')
    .at(-1);
  if (!reply || !profile.replyAlertsEnabled) return;
  if (reply.id === localState.getValue(NOTIFIED_MESSAGE_ID)) return;

  await services.notifier.scheduleNotification({
    id: REPLY_NOTIFICATION_ID,
    deliverAt: null,
    channel: 'messages',
    route: '/coach',
    ...(profile.notificationDetailsEnabled
      ? { title: reply.senderName, body: reply.text || 'Sent a photo' }
      : { title: 'Steadyleaf', body: 'You have a new message.' }),
  });
  await localState.setValue(NOTIFIED_MESSAGE_ID, reply.id);
}
