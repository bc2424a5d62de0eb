import type { Account } from '../accounts/Account';
import type { SocketClient } from '../services/SocketClient';

import { createConversation, type Conversation } from './createConversation';
import { createPhotoCache, type PhotoCache } from './photos';

export interface ChatSession {
  socket: SocketClient;
  photos: PhotoCache;
  /** A thread's id is its member's id. Only the user's own thread is stored on the phone. */
  getConversation(threadId: string): Conversation;
  listConversations(): Conversation[];
  /** Drops a member's messages and photos from memory. The coach's unsent text stays. */
  releaseThread(threadId: string): void;
  /** Sends every thread's waiting messages without the socket. */
  flushOverHttp(): Promise<void>;
}

const sessionsByAccount = new WeakMap<Account, ChatSession>();

function createChatSession({ userId, token, api, services, localState }: Account): ChatSession {
  const socket = services.createSocketClient({ apiUrl: services.apiUrl, token });
  const conversationsById = new Map<string, Conversation>();
  const photos = createPhotoCache(api);

  // A coach follows only the open thread, but may have queued replies in others.
  socket.subscribe('connect', () => {
    for (const { viewerRole, outbox } of conversationsById.values()) {
      if (viewerRole === 'coach') void outbox.flushMessages();
    }
  });

  return {
    socket,
    photos,
    releaseThread(threadId) {
      void conversationsById.get(threadId)?.history.clearMessages();
      photos.clearPhotos();
    },
    getConversation(threadId) {
      const isOwnThread = threadId === userId;
      const conversation =
        conversationsById.get(threadId) ??
        createConversation({
          threadId,
          viewerRole: isOwnThread ? 'member' : 'coach',
          localState: isOwnThread ? localState : null,
          api,
          socket,
          services,
        });
      conversationsById.set(threadId, conversation);
      return conversation;
    },
    listConversations: () => [...conversationsById.values()],
    async flushOverHttp() {
      for (const { outbox } of conversationsById.values()) await outbox.flushMessages('http');
    },
  };
}

/** Screens and the background task share one session, which ends with `account`. */
export function getChatSession(account: Account): ChatSession {
  const session = sessionsByAccount.get(account) ?? createChatSession(account);
  sessionsByAccount.set(account, session);
  return session;
}
