import { createFakeChat } from '../../test/createFakeChat';
import { createTestPhone, type PhoneOptions } from '../../test/createTestPhone';

import { getChatSession } from './chatSession';
import { checkReplies } from './checkReplies';

async function openPhone(profile: PhoneOptions['profile'] = {}) {
  const phone = createTestPhone({ profile: { tier: 'premium', ...profile } });
  const chat = createFakeChat(phone);
  return { chat, account: await phone.signIn(), notifier: phone.services.notifier };
}

it('notifies of an unread reply without its text', async () => {
  const { chat, account, notifier } = await openPhone();
  chat.storeMessage({ text: 'Private' });

  await checkReplies(account);

  expect(await notifier.listDeliveredNotifications()).toMatchObject([
    { title: 'Steadyleaf', body: 'You have a new message.', route: '/coach' },
  ]);
});

it('shows the text when the member allows details', async () => {
  const { chat, account, notifier } = await openPhone({ notificationDetailsEnabled: true });
  chat.storeMessage({ text: 'Well done' });

  await checkReplies(account);

  expect(await notifier.listDeliveredNotifications()).toMatchObject([
    { title: 'Priya Nair', body: 'Well done' },
  ]);
});

it('notifies of a reply once', async () => {
  const { chat, account, notifier } = await openPhone();
  chat.storeMessage();
  await checkReplies(account);
  await notifier.cancelAllNotifications();

  await checkReplies(account);

  expect(await notifier.listDeliveredNotifications()).toEqual([]);
});

it.each([
  { name: 'a reply read on another phone', readSequence: 1 },
  { name: 'an automatic message', message: { senderKind: 'auto' as const } },
  { name: 'a member who turned alerts off', profile: { replyAlertsEnabled: false } },
])('raises nothing for $name', async ({ readSequence = 0, message, profile }) => {
  const { chat, account, notifier } = await openPhone(profile);
  chat.storeMessage(message);
  chat.thread.memberReadSequence = readSequence;

  await checkReplies(account);

  expect(await notifier.listDeliveredNotifications()).toEqual([]);
});

it('sends a message that was written offline', async () => {
  const { chat, account } = await openPhone();
  const { outbox } = getChatSession(account).getConversation(account.userId);
  outbox.updateDraft({ text: 'Hello' });
  await outbox.sendDraft();

  await checkReplies(account);

  expect(chat.messages).toMatchObject([{ text: 'Hello' }]);
});
