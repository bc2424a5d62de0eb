import { getChatSession } from '../lib/chat/chatSession';

import { createFakeChat } from './createFakeChat';
import { createTestPhone, type PhoneOptions } from './createTestPhone';

export const THREAD_ID = 'member-1';

export const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** Subscribes to one thread over a connected fake socket. It needs Jest's fake timers. */
export async function openConversation(profile: PhoneOptions['profile'] = { tier: 'premium' }) {
  const phone = createTestPhone({ profile });
  const chat = createFakeChat(phone, THREAD_ID);
  const getConversation = () => getChatSession(phone.getAccount()).getConversation(THREAD_ID);
  await phone.signIn();
  const { history, outbox, subscribeToThread } = getConversation();
  const unsubscribeFromThread = subscribeToThread();
  phone.socket.open();
  await flushTasks();

  return {
    ...phone,
    chat,
    history,
    outbox,
    unsubscribeFromThread,
    listSequences: () => history.state.getState().messages.map(({ sequence }) => sequence),
    listOutgoing: () => outbox.state.getState().outgoingMessages,
    storeMessages: (count: number) => Array.from({ length: count }, () => chat.storeMessage()),
    async sendText(text: string) {
      outbox.updateDraft({ text });
      await outbox.sendDraft();
    },
    async reconnectSocket() {
      phone.socket.close();
      phone.socket.open();
      await flushTasks();
    },
    async restartApp() {
      await flushTasks();
      await phone.restartSession();
      return getConversation();
    },
  };
}
