import type { Account } from '../accounts/Account';
import type { SocketClient } from '../services/SocketClient';

import { createConversation, type Conversation } from './createConversation';
import { COACH_OUTBOXES, getUnsentStatus, openOutboxStorage } from './outboxStorage';
import { createPhotoCache, type PhotoCache } from './photos';

export interface ChatSession {
  socket: SocketClient;
  photos: PhotoCache;
  /** A thread's id is its member's id. A coach's phone stores only its outbox. */
  getConversation(threadId: string): Conversation;
  listConversations(): Conversation[];
  /** Drops a member's messages and photos from memory. The coach's unsent text stays. */
  releaseThread(threadId: string): void;
  /** Clears a coach's outboxes except those of `memberIds`. Returns how many held unsent text. */
  pruneOutboxes(memberIds: readonly string[]): number;
  /** Sends every thread's waiting messages without the socket. */
  flushOverHttp(): Promise<void>;
}

const sessionsByAccount = new WeakMap<Account, ChatSession>();

function createChatSession({ userId, token, api, services, localState }: Account): ChatSession {
  const socket = services.createSocketClient({ apiUrl: services.apiUrl, token });
  const conversationsById = new Map<string, Conversation>();
  const photos = createPhotoCache(api);

  const listStoredThreadIds = (): string[] => Object.keys(localState.getValue(COACH_OUTBOXES));

  function getConversation(threadId: string): Conversation {
    const viewerRole = threadId === userId ? 'member' : 'coach';
    const conversation =
      conversationsById.get(threadId) ??
      createConversation({
        threadId,
        viewerRole,
        localState: viewerRole === 'member' ? localState : null,
        outboxStorage: openOutboxStorage(localState, threadId, viewerRole),
        api,
        socket,
        services,
      });
    conversationsById.set(threadId, conversation);
    return conversation;
  }

  // A coach subscribes only to the open thread, but may have queued replies in others.
  listStoredThreadIds().forEach(getConversation);
  socket.subscribe('connect', () => {
    for (const { viewerRole, outbox } of conversationsById.values()) {
      if (viewerRole === 'coach') void outbox.flushMessages();
    }
  });

  return {
    socket,
    photos,
    getConversation,
    releaseThread(threadId) {
      void conversationsById.get(threadId)?.history.clearMessages();
      photos.clearPhotos();
    },
    pruneOutboxes(memberIds) {
      const outboxes = listStoredThreadIds()
        .filter((threadId) => !memberIds.includes(threadId))
        .map((threadId) => getConversation(threadId).outbox);
      const unsentCount = outboxes.filter(({ state }) => getUnsentStatus(state.getState())).length;
      outboxes.forEach((outbox) => outbox.clearOutbox());
      return unsentCount;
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
