import type { Message, Role } from '../api/generated';
import type { SocketClient } from '../services/SocketClient';

import { createHistoryStore, type HistoryStore } from './createHistoryStore';
import { createOutboxStore, type OutboxDependencies, type OutboxStore } from './createOutboxStore';
import { sendSocketRequest } from './socketRequest';
import type { ReadSequences } from './threadHistory';

/** Events are lost while the server's Redis is down or a network blocks the socket. */
export const POLL_INTERVAL_MS = 120_000;

/** One side's view of one thread. */
export interface Conversation {
  viewerRole: Role;
  socket: SocketClient;
  history: HistoryStore;
  outbox: OutboxStore;
  /** Keeps the thread up to date until the returned function is called. */
  subscribeToThread(): () => void;
}

export function createConversation(dependencies: OutboxDependencies): Conversation {
  const { threadId, viewerRole, socket } = dependencies;
  const history = createHistoryStore(dependencies);
  const outbox = createOutboxStore(dependencies, history);

  /** Joins before it downloads, so that no message falls between the two. */
  async function syncThread(): Promise<void> {
    // The download reports a refusal or a lost connection.
    if (socket.isConnected()) {
      await sendSocketRequest(socket, 'join', { threadId }).catch(() => undefined);
    }
    await history.refreshMessages();
    await outbox.flushMessages(socket.isConnected() ? 'socket' : 'http');
  }

  function syncIfConnected(): void {
    if (socket.isConnected()) void syncThread();
  }

  function subscribeToThreadEvent<Payload>(
    event: string,
    listener: (payload: Payload) => void,
  ): () => void {
    return socket.subscribe<Payload & { threadId: string }>(event, (payload) => {
      if (payload.threadId === threadId) listener(payload);
    });
  }

  return {
    viewerRole,
    socket,
    history,
    outbox,
    subscribeToThread() {
      const unsubscribeFunctions = [
        socket.subscribe('connect', syncIfConnected),
        socket.subscribe('disconnect', history.markUnverified),
        subscribeToThreadEvent<Message>('message:new', history.receiveMessage),
        subscribeToThreadEvent<ReadSequences>('message:read', history.receiveReadSequences),
        subscribeToThreadEvent('thread:changed', history.refreshMessages),
      ];
      const timer = setInterval(syncThread, POLL_INTERVAL_MS);
      syncIfConnected();
      return () => {
        clearInterval(timer);
        history.markUnverified();
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
